import { expect } from '@playwright/test';
import { enterText, pressButton, startChat, test } from './support/fixtures';

test('the ticks of a message change as a second account receives and opens it', async ({ createUser }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);

  await startChat(alice, bob, 'Hello Bob');
  await expect(alice.page.getByRole('img', { name: 'Delivered' })).toBeVisible();

  await pressButton(bob.page, /Hello Bob/);
  await expect(alice.page.getByRole('img', { name: 'Read' })).toBeVisible();
});

test('a chat opens from local storage after a reload without the server', async ({ createUser, server }) => {
  const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
  await startChat(alice, bob, 'Hello Bob');
  await pressButton(bob.page, /Hello Bob/);
  await enterText(bob.page, 'Message', 'Hello Alice');
  await pressButton(bob.page, 'Send');
  await bob.page.getByRole('img', { name: 'Read' }).waitFor();

  await alice.page.route(`${server.url}/**`, (route) => route.abort());
  await alice.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await alice.page.reload();

  await expect(alice.page.getByText('Hello Bob').filter({ visible: true })).toBeVisible();
});
