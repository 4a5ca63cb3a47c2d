import { CHAT_PAGE_SIZE, type Message, type User } from '@messenger/protocol';
import type { Database } from '../../database/connection';
import { listDevices } from '../auth/sessions';
import type { Identity } from '../auth/tokens';
import { listBlockedUsers } from '../blocks/blocks';
import { listChats } from '../chats/chat-queries';
import { listContacts } from '../contacts/contacts';
import { isVisibleToMember } from '../messages/message-json';
import { selectMemberMessages } from '../messages/message-queries';
import { exportStoryData } from '../stories/export-stories';
import { getUserRow, serializeAccount } from '../users/accounts';

export const EXPORT_PAGE_SIZE = 500;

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

async function* iterateUsers(
  listPage: (cursor?: string) => Promise<{ users: User[]; nextCursor: string | null }>,
): AsyncGenerator<User> {
  for await (const page of iteratePages(listPage)) yield* page.users;
}

async function* iterateChats(database: Database, userId: string): AsyncGenerator<{ id: string }> {
  for await (const page of iteratePages((cursor) =>
    listChats(database, userId, { cursor, limit: CHAT_PAGE_SIZE }),
  )) {
    yield* page.chats;
  }
}

async function* iterateMessages(database: Database, userId: string): AsyncGenerator<Message> {
  for await (const chat of iterateChats(database, userId)) {
    let afterSeq: number | undefined = 0;
    while (afterSeq !== undefined) {
      const rows: { message: Message }[] = await selectMemberMessages(database, userId)
        .where('messages.chatId', '=', chat.id)
        .where('seq', '>', afterSeq)
        .where(isVisibleToMember)
        .orderBy('seq')
        .limit(EXPORT_PAGE_SIZE)
        .execute();
      yield* rows.map((row) => row.message);
      afterSeq = rows[EXPORT_PAGE_SIZE - 1]?.message.seq;
    }
  }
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
export async function* serializeExport(database: Database, identity: Identity): AsyncGenerator<string> {
  const { userId } = identity;
  const itemsByName = {
    devices: await listDevices(database, identity),
    contacts: iterateUsers((cursor) => listContacts(database, userId, cursor)),
    blockedUsers: iterateUsers((cursor) => listBlockedUsers(database, userId, cursor)),
    chats: iterateChats(database, userId),
    messages: iterateMessages(database, userId),
    ...(await exportStoryData(database, userId)),
  };
  yield `{"account":${JSON.stringify(serializeAccount(await getUserRow(database, userId)))}`;
  for (const [name, items] of Object.entries(itemsByName)) {
    yield `,\n"${name}":`;
    yield* serializeArray(items);
  }
  yield '}\n';
}
