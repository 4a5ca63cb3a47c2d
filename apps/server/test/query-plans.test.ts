import { expect, it } from 'vitest';
import {
  insertChat,
  insertChats,
  insertContacts,
  insertMessages,
  insertUsers,
} from '../../../bench/support/bulk-load';
import { listContacts } from '../src/features/contacts/contacts';
import { listChanges } from '../src/features/messages/list-changes';
import { updateReceipts } from '../src/features/messages/receipts';
import { searchMessages } from '../src/features/messages/search-messages';
import { setUpServer } from './support';
import { countReadRows } from './support/read-counts';

const server = setUpServer({}, { reusesDatabase: false });

async function createChatAmongMany() {
  const [ownerId] = await insertUsers(server, 1);
  const [chatId] = await insertChats(server, 1000, { ownerId, memberIds: [] });
  await server.context.databasePool.query('analyze chats, memberships');
  return { chatId, ownerId };
}

it.each([
  ['jit', 'off'],
  ['max_parallel_workers_per_gather', '0'],
  ['random_page_cost', '1.1'],
])('runs queries with %s set to %s', async (name, expectedValue) => {
  const { rows } = await server.context.databasePool.query('select current_setting($1) as value', [name]);

  expect(rows).toEqual([{ value: expectedValue }]);
});

it('does not scan chats for a receipt', async () => {
  const { chatId, ownerId } = await createChatAmongMany();

  const readRowCount = await countReadRows(server, 'chats', (database) =>
    updateReceipts({ ...server.context, database }, ownerId, [
      { chatId, lastDeliveredSeq: 1, lastReadSeq: 1 },
    ]),
  );

  expect(readRowCount).toBeLessThan(10);
});

it('does not scan chats for a sync', async () => {
  const { chatId, ownerId } = await createChatAmongMany();

  const readRowCount = await countReadRows(server, 'chats', (database) =>
    listChanges(database, ownerId, [{ chatId, afterVersion: 0 }]),
  );

  expect(readRowCount).toBeLessThan(10);
});

it('reads a few rows per contact of a user who has far more contacts than the average', async () => {
  const contactCount = 200;
  const otherIds = await insertUsers(server, 2000);
  await server.context.databasePool.query(
    `insert into contacts select id, lead(id, 1, id) over (), '' from users; analyze`,
  );
  const [userId] = await insertUsers(server, 1);
  await insertContacts(server, userId, otherIds.slice(0, contactCount));

  const readRowCount = await countReadRows(server, 'contacts', (database) => listContacts(database, userId));

  expect(readRowCount).toBeLessThan(10 * contactCount);
});

it('does not read a whole chat for a search when it is far larger than the average', async () => {
  const messageCount = 3000;
  const [userId, otherUserId] = await insertUsers(server, 2);
  await insertMessages(server, await insertChats(server, 500, { ownerId: otherUserId, memberIds: [] }), 5);
  await insertMessages(server, [await insertChat(server, { ownerId: userId, memberIds: [] })], messageCount);
  await server.context.databasePool.query('analyze');

  const readRowCount = await countReadRows(server, 'messages', (database) =>
    searchMessages(database, userId, { query: 'message' }),
  );

  expect(readRowCount).toBeLessThan(messageCount);
});
