-- Run this on a restored database before any server starts. See docs/deployment.md.
-- A device that sees a chat's version rise this far discards its cached messages and receipts of that chat.
update chats set version = version + 1000000;
