import type { Message } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { assertAdmin, withChatLock } from '../chats/memberships';
import { emitMessageUpdated, getMessageRow, updateMessage } from './update-messages';

/** Replaces a message with a tombstone for every member. */
export async function deleteMessage(
  context: ServerContext,
  userId: string,
  chatId: string,
  messageId: string,
): Promise<Message> {
  const tombstone = await withChatLock(context.database, chatId, userId, async (transaction, membership) => {
    const row = await getMessageRow(transaction, chatId, messageId);
    if (row.senderId !== userId) assertAdmin(membership);
    return updateMessage(transaction, chatId, { id: messageId, text: null, details: { isDeleted: true } });
  });
  emitMessageUpdated(context, tombstone);
  return tombstone;
}
