import { extractSearchWords, type Message, SEARCH_PAGE_SIZE } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireMembership } from '../chats/memberships';
import { isVisibleToMember, memberMessageJson } from './message-json';
import { buildSearchQuery } from './search-words';

const MAX_QUERY_WORD_COUNT = 8;
/** The index returns matches in no order. From this count on, scanning by recency is cheaper than sorting them. */
export const FREQUENT_MATCH_COUNT = 1000;
/** The number of messages that each successive scan reads, divided among the chats. */
export const SCAN_ROW_COUNTS = [1000, 4000];

const newestPageClause = sql`
  order by messages.created_at desc, messages.seq desc, messages.id desc limit ${SEARCH_PAGE_SIZE}`;

interface Search {
  database: Database;
  viewerId: string;
  words: string[];
  isAfterCursor: RawBuilder<unknown>;
}

interface ChatScan {
  chatId: string;
  matchIds: string[];
  /** The createdAt of the newest message that the scan did not reach, or null if it read the whole chat. */
  nextCreatedAt: number | null;
}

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

function buildFromSearches({ viewerId, words }: Search, chatIds: string[]): RawBuilder<unknown> {
  const queries = chatIds.map((chatId) => buildSearchQuery(chatId, words));
  return sql`
    from unnest(${chatIds}::uuid[], ${queries}::tsquery[]) as searches (chat_id, query)
    join memberships on memberships.chat_id = searches.chat_id and memberships.user_id = ${viewerId}`;
}

async function listIndexMatchIds(
  search: Search,
  chatIds: string[],
  limitClause: RawBuilder<unknown>,
): Promise<string[]> {
  // `offset 0` forces one index lookup per chat. With one tsquery for all chats, the planner scans the table.
  const { rows } = await sql<{ id: string }>`
    select messages.id ${buildFromSearches(search, chatIds)}
    join lateral (select * from messages where search_words @@ searches.query offset 0) messages
      on messages.chat_id = searches.chat_id
    where ${isVisibleToMember} and ${search.isAfterCursor}
    ${limitClause}
  `.execute(search.database);
  return rows.map((row) => row.id);
}

async function scanNewestMessages(
  search: Search,
  chatIds: string[],
  countPerChat: number,
): Promise<ChatScan[]> {
  // `is true` keeps the planner from using the search index, which would read every match.
  const { rows } = await sql<ChatScan>`
    select searches.chat_id,
      array(
        select messages.id from messages
        where messages.chat_id = chats.id and messages.seq > chats.last_seq - ${countPerChat}
          and (search_words @@ searches.query) is true and ${isVisibleToMember} and ${search.isAfterCursor}
        ${newestPageClause}
      ) as match_ids,
      (
        select to_epoch_ms(created_at) from messages
        where chat_id = chats.id and seq <= chats.last_seq - ${countPerChat} order by seq desc limit 1
      ) as next_created_at
    ${buildFromSearches(search, chatIds)}
    join chats on chats.id = searches.chat_id
  `.execute(search.database);
  return rows;
}

async function selectNewestPage({ database, viewerId }: Search, messageIds: string[]): Promise<Message[]> {
  const { rows } = await sql<{ message: Message }>`
    select ${memberMessageJson} as message
    from (select * from messages where id = any(${messageIds}) ${newestPageClause}) messages
    join memberships on memberships.chat_id = messages.chat_id and memberships.user_id = ${viewerId}
    ${newestPageClause}
  `.execute(database);
  return rows.map((row) => row.message);
}

/** Scans each chat backward until its remaining messages are older than a full page. The index covers the rest. */
async function searchFrequentWords(search: Search, chatIds: string[]): Promise<Message[]> {
  let page: Message[] = [];
  let remainingChatIds = chatIds;
  for (const rowCount of SCAN_ROW_COUNTS) {
    const scans = await scanNewestMessages(
      search,
      remainingChatIds,
      Math.ceil(rowCount / remainingChatIds.length),
    );
    const matchIds = scans.flatMap((scan) => scan.matchIds);
    page = await selectNewestPage(search, [...page.map((message) => message.id), ...matchIds]);
    const minCreatedAt = page[SEARCH_PAGE_SIZE - 1]?.createdAt ?? 0;
    remainingChatIds = scans
      .filter(({ nextCreatedAt }) => nextCreatedAt !== null && nextCreatedAt >= minCreatedAt)
      .map((scan) => scan.chatId);
    if (remainingChatIds.length === 0) return page;
  }
  const matchIds = await listIndexMatchIds(search, remainingChatIds, newestPageClause);
  return selectNewestPage(search, [...page.map((message) => message.id), ...matchIds]);
}

/**
 * Without chatId, searches every chat of viewerId that is not hidden.
 * cursor is the id of the previous page's last message.
 */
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
  const search = { database, viewerId, words, isAfterCursor };
  const matchIds = await listIndexMatchIds(search, chatIds, sql`limit ${FREQUENT_MATCH_COUNT}`);
  const messages =
    matchIds.length < FREQUENT_MATCH_COUNT
      ? await selectNewestPage(search, matchIds)
      : await searchFrequentWords(search, chatIds);
  return { messages, nextCursor: messages[SEARCH_PAGE_SIZE - 1]?.id ?? null };
}
