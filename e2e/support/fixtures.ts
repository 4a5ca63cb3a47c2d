import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createTestServer, type TestServer } from '@messenger/server/test/support/test-server';
import { type Page, test as baseTest } from '@playwright/test';
import createStaticHandler from 'sirv';
import { PREVIEW_DIRECTORY } from './export-preview';
import { type BrowserUser, PreviewPages } from './preview-pages';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function enterText(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Finds recipient by username, and sends text from the chat screen, which stays open. */
export async function startChat({ page }: { page: Page }, recipient: BrowserUser, text: string) {
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill(recipient.username);
  await pressButton(page, new RegExp(recipient.name));
  await enterText(page, 'Message', text);
  await pressButton(page, 'Send');
}

export const test = baseTest.extend<
  { createUser: (name: string) => Promise<BrowserUser> },
  { server: TestServer; previewUrl: string; previewPages: PreviewPages }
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

  previewPages: [
    ({ browser, server, previewUrl }, provide) => provide(new PreviewPages(browser, server, previewUrl)),
    { scope: 'worker' },
  ],

  /** All apps stop after the test, and an uncaught error in one fails it. */
  createUser: async ({ previewPages }, provide) => {
    await provide((name) => previewPages.createUser(name));
    previewPages.expectNoErrors();
    await previewPages.releasePages();
  },
});
