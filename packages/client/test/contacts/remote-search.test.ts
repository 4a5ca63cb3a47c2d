import { expect, it } from 'vitest';
import { searchServer, updateChatSettings } from '../../src';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat } from '../support/test-chats';

const server = await setUpServer();

it('finds a user by username', async () => {
  const { sender, recipient } = await createDirectChat(server);

  const { users } = await searchServer(sender.client, recipient.account.username);

  expect(users).toMatchObject([{ id: recipient.account.id }]);
});

it('leaves out the user of a hidden chat', async () => {
  const { sender, recipient, chatId } = await createDirectChat(server);
  await updateChatSettings(sender.client, chatId, { isHidden: true });

  const { users } = await searchServer(sender.client, recipient.account.username);

  expect(users).toEqual([]);
});
