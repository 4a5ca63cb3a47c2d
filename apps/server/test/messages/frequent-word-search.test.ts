import { messageEndpoints, SEARCH_PAGE_SIZE } from '@messenger/protocol';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { SCAN_ROW_COUNT, searchMessages } from '../../src/features/messages/search-messages';
import { buildSearchVector } from '../../src/features/messages/search-words';
import { createTestUser, createTitledChat, deleteMessage, setUpServer } from '../support';
import { countReadRows } from '../support/read-counts';

const server = setUpServer({}, { reusesDatabase: false });

/** Creates a group with a message every intervalSeconds until now. Every matchInterval-th message is "hello". */
async function createHistory(
  user,
  { messageCount, matchInterval = 1, intervalSeconds = 1, maxMatchNumber = messageCount },
) {
  const chat = await createTitledChat(user, 'group');
  await sql`
    with updated as (
      update chats set last_seq = last_seq + ${messageCount}, version = version + ${messageCount} where id = ${chat.id}
    )
    insert into messages (id, client_id, chat_id, sender_id, seq, version, kind, text, search_words, created_at)
    select gen_random_uuid(), gen_random_uuid(), id, created_by, last_seq + number, version + number, 'text',
      case when is_match then 'hello' end,
      case when is_match then ${buildSearchVector(chat.id, 'hello')}::tsvector end,
      date_trunc('hour', now()) - interval '1 second' * (${messageCount} - number) * ${intervalSeconds}
    from chats, generate_series(1, ${messageCount}) number,
      lateral (select number % ${matchInterval} = 0 and number <= ${maxMatchNumber} as is_match) matches
    where id = ${chat.id}
  `.execute(server.context.database);
}

async function listNewestMatchIds(user, matchCount) {
  const { rows } = await sql`
    select id from messages where sender_id = ${user.id} and text = 'hello'
    order by created_at desc, seq desc, id desc limit ${matchCount}
  `.execute(server.context.database);
  return rows.map((row) => row.id);
}

function fetchPage(user, options = {}) {
  return user.callEndpoint(messageEndpoints.searchMessages, { querystring: { query: 'hello', ...options } });
}

it('pages through the newest matches, however they are spread over the chats', async () => {
  const history = fc.record({
    messageCount: fc.integer({ min: 1, max: 2 * SCAN_ROW_COUNT }),
    matchInterval: fc.constantFrom(1, 20, 300),
    intervalSeconds: fc.constantFrom(0, 1, 100),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(history, { minLength: 1, maxLength: 4 }), async (histories) => {
      const user = await createTestUser(server);
      await createHistory(user, { messageCount: SEARCH_PAGE_SIZE, intervalSeconds: 10_000 });
      for (const options of histories) await createHistory(user, options);

      const firstPage = await fetchPage(user);
      const secondPage = await fetchPage(user, { cursor: firstPage.nextCursor });

      const messageIds = [...firstPage.messages, ...secondPage.messages].map((message) => message.id);
      expect(messageIds).toEqual(await listNewestMatchIds(user, 2 * SEARCH_PAGE_SIZE));
    }),
    { numRuns: 8 },
  );
});

it('finds a word that was frequent only before the scanned messages', async () => {
  const user = await createTestUser(server);
  await createHistory(user, { messageCount: SCAN_ROW_COUNT + 100, maxMatchNumber: 100 });

  const { messages } = await fetchPage(user);

  expect(messages.map((message) => message.id)).toEqual(await listNewestMatchIds(user, SEARCH_PAGE_SIZE));
});

it('fills the page without a match that is deleted for oneself', async () => {
  const user = await createTestUser(server);
  await createHistory(user, { messageCount: SEARCH_PAGE_SIZE + 1 });
  await deleteMessage(user, (await fetchPage(user)).messages[0], 'self');

  const { messages } = await fetchPage(user);

  const expectedIds = (await listNewestMatchIds(user, SEARCH_PAGE_SIZE + 1)).slice(1);
  expect(messages.map((message) => message.id)).toEqual(expectedIds);
});

it('reads fewer rows than the word has matches', async () => {
  const user = await createTestUser(server);
  const matchCount = 5 * SCAN_ROW_COUNT;
  await createHistory(user, { messageCount: matchCount });

  const readRowCount = await countReadRows(server, 'messages', (database) =>
    searchMessages(database, user.id, { query: 'hello' }),
  );

  expect(readRowCount).toBeLessThan(matchCount);
});
