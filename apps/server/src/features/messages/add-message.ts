import { randomUUID } from 'node:crypto';
import { getMessageId, type Message, type SystemEvent } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ChatChange } from '../chats/chat-change';
import { enqueueMessagePush } from '../notifications/enqueue-push';
import { broadcastMessage } from './broadcast-message';
import type { NewMessage } from './insert-messages';
import { messageColumns } from './message-columns';
import { serializeMessage } from './message-view';
import { buildSearchVector } from './search-words';

export type MessageContent = Pick<NewMessage, 'kind' | 'text' | 'details'>;

export function buildNewMessage(
  chatId: string,
  senderId: string,
  clientId: string,
  content: MessageContent,
): NewMessage {
  return {
    id: getMessageId(senderId, clientId),
    clientId,
    chatId,
    senderId,
    searchWords: buildSearchVector(chatId, content.text),
    ...content,
  };
}

/** Appends a message as part of a larger change. The caller holds the chat's row lock and has authorized it. */
export async function addMessage(
  change: ChatChange,
  senderId: string,
  content: MessageContent,
  clientId: string = randomUUID(),
): Promise<Message> {
  const { transaction, chatId, now } = change;
  const counters = await transaction
    .updateTable('chats')
    .set({ lastSeq: sql`last_seq + 1`, version: sql`version + 1` })
    .where('id', '=', chatId)
    .returning(['lastSeq as seq', 'version'])
    .executeTakeFirstOrThrow();
  const row = await transaction
    .insertInto('messages')
    .values({ ...buildNewMessage(chatId, senderId, clientId, content), ...counters, createdAt: now })
    .returning(messageColumns)
    .executeTakeFirstOrThrow();
  const message = serializeMessage(row);
  await enqueueMessagePush(change, message);
  await broadcastMessage(change, 'messageAdded', message);
  return message;
}

export async function addSystemMessage(
  change: ChatChange,
  actorId: string,
  event: SystemEvent,
): Promise<void> {
  await addMessage(change, actorId, { kind: 'system', text: null, details: { event } });
}
