import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import { enterText, pressButton, startChat, test } from './support/fixtures';

async function signUp(page: Page, name: string) {
  await pressButton(page, 'Create an account');
  await page.getByText('Create your account').waitFor();
  await enterText(page, 'Phone number or e-mail', `${randomUUID()}@example.com`);
  await enterText(page, 'Password', 'a long password');
  await pressButton(page, 'Create account');
  await enterText(page, 'Name', name);
  await pressButton(page, 'Continue');
  await page.getByText('No chats yet — start one').waitFor();
}

test("the ticks of a new account's message change as the recipient receives and opens it", async ({
  previewPages,
  createUser,
}) => {
  const [page, bob] = await Promise.all([previewPages.openPage(), createUser('Bob')]);
  await signUp(page, 'Alice');

  await startChat({ page }, bob, 'Hello Bob');
  await expect(page.getByRole('img', { name: 'Delivered' })).toBeVisible();

  await pressButton(bob.page, /Hello Bob/);
  await expect(page.getByRole('img', { name: 'Read' })).toBeVisible();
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
  // A WebSocket route cannot be removed, so a later test must not reuse this page.
  await alice.page.close();
});
