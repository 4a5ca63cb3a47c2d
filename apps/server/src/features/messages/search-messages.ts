import { extractSearchWords, type Message, SEARCH_PAGE_SIZE } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireMembership } from '../chats/memberships';
import { isVisibleToMember, memberMessageJson } from './message-json';
import { buildSearchQuery } from './search-words';

const MAX_QUERY_WORD_COUNT = 8;

async function listSearchedChatIds(database: Database, viewerId: string, chatId?: string): Promise<string[]> {
  const memberships = chatId
    ? [await requireMembership(database, chatId, viewerId)]
    : await database
        .selectFrom('memberships')
        .select('chatId')
        .where((builder) => builder.and({ userId: viewerId, isHidden: false }))
        .execute();
  return memberships.map((membership) => membership.chatId);
}

/** Without chatId, searches every chat of viewerId that is not hidden. cursor is the id of the previous page's last message. */
export async function searchMessages(
  database: Database,
  viewerId: string,
  { query, chatId, cursor }: { query: string; chatId?: string; cursor?: string },
): Promise<{ messages: Message[]; nextCursor: string | null }> {
  const words = extractSearchWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const chatIds = await listSearchedChatIds(database, viewerId, chatId);
  if (words.length === 0 || chatIds.length === 0) return { messages: [], nextCursor: null };

  const isAfterCursor = cursor
    ? sql`(messages.created_at, messages.seq, messages.id)
        < (select created_at, seq, id from messages where id = ${cursor})`
    : sql`true`;
  const queries = chatIds.map((id) => buildSearchQuery(id, words));
  // `offset 0` forces one index lookup per chat. With one tsquery for all chats, the planner scans the table.
  const { rows } = await sql<{ message: Message }>`
    select ${memberMessageJson} as message
    from unnest(${chatIds}::uuid[], ${queries}::tsquery[]) as searches (chat_id, query)
    join memberships on memberships.chat_id = searches.chat_id and memberships.user_id = ${viewerId}
    join lateral (select * from messages where search_words @@ searches.query offset 0) messages
      on messages.chat_id = searches.chat_id
    where ${isVisibleToMember} and ${isAfterCursor}
    order by messages.created_at desc, messages.seq desc, messages.id desc
    limit ${SEARCH_PAGE_SIZE}
  `.execute(database);
  const messages = rows.map((row) => row.message);
  return { messages, nextCursor: messages[SEARCH_PAGE_SIZE - 1]?.id ?? null };
}
