import type { Message } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { assertAdmin, withChatLock } from '../chats/memberships';
import { emitMessageUpdated, getMessageRow, type MessageUpdate, updateMessage } from './update-messages';

/** Replaces a message with a tombstone for every member. A repeated call changes nothing. */
export async function deleteMessage(
  context: ServerContext,
  userId: string,
  chatId: string,
  messageId: string,
): Promise<Message> {
  const { tombstone, isNew } = await withChatLock(
    context.database,
    chatId,
    userId,
    async (transaction, membership) => {
      const row = await getMessageRow(transaction, chatId, messageId);
      if (row.senderId !== userId) assertAdmin(membership);
      if (row.isDeleted) return { tombstone: row.message, isNew: false };
      const update: MessageUpdate = { id: messageId, text: null, details: { isDeleted: true } };
      return { tombstone: await updateMessage(transaction, chatId, update), isNew: true };
    },
  );
  if (isNew) emitMessageUpdated(context, tombstone);
  return tombstone;
}
