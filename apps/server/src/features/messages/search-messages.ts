import { extractSearchWords, type Message, SEARCH_PAGE_SIZE } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { createNotAMemberError } from '../chats/memberships';
import { isVisibleToMember, memberMessageColumns } from './message-columns';
import { type MemberMessageRow, serializeMemberMessage } from './message-view';
import { buildSearchQuery } from './search-words';

const MAX_QUERY_WORD_COUNT = 8;
/** The number of messages that one scan reads, divided among the chats. */
export const SCAN_ROW_COUNT = 1000;
/** After a scan with fewer matches, reading every match from the index is cheaper than scanning on. */
const MIN_SCAN_MATCH_COUNT = 5;
const MAX_SCAN_COUNT = 10;

const newestFirst = sql`messages.created_at desc, messages.seq desc, messages.id desc`;

interface Search {
  database: Database;
  viewerId: string;
  words: string[];
  /** Whether the current row of `messages` can be on the page: it is visible, and follows the cursor. */
  isCandidate: RawBuilder<unknown>;
}

/** The messages of a chat that have not been scanned. */
interface ChatRange {
  chatId: string;
  maxSeq: number;
}

interface Match {
  id: string;
  createdAt: number;
  isCandidate: boolean;
}

interface ScanResult extends ChatRange {
  matches: Match[];
  /** The createdAt of the message at maxSeq, or null if the whole chat has been scanned. */
  maxCreatedAt: number | null;
}

async function listSearchedChats(
  database: Database,
  viewerId: string,
  chatId?: string,
): Promise<ChatRange[]> {
  const ranges = await database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .select(['chatId', 'lastSeq as maxSeq'])
    .where('userId', '=', viewerId)
    .where((builder) => builder.and(chatId ? { chatId } : { isHidden: false }))
    .execute();
  if (chatId && ranges.length === 0) throw createNotAMemberError(chatId, viewerId);
  return ranges;
}

function buildFromRanges({ viewerId, words }: Search, ranges: ChatRange[]): RawBuilder<unknown> {
  const chatIds = ranges.map((range) => range.chatId);
  const maxSeqs = ranges.map((range) => range.maxSeq);
  const queries = chatIds.map((chatId) => buildSearchQuery(chatId, words));
  return sql`
    from unnest(${chatIds}::uuid[], ${maxSeqs}::integer[], ${queries}::tsquery[]) as ranges (chat_id, max_seq, query)
    join memberships on memberships.chat_id = ranges.chat_id and memberships.user_id = ${viewerId}`;
}

/** Reads the newest messages of each range, and returns their matches with the rest of the range. */
async function scanRanges(search: Search, ranges: ChatRange[]): Promise<ScanResult[]> {
  const nextMaxSeq = sql`ranges.max_seq - ${Math.ceil(SCAN_ROW_COUNT / ranges.length)}`;
  // `is true` keeps the planner from using the search index, which would read every match.
  const { rows } = await sql<ScanResult>`
    select ranges.chat_id, ${nextMaxSeq} as max_seq,
      (select to_epoch_ms(created_at) from messages where chat_id = ranges.chat_id and seq = ${nextMaxSeq})
        as max_created_at,
      to_json(array(
        select json_build_object('id', id, 'createdAt', to_epoch_ms(created_at), 'isCandidate', ${search.isCandidate})
        from messages
        where chat_id = ranges.chat_id and seq > ${nextMaxSeq} and seq <= ranges.max_seq
          and (search_words @@ ranges.query) is true
      )) as matches
    ${buildFromRanges(search, ranges)}
  `.execute(search.database);
  return rows;
}

/** Reads every match of the chats from the index, which has no order, and returns the newest page of them. */
async function listIndexMatchIds(search: Search, ranges: ChatRange[]): Promise<string[]> {
  if (ranges.length === 0) return [];
  // `offset 0` forces one index lookup per chat. With one tsquery for all chats, the planner scans the table.
  const { rows } = await sql<{ id: string }>`
    select messages.id ${buildFromRanges(search, ranges)}
    join lateral (select * from messages where search_words @@ ranges.query offset 0) messages
      on messages.chat_id = ranges.chat_id
    where ${search.isCandidate}
    order by ${newestFirst} limit ${SEARCH_PAGE_SIZE}
  `.execute(search.database);
  return rows.map((row) => row.id);
}

/**
 * Returns ids that include those of the page. While matches are frequent, it scans each chat backward until the
 * rest of that chat is older than a full page. The index covers the chats that then remain.
 */
async function listCandidateIds(search: Search, allRanges: ChatRange[]): Promise<string[]> {
  let ranges = allRanges;
  let candidates: Match[] = [];
  for (let scanCount = 0; scanCount < MAX_SCAN_COUNT && ranges.length > 0; scanCount += 1) {
    const results = await scanRanges(search, ranges);
    const matches = results.flatMap((result) => result.matches);
    candidates.push(...matches.filter((match) => match.isCandidate));
    candidates.sort((left, right) => right.createdAt - left.createdAt);

    const minCreatedAt = candidates[SEARCH_PAGE_SIZE - 1]?.createdAt ?? 0;
    candidates = candidates.filter(({ createdAt }) => createdAt >= minCreatedAt);
    ranges = results.filter(({ maxCreatedAt }) => maxCreatedAt !== null && maxCreatedAt >= minCreatedAt);
    if (matches.length < MIN_SCAN_MATCH_COUNT) break;
  }
  return [...candidates.map((match) => match.id), ...(await listIndexMatchIds(search, ranges))];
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
  const ranges = await listSearchedChats(database, viewerId, chatId);
  const isCandidate = cursor
    ? sql`${isVisibleToMember} and (messages.created_at, messages.seq, messages.id)
        < (select created_at, seq, id from messages where id = ${cursor})`
    : isVisibleToMember;
  const ids =
    words.length > 0 ? await listCandidateIds({ database, viewerId, words, isCandidate }, ranges) : [];
  if (ids.length === 0) return { messages: [], nextCursor: null };

  // The subquery looks the messages up by id. A plain join can read the whole of each of viewerId's chats.
  const { rows } = await sql<MemberMessageRow>`
    select ${sql.join(memberMessageColumns)}
    from (select * from messages where id = any(${ids}) order by ${newestFirst} limit ${SEARCH_PAGE_SIZE}) messages
    join memberships on memberships.chat_id = messages.chat_id and memberships.user_id = ${viewerId}
    order by ${newestFirst}
  `.execute(database);
  return { messages: rows.map(serializeMemberMessage), nextCursor: rows[SEARCH_PAGE_SIZE - 1]?.id ?? null };
}
