import { buildQuote, type Message } from '@messenger/protocol';
import { type Expression, sql } from 'kysely';
import { type ChatChange, invalidateChat } from '../chats/chat-change';
import { broadcastMessage } from './broadcast-message';
import { messageJson } from './message-json';
import { buildSearchVector } from './search-words';
import type { MessageDetails } from './tables';

export function mergeDetails(changes: MessageDetails): Expression<MessageDetails> {
  return sql`details || ${JSON.stringify(changes)}`;
}

/** Changes a message, stamps it with the chat's next version and broadcasts it. The caller holds the chat's row lock. */
export async function updateMessage(
  change: ChatChange,
  messageId: string,
  { text, details }: { text?: string | null; details?: MessageDetails | Expression<MessageDetails> },
): Promise<Message> {
  const { transaction, chatId } = change;
  const { version } = await transaction
    .updateTable('chats')
    .set({ version: sql`version + 1` })
    .where('id', '=', chatId)
    .returning('version')
    .executeTakeFirstOrThrow();
  const { message } = await transaction
    .updateTable('messages')
    .set({ version, details, text, searchWords: text && buildSearchVector(chatId, text) })
    .where('id', '=', messageId)
    .returning(messageJson.as('message'))
    .executeTakeFirstOrThrow();
  await broadcastMessage(change, 'messageUpdated', message);
  return message;
}

export async function listReplyIds({ transaction }: ChatChange, messageId: string): Promise<string[]> {
  const replies = await transaction
    .selectFrom('messages')
    .select('id')
    .where(sql`details #>> '{replyTo,id}'`, '=', messageId)
    .execute();
  return replies.map((reply) => reply.id);
}

/** Updates the copies of a message's text: the quotes in its replies, and the chat's pinned message. */
export async function updateCopies(
  change: ChatChange,
  message: Message,
  pinnedMessageId: string | null,
): Promise<void> {
  for (const replyId of await listReplyIds(change, message.id)) {
    await updateMessage(change, replyId, { details: mergeDetails({ replyTo: buildQuote(message) }) });
  }
  if (message.id === pinnedMessageId) invalidateChat(change);
}
