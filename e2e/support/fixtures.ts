import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createTestServer, type TestServer } from '@messenger/server/test/support/test-server';
import { expect, type Page, test as baseTest } from '@playwright/test';
import createStaticHandler from 'sirv';
import { PREVIEW_DIRECTORY } from './export-preview';

export interface BrowserUser {
  page: Page;
  name: string;
  username: string;
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function enterText(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

async function signUpUser(page: Page, name: string): Promise<BrowserUser> {
  const username = `user_${randomUUID().slice(0, 8)}`;
  await pressButton(page, 'Create an account');
  await page.getByText('Create your account').waitFor();
  await enterText(page, 'Phone number or e-mail', `${username}@example.com`);
  await enterText(page, 'Password', 'a long password');
  await pressButton(page, 'Create account');
  await enterText(page, 'Name', name);
  await enterText(page, 'Username (optional)', username);
  await pressButton(page, 'Continue');
  await page.getByText('No chats yet — start one').waitFor();
  return { page, name, username };
}

/** Finds recipient by username, and sends text from the chat screen, which stays open. */
export async function startChat({ page }: BrowserUser, recipient: BrowserUser, text: string) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(recipient.username);
  await pressButton(page, new RegExp(recipient.name));
  await enterText(page, 'Message', text);
  await pressButton(page, 'Send');
}

export const test = baseTest.extend<
  { createUser: (name: string) => Promise<BrowserUser> },
  { server: TestServer; previewUrl: string }
>({
  server: [
    async ({}, provide) => {
      const server = await createTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, provide) => {
      const httpServer = createServer(createStaticHandler(join(PREVIEW_DIRECTORY, 'dist'), { single: true }));
      await once(httpServer.listen(0, '127.0.0.1'), 'listening');
      await provide(`http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`);
      httpServer.close();
    },
    { scope: 'worker' },
  ],

  /** Signs up a new account in its own browser profile. An uncaught error in a page fails the test. */
  createUser: async ({ browser, server, previewUrl }, provide) => {
    const pageErrors: Error[] = [];
    await provide(async (name) => {
      const page = await browser.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.addInitScript((serverUrl) => localStorage.setItem('serverUrl', serverUrl), server.url);
      await page.goto(previewUrl);
      return signUpUser(page, name);
    });
    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
