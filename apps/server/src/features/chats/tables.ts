import type { ChatType, Role } from '@messenger/protocol';
import type { Generated } from 'kysely';

export interface ChatTables {
  chats: {
    id: string;
    type: ChatType;
    title: string | null;
    description: Generated<string>;
    username: string | null;
    avatarKey: string | null;
    inviteCode: string | null;
    pinnedMessageId: string | null;
    /** The chat has no members, and a job is deleting its messages. */
    isDeleted: Generated<boolean>;
    createdBy: string;
    lastSeq: Generated<number>;
    version: Generated<number>;
    createdAt: Date;
  };
  memberCounts: { chatId: string; memberCount: number };
  memberships: {
    chatId: string;
    userId: string;
    role: Role;
    lastDeliveredSeq: Generated<number>;
    lastReadSeq: Generated<number>;
    isMuted: Generated<boolean>;
    isPinned: Generated<boolean>;
    isHidden: Generated<boolean>;
    clearedSeq: Generated<number>;
    settingsVersion: Generated<number>;
    /** The chat's lastSeq when the user joined. Both receipts start at this value. */
    joinedSeq: Generated<number>;
    joinedAt: Date;
  };
}
