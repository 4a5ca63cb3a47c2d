import { type ChatChanges, type Message, SYNC_PAGE_SIZE, type SyncCursor } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { memberMessageColumns } from './message-columns';
import { type MemberMessageRow, serializeMemberMessage } from './message-view';

/** A chat without changes has one row, whose message columns are null. */
type ChangeRow = { cursorChatId: string; chatVersion: number } & (MemberMessageRow | { id: null });

function groupRowsByChat(rows: ChangeRow[]): ChatChanges[] {
  const pageByChatId = new Map<string, { chatVersion: number; messages: Message[] }>();
  for (const row of rows) {
    const page = pageByChatId.get(row.cursorChatId) ?? { chatVersion: row.chatVersion, messages: [] };
    if (row.id !== null) page.messages.push(serializeMemberMessage(row));
    pageByChatId.set(row.cursorChatId, page);
  }
  return Array.from(pageByChatId, ([chatId, { chatVersion, messages }]) => {
    messages.sort((left, right) => left.version - right.version);
    const version = messages[SYNC_PAGE_SIZE - 1]?.version ?? chatVersion;
    return { chatId, messages, version, hasMore: version < chatVersion };
  });
}

/** Returns one page of changes for each chat of cursors that viewerId is a member of. */
export async function listChanges(
  database: Database,
  viewerId: string,
  cursors: SyncCursor[],
): Promise<ChatChanges[]> {
  const versionByChatId = new Map(cursors.map((cursor) => [cursor.chatId, cursor.afterVersion]));
  // The columns already have camelCase aliases, and CamelCasePlugin would copy each of up to 10,000 rows.
  const { rows } = await sql<ChangeRow>`
    select chats.id as "cursorChatId", chats.version as "chatVersion", page.*
    from unnest(${[...versionByChatId.keys()]}::uuid[], ${[...versionByChatId.values()]}::integer[])
      as cursors (chat_id, after_version)
    join memberships on memberships.chat_id = cursors.chat_id and memberships.user_id = ${viewerId}
    join chats on chats.id = cursors.chat_id
    left join lateral (
      select ${sql.join(memberMessageColumns)} from messages
      where messages.chat_id = chats.id and messages.version > cursors.after_version
      order by messages.version limit ${SYNC_PAGE_SIZE}
    ) page on true
  `.execute(database.withoutPlugins());
  return groupRowsByChat(rows);
}
