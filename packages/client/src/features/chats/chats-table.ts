import { chatSchema } from '@messenger/protocol';
import { z } from 'zod';
import type { Table } from '../../database/table';

/** `version` is the sync cursor: the cached messages include every change up to it. */
const localChatSchema = chatSchema.extend({
  /** False for a direct chat that the user has opened but not yet written in. */
  existsOnServer: z.boolean(),
  /** The value of `version` when the message cache was last empty. Older responses are discarded. */
  cacheStartVersion: z.int(),
  /** The highest version of a cached message. It is above `version` after an event that skipped a version. */
  maxMessageVersion: z.int().default(0),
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
    { name: 'last_activity_at', type: 'number' },
    { name: 'has_pending_receipt', type: 'boolean' },
  ],
  indexColumns: ['last_activity_at'],
  getColumnValues: (chat) => ({
    last_activity_at: getLastActivityAt(chat),
    has_pending_receipt: chat.hasPendingReceipt,
  }),
};
