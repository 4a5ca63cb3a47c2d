import { type Chat, CHAT_PAGE_SIZE, type Message, type User, type UserPage } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { listDevices } from '../auth/sessions';
import type { Identity } from '../auth/tokens';
import { listBlockedUsers } from '../blocks/blocks';
import { listChats } from '../chats/chat-queries';
import { listContacts } from '../contacts/contacts';
import { isVisibleToMember, memberMessageColumns } from '../messages/message-columns';
import { type MemberMessageRow, serializeMemberMessage } from '../messages/message-view';
import { exportStoryData } from '../stories/export-stories';
import { getUserRow, serializeAccount } from '../users/accounts';

export const EXPORT_PAGE_SIZE = 500;

type MessageKey = Pick<Message, 'chatId' | 'seq'>;

async function* iteratePages<Page extends { nextCursor: string | null }>(
  listPage: (cursor?: string) => Promise<Page>,
): AsyncGenerator<Page> {
  let cursor: string | undefined;
  do {
    const page = await listPage(cursor);
    yield page;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

async function* iterateUsers(listPage: (cursor?: string) => Promise<UserPage>): AsyncGenerator<User> {
  for await (const page of iteratePages(listPage)) yield* page.users;
}

async function* iterateChats(context: ServerContext, userId: string): AsyncGenerator<Chat> {
  for await (const page of iteratePages((cursor) =>
    listChats(context, userId, { cursor, limit: CHAT_PAGE_SIZE }),
  )) {
    yield* page.chats;
  }
}

async function listVisibleMessages(
  database: Database,
  userId: string,
  keys: MessageKey[],
): Promise<Message[]> {
  // The limit keeps the subquery at one index lookup for each key. A plain join can read whole chats.
  const { rows } = await sql<MemberMessageRow>`
    select visible_messages.* from json_to_recordset(${JSON.stringify(keys)}) as keys ("chatId" uuid, seq integer)
    cross join lateral (
      select ${sql.join(memberMessageColumns)} from messages
      join memberships on memberships.chat_id = messages.chat_id and memberships.user_id = ${userId}
      where messages.chat_id = keys."chatId" and messages.seq = keys.seq and ${isVisibleToMember}
      limit 1
    ) visible_messages
    order by keys."chatId", keys.seq
  `.execute(database);
  return rows.map(serializeMemberMessage);
}

/** seq has no gaps, so the keys of a page are known without a query. A page can span several chats. */
async function* iterateMessages(context: ServerContext, userId: string): AsyncGenerator<Message> {
  let keys: MessageKey[] = [];
  for await (const chat of iterateChats(context, userId)) {
    for (let seq = chat.settings.clearedSeq + 1; seq <= chat.lastSeq; seq++) {
      keys.push({ chatId: chat.id, seq });
      if (keys.length === EXPORT_PAGE_SIZE) {
        yield* await listVisibleMessages(context.database, userId, keys);
        keys = [];
      }
    }
  }
  yield* await listVisibleMessages(context.database, userId, keys);
}

async function* serializeArray(items: AsyncIterable<object> | object[]): AsyncGenerator<string> {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]';
}

/** Yields the chunks of one JSON document. It holds one page in memory, and no connection between pages. */
export async function* serializeExport(context: ServerContext, identity: Identity): AsyncGenerator<string> {
  const { database } = context;
  const { userId } = identity;
  const itemsByName = {
    devices: await listDevices(database, identity),
    contacts: iterateUsers((cursor) => listContacts(database, userId, cursor)),
    blockedUsers: iterateUsers((cursor) => listBlockedUsers(database, userId, cursor)),
    chats: iterateChats(context, userId),
    messages: iterateMessages(context, userId),
    ...(await exportStoryData(database, userId)),
  };
  yield `{"account":${JSON.stringify(serializeAccount(await getUserRow(database, userId)))}`;
  for (const [name, items] of Object.entries(itemsByName)) {
    yield `,\n"${name}":`;
    yield* serializeArray(items);
  }
  yield '}\n';
}
