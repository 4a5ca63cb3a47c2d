import { chatSchema } from '@messenger/protocol';
import { z } from 'zod';
import { buildSearchColumn } from '../../database/search-column';
import type { Table } from '../../database/table';

/** `version` is the sync cursor: the cached messages include every change up to it. */
const localChatSchema = chatSchema.omit({ peer: true }).extend({
  /** The other user of a direct chat, whose profile is in the users table. */
  peerId: z.string().nullable(),
  /** False for a direct chat that the user has opened but not yet written in. */
  existsOnServer: z.boolean(),
  /** The value of `version` when the message cache was last empty. Older responses are discarded. */
  cacheStartVersion: z.int(),
  /** The highest version of a cached message. It is above `version` after an event that skipped a version. */
  maxMessageVersion: z.int(),
  /** True while lastDeliveredSeq or lastReadSeq is ahead of the server's. */
  hasPendingReceipt: z.boolean(),
  draft: z.string(),
  /** When the user last sent a message or changed the draft on this device. */
  lastLocalActivityAt: z.number(),
});
export type LocalChat = z.infer<typeof localChatSchema>;

export function getLastActivityAt(chat: LocalChat): number {
  return Math.max(chat.lastMessage?.createdAt ?? chat.createdAt, chat.lastLocalActivityAt);
}

export const chatsTable: Table<LocalChat> = {
  name: 'chats',
  schema: localChatSchema,
  columns: [
    { name: 'peer_id', type: 'string' },
    { name: 'search_text', type: 'string' },
    { name: 'is_hidden', type: 'boolean' },
    { name: 'is_pinned', type: 'boolean' },
    { name: 'last_activity_at', type: 'number' },
    { name: 'unread_count', type: 'number' },
    { name: 'has_pending_receipt', type: 'boolean' },
  ],
  indexColumns: ['is_hidden', 'is_pinned', 'last_activity_at'],
  getColumnValues: (chat) => ({
    peer_id: chat.peerId ?? '',
    search_text: buildSearchColumn(chat.title, chat.username),
    is_hidden: chat.settings.isHidden,
    is_pinned: chat.settings.isPinned,
    unread_count: chat.unreadCount,
    last_activity_at: getLastActivityAt(chat),
    has_pending_receipt: chat.hasPendingReceipt,
  }),
};
