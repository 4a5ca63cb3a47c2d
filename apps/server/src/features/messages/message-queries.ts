import {
  ApiError,
  type ChatChanges,
  type Message,
  SYNC_PAGE_SIZE,
  type SyncCursor,
} from '@messenger/protocol';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { requireMembership } from '../chats/memberships';
import { memberMessageJson } from './message-json';

export interface MessageLocation {
  chatId: string;
  messageId: string;
}

/** Selects the messages of viewerId's chats, as viewerId sees them. */
export function selectMemberMessages(
  database: Database,
  viewerId: string,
): SelectQueryBuilder<Tables, 'messages' | 'memberships', { message: Message }> {
  return database
    .selectFrom('messages')
    .innerJoin('memberships', 'memberships.chatId', 'messages.chatId')
    .select(memberMessageJson.as('message'))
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
  return row?.message;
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
  return { messages: rows.map((row) => row.message).reverse(), version: chatVersion };
}

/** Returns one page of changes for each cursor whose chat viewerId is a member of. */
export async function listChanges(
  database: Database,
  viewerId: string,
  cursors: SyncCursor[],
): Promise<ChatChanges[]> {
  const { rows } = await sql<{ chatId: string; chatVersion: number; messages: Message[] }>`
    select chats.id as chat_id, chats.version as chat_version, to_json(array(
      select ${memberMessageJson} from messages
      where messages.chat_id = chats.id and messages.version > cursors."afterVersion"
      order by messages.version limit ${SYNC_PAGE_SIZE}
    )) as messages
    from json_to_recordset(${JSON.stringify(cursors)}) as cursors ("chatId" uuid, "afterVersion" integer)
    join memberships on memberships.chat_id = cursors."chatId" and memberships.user_id = ${viewerId}
    join chats on chats.id = memberships.chat_id
    -- Without this condition, the planner assumes 100 cursors and can scan chats.
    where chats.id = any(${cursors.map((cursor) => cursor.chatId)})
  `.execute(database);

  return rows.map(({ chatId, chatVersion, messages }) => {
    const version = messages[SYNC_PAGE_SIZE - 1]?.version ?? chatVersion;
    return { chatId, messages, version, hasMore: version < chatVersion };
  });
}
