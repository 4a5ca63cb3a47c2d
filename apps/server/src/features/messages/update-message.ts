import { buildQuote, type Message } from '@messenger/protocol';
import { type Expression, sql } from 'kysely';
import { type ChatChange, invalidateChat } from '../chats/chat-change';
import { broadcastMessage } from './broadcast-message';
import { messageColumns } from './message-columns';
import { serializeMessage } from './message-view';
import { buildSearchVector } from './search-words';
import type { MessageDetails } from './tables';

export function mergeDetails(changes: MessageDetails): Expression<MessageDetails> {
  return sql`details || ${JSON.stringify(changes)}`;
}

/** Returns the chat's new version. */
async function increaseChatVersion(
  { transaction, chatId }: ChatChange,
  changeCount: number,
): Promise<number> {
  const { version } = await transaction
    .updateTable('chats')
    .set({ version: sql`version + ${changeCount}` })
    .where('id', '=', chatId)
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Changes a message, stamps it with the chat's next version and broadcasts it. The caller holds the chat's row lock. */
export async function updateMessage(
  change: ChatChange,
  messageId: string,
  { text, details }: { text?: string | null; details?: MessageDetails | Expression<MessageDetails> },
): Promise<Message> {
  const version = await increaseChatVersion(change, 1);
  const row = await change.transaction
    .updateTable('messages')
    .set({ version, details, text, searchWords: text && buildSearchVector(change.chatId, text) })
    .where('id', '=', messageId)
    .returning(messageColumns)
    .executeTakeFirstOrThrow();
  const message = serializeMessage(row);
  await broadcastMessage(change, 'messageUpdated', message);
  return message;
}

/**
 * Merges changes into each reply to messageId, and gives each a new version. Only the last change is broadcast:
 * its version skips those of the other replies, so each device fetches them together.
 */
export async function updateReplies(
  change: ChatChange,
  messageId: string,
  changes: MessageDetails,
): Promise<void> {
  const replies = await change.transaction
    .selectFrom('messages')
    .select('id')
    .where(sql`details #>> '{replyTo,id}'`, '=', messageId)
    .execute();
  const [broadcastId, ...remainingIds] = replies.map((reply) => reply.id);
  const details = mergeDetails(changes);
  if (remainingIds.length > 0) {
    const previousVersion = (await increaseChatVersion(change, remainingIds.length)) - remainingIds.length;
    await sql`
      update messages set details = ${details}, version = ${previousVersion} + replies.position
      from unnest(${remainingIds}::uuid[]) with ordinality as replies (id, position)
      where messages.id = replies.id
    `.execute(change.transaction);
  }
  if (broadcastId) await updateMessage(change, broadcastId, { details });
}

/** Updates the copies of a message's text: the quotes in its replies, and the chat's pinned message. */
export async function updateCopies(
  change: ChatChange,
  message: Message,
  pinnedMessageId: string | null,
): Promise<void> {
  await updateReplies(change, message.id, { replyTo: buildQuote(message) });
  if (message.id === pinnedMessageId) invalidateChat(change);
}
