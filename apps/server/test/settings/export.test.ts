import { text } from 'node:stream/consumers';
import { settingsEndpoints } from '@messenger/protocol';
import { expect, it } from 'vitest';
import { EXPORT_PAGE_SIZE, serializeExport } from '../../src/features/settings/export-data';
import {
  createDirectChat,
  createTestUser,
  createTitledChat,
  deleteMessage,
  saveContact,
  setUpServer,
} from '../support';
import { blockUser, getSessionId } from '../support/account-settings';
import { countQueries } from '../support/query-counts';

const server = setUpServer();

/** Each of the user's chats has messageCount messages, its system message included. chatIds is sorted. */
async function createUserWithMessages({ chatCount, messageCount }) {
  const user = await createTestUser(server);
  const chats = await Promise.all(Array.from({ length: chatCount }, () => createTitledChat(user, 'group')));
  const chatIds = chats.map((chat) => chat.id).sort();
  await server.context.databasePool.query(
    `with updated_chats as (update chats set last_seq = $3, version = $3 where id = any($2::uuid[]))
    insert into messages (id, chat_id, seq, version, sender_id, client_id, kind, text, created_at)
    select gen_random_uuid(), chat_id, seq, seq, $1, gen_random_uuid(), 'text', 'Hello', now()
    from unnest($2::uuid[]) chat_id, generate_series(2, $3) seq`,
    [user.id, chatIds, messageCount],
  );
  return { user, chatIds };
}

function readExport(context, user) {
  return text(serializeExport(context, { userId: user.id, sessionId: getSessionId(user) }));
}

it('contains every kind of own data', async () => {
  const { chatId, sender, recipient } = await createDirectChat(server);
  await sender.sendMessage({ chatId, text: 'A "quoted"\nline' });
  await saveContact(recipient, sender);
  await blockUser(recipient, sender);

  expect(await recipient.callEndpoint(settingsEndpoints.exportData)).toMatchObject({
    account: { email: recipient.email },
    devices: [{ isCurrent: true }],
    contacts: [{ id: sender.id }],
    blockedUsers: [{ id: sender.id }],
    chats: [{ id: chatId }],
    messages: [{ chatId, text: 'A "quoted"\nline' }],
  });
});

it('omits a message that the user has deleted', async () => {
  const { chatId, sender, recipient } = await createDirectChat(server);
  await deleteMessage(recipient, await sender.sendMessage({ chatId }), 'self');

  expect((await recipient.callEndpoint(settingsEndpoints.exportData)).messages).toEqual([]);
});

it('contains each message once when pages start and end inside chats', async () => {
  const messageCount = EXPORT_PAGE_SIZE + 1;
  const { user, chatIds } = await createUserWithMessages({ chatCount: 2, messageCount });

  const { messages } = await user.callEndpoint(settingsEndpoints.exportData);

  expect(messages.map(({ chatId, seq }) => [chatId, seq])).toEqual(
    chatIds.flatMap((chatId) => Array.from({ length: messageCount }, (_, index) => [chatId, index + 1])),
  );
});

it('takes as many queries for 20 chats as for one', async () => {
  async function countExportQueries(chatCount) {
    const { user } = await createUserWithMessages({ chatCount, messageCount: 2 });
    return countQueries(server, (context) => readExport(context, user));
  }

  expect(await countExportQueries(20)).toBe(await countExportQueries(1));
});
