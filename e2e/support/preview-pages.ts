import { randomUUID } from 'node:crypto';
import type { Session } from '@messenger/protocol';
import { insertAccount } from '@messenger/server/test/support/test-accounts';
import type { TestServer } from '@messenger/server/test/support/test-server';
import { type Browser, expect, type Page } from '@playwright/test';

// A document of the preview's origin that does not run the app.
const INERT_PATH = '/metadata.json';

export interface BrowserUser {
  page: Page;
  id: string;
  name: string;
  username: string;
}

/** Deletes all that origin has stored, then fills its localStorage with valueByKey. */
async function resetStorage(page: Page, origin: string, valueByKey: Record<string, string>) {
  await page.goto(origin + INERT_PATH);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await devTools.detach();
  await page.evaluate((values) => void Object.assign(localStorage, values), valueByKey);
}

/** Runs each app in its own browser profile. Released profiles are reused, because a new one costs seconds. */
export class PreviewPages {
  private readonly activePages: Page[] = [];
  private readonly idlePages: Page[] = [];
  private readonly pageErrors: Error[] = [];

  constructor(
    private readonly browser: Browser,
    private readonly server: TestServer,
    private readonly previewUrl: string,
  ) {}

  /** Starts the app with empty storage, signed in to session if there is one. */
  async openPage(session?: Session) {
    const page = this.idlePages.pop() ?? (await this.createPage());
    this.activePages.push(page);
    await resetStorage(page, this.previewUrl, {
      serverUrl: this.server.url,
      // MMKV prefixes each key with the id of its store.
      'messenger\\session': JSON.stringify(session ?? null),
    });
    await page.goto(this.previewUrl);
    return page;
  }

  async createUser(name: string): Promise<BrowserUser> {
    const username = `user_${randomUUID().slice(0, 8)}`;
    const columns = { displayName: name, username, email: `${username}@example.com` };
    const session = await insertAccount(this.server.context, columns);
    return { page: await this.openPage(session), id: session.user.id, name, username };
  }

  /** Fails if a page has had an uncaught error since the last call. */
  expectNoErrors() {
    expect(this.pageErrors.splice(0)).toEqual([]);
  }

  /** Stops every app. */
  async releasePages() {
    for (const page of this.activePages.splice(0).filter((page) => !page.isClosed())) {
      await page.context().setOffline(false);
      await page.goto(this.previewUrl + INERT_PATH);
      this.idlePages.push(page);
    }
  }

  private async createPage() {
    const page = await this.browser.newPage();
    return page.on('pageerror', (error) => this.pageErrors.push(error));
  }
}
