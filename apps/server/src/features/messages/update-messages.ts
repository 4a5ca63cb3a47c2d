import { ApiError, type Message } from '@messenger/protocol';
import { type Selectable, sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database/connection';
import { getChatRoom } from '../../gateway/rooms';
import { messageJson } from './message-json';
import type { MessageTables } from './tables';

export type MessageRow = Selectable<MessageTables['messages']>;
export type MessageUpdate = Pick<MessageRow, 'id' | 'text' | 'details'>;

/** Returns the columns of a message, and its API format as `message`. */
export async function getMessageRow(
  database: Database,
  chatId: string,
  messageId: string,
): Promise<MessageRow & { message: Message }> {
  const row = await database
    .selectFrom('messages')
    .selectAll()
    .select(messageJson.as('message'))
    .where((builder) => builder.and({ id: messageId, chatId }))
    .executeTakeFirst();
  if (!row) throw new ApiError('message_not_found', `chat ${chatId} has no message ${messageId}`);
  return row;
}

/** Replaces the content of a message and stamps it with the chat's next version. The caller holds the chat's row lock. */
export async function updateMessage(
  transaction: Transaction,
  chatId: string,
  { id, text, details }: MessageUpdate,
): Promise<Message> {
  const { version } = await transaction
    .updateTable('chats')
    .set({ version: sql`version + 1` })
    .where('id', '=', chatId)
    .returning('version')
    .executeTakeFirstOrThrow();
  const { message } = await transaction
    .updateTable('messages')
    .set({ text, details, version })
    .where('id', '=', id)
    .returning(messageJson.as('message'))
    .executeTakeFirstOrThrow();
  return message;
}

export function emitMessageUpdated(context: ServerContext, message: Message): void {
  context.gateway.to(getChatRoom(message.chatId)).emit('messageUpdated', { message });
}
