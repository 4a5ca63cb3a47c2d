import { extractSearchWords, type Message, SEARCH_PAGE_SIZE } from '@messenger/protocol';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireMembership } from '../chats/memberships';
import { isVisibleToMember } from './message-json';
import { selectMemberMessages } from './message-queries';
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

  let matches = selectMemberMessages(database, viewerId)
    .where(sql<boolean>`messages.search_words @@ ${buildSearchQuery(chatIds, words)}::tsquery`)
    .where(sql<boolean>`memberships.chat_id = any(${chatIds}) and ${isVisibleToMember}`)
    .orderBy('messages.createdAt', 'desc')
    .orderBy('messages.seq', 'desc')
    .orderBy('messages.id', 'desc')
    .limit(SEARCH_PAGE_SIZE);
  if (cursor) {
    matches = matches.where(
      sql<boolean>`(messages.created_at, messages.seq, messages.id)
        < (select created_at, seq, id from messages where id = ${cursor})`,
    );
  }
  const messages = (await matches.execute()).map((row) => row.message);
  return { messages, nextCursor: messages[SEARCH_PAGE_SIZE - 1]?.id ?? null };
}
