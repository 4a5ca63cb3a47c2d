import { type ChatChanges, type Message, SYNC_PAGE_SIZE, type SyncCursor } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireMembership } from '../chats/memberships';
import { messageJson } from './message-json';

export async function listMessages(
  database: Database,
  viewerId: string,
  chatId: string,
  { beforeSeq, limit }: { beforeSeq?: number; limit: number },
): Promise<{ messages: Message[]; version: number }> {
  // chatVersion is read before the page, so the page includes every change up to it.
  const { chatVersion } = await requireMembership(database, chatId, viewerId);
  let query = database
    .selectFrom('messages')
    .select(messageJson.as('message'))
    .where('chatId', '=', chatId)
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
      select ${messageJson} from messages
      where messages.chat_id = chats.id and messages.version > cursors."afterVersion"
      order by messages.version limit ${SYNC_PAGE_SIZE}
    )) as messages
    from json_to_recordset(${JSON.stringify(cursors)}) as cursors ("chatId" uuid, "afterVersion" integer)
    join memberships on memberships.chat_id = cursors."chatId" and memberships.user_id = ${viewerId}
    join chats on chats.id = memberships.chat_id
  `.execute(database);

  return rows.map(({ chatId, chatVersion, messages }) => {
    const version = messages[SYNC_PAGE_SIZE - 1]?.version ?? chatVersion;
    return { chatId, messages, version, hasMore: version < chatVersion };
  });
}
