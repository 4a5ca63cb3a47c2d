import { ApiError, type Message } from '@messenger/protocol';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { requireMembership } from '../chats/memberships';
import { memberMessageColumns } from './message-columns';
import { type MemberMessageRow, serializeMemberMessage } from './message-view';

export interface MessageLocation {
  chatId: string;
  messageId: string;
}

/** Selects the messages of viewerId's chats. Pass each row to serializeMemberMessage. */
export function selectMemberMessages(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'messages' | 'memberships', MemberMessageRow> {
  return database
    .selectFrom('messages')
    .innerJoin('memberships', 'memberships.chatId', 'messages.chatId')
    .select(memberMessageColumns)
    .where('memberships.userId', '=', viewerId);
}

export async function findMessage(
  database: Database,
  viewerId: string,
  messageId: string,
): Promise<Message | undefined> {
  const row = await selectMemberMessages(database, viewerId)
    .where('messages.id', '=', messageId)
    .executeTakeFirst();
  return row && serializeMemberMessage(row);
}

/** The error is the same for a message that is unknown, deleted or in a chat of other users. */
export function createMessageNotFoundError(messageId: string): ApiError {
  return new ApiError('message_not_found', `message ${messageId} does not exist or is not readable`);
}

/** Can return a tombstone. */
export async function getMessage(
  database: Database,
  viewerId: string,
  { chatId, messageId }: MessageLocation,
): Promise<Message> {
  const message = await findMessage(database, viewerId, messageId);
  if (message?.chatId !== chatId) throw createMessageNotFoundError(messageId);
  return message;
}

export async function getVisibleMessage(
  database: Database,
  viewerId: string,
  location: MessageLocation,
): Promise<Message> {
  const message = await getMessage(database, viewerId, location);
  if (message.isDeleted) throw createMessageNotFoundError(message.id);
  return message;
}

export async function listMessages(
  database: Database,
  viewerId: string,
  chatId: string,
  { beforeSeq, limit }: { beforeSeq?: number; limit: number },
): Promise<{ messages: Message[]; version: number }> {
  // chatVersion is read before the page, so the page includes every change up to it.
  const { chatVersion } = await requireMembership(database, chatId, viewerId);
  let query = selectMemberMessages(database, viewerId)
    .where('messages.chatId', '=', chatId)
    .orderBy('seq', 'desc')
    .limit(limit);
  if (beforeSeq !== undefined) query = query.where('seq', '<', beforeSeq);
  const rows = await query.execute();
  return { messages: rows.map(serializeMemberMessage).reverse(), version: chatVersion };
}
