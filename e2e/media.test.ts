import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createChat } from '@messenger/server/src/features/chats/create-chat';
import { createImage, readCornerColors } from '@messenger/server/test/support/test-media';
import { expect, type Page } from '@playwright/test';
import { pressButton, test as baseTest } from './support/fixtures';
import type { BrowserUser } from './support/preview-pages';

// H.264, 5 seconds.
const VIDEO_PATH = fileURLToPath(new URL('../apps/server/dev/seed/recordings/video.mp4', import.meta.url));

// Starting an app takes longer than a test, so the tests share two apps and each opens a new group in them.
let alice: BrowserUser;
let bob: BrowserUser;

/** Closes every screen that an earlier test has opened, without a reload, and opens the chat from the list. */
async function openChat(page: Page, title: string) {
  await page.evaluate(() => {
    history.pushState(null, '', '/');
    dispatchEvent(new PopStateEvent('popstate'));
  });
  await pressButton(page, new RegExp(title));
}

const test = baseTest.extend<{ chat: { sender: Page; recipient: Page } }>({
  chat: async ({ server, previewPages }, provide) => {
    const title = randomUUID();
    await createChat(server.context, alice.id, { type: 'group', title, memberIds: [bob.id] });
    await Promise.all([openChat(alice.page, title), openChat(bob.page, title)]);
    await provide({ sender: alice.page, recipient: bob.page });
    await bob.page.context().setOffline(false);
    previewPages.expectNoErrors();
  },
});

test.beforeAll(async ({ previewPages }) => {
  [alice, bob] = await Promise.all([previewPages.createUser('Alice'), previewPages.createUser('Bob')]);
});
test.afterAll(({ previewPages }) => previewPages.releasePages());

async function attachFile(page: Page, source: 'Gallery' | 'File', file) {
  await pressButton(page, 'Attach');
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, source)]);
  await fileChooser.setFiles(file);
}

async function sendFromGallery(page: Page, file) {
  await attachFile(page, 'Gallery', file);
  await pressButton(page, 'Send');
}

async function sendVoiceMessage(page: Page) {
  await page.getByRole('button', { name: 'Record a voice message' }).hover();
  await page.mouse.down();
  await page
    .getByRole('timer')
    .filter({ hasText: /^0:0[3-9]/ })
    .waitFor();
  await page.mouse.up();
}

function waitForAudibleVideo(page: Page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((video) => !video.muted && video.currentTime > 0.5),
  );
}

test('the recipient sees a photo in the viewer', async ({ chat: { sender, recipient } }) => {
  const buffer = await createImage(800, 600, 'lime').jpeg().toBuffer();
  await sendFromGallery(sender, { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });

  await pressButton(recipient, 'Photo');

  await expect(recipient.getByText('1 of 1')).toBeVisible();
  const clip = { x: 10, y: 400, width: 370, height: 40 };
  await expect
    .poll(async () => readCornerColors(await recipient.screenshot({ clip })))
    .toEqual(Array(4).fill('green'));
});

test('a video counts down while it autoplays in the chat', async ({ chat: { sender, recipient } }) => {
  await sendFromGallery(sender, VIDEO_PATH);

  await expect(recipient.getByRole('button', { name: 'Video', exact: true })).toHaveText(/0:0[1-4]/);
});

test('the recipient replays a viewed video offline', async ({ chat: { sender, recipient } }) => {
  await sendFromGallery(sender, VIDEO_PATH);
  await pressButton(recipient, 'Video');
  await waitForAudibleVideo(recipient);
  // A paused player switches to the downloaded file.
  await pressButton(recipient, 'Pause');
  await expect(recipient.locator('video')).toHaveAttribute('src', /^blob:/);
  await pressButton(recipient, 'Back');
  await recipient.context().setOffline(true);

  await pressButton(recipient, 'Video');

  await expect(waitForAudibleVideo(recipient)).resolves.toBeTruthy();
});

test('the recipient plays a voice message', async ({ chat: { sender, recipient } }) => {
  await sendVoiceMessage(sender);

  await pressButton(recipient, 'Play voice message');

  await expect(recipient.getByLabel('Playback position')).toHaveAttribute('aria-valuetext', /^0:0[1-9] of/);
});

test('the recipient opens an identical file under its name', async ({ chat: { sender, recipient } }) => {
  const file = { name: 'Budget 50% #2.bin', buffer: randomBytes(10_000) };
  await attachFile(sender, 'File', { ...file, mimeType: 'application/octet-stream' });

  await pressButton(recipient, /^Download Budget/);
  const [download] = await Promise.all([
    recipient.waitForEvent('download'),
    pressButton(recipient, /^Open Budget/),
  ]);

  expect({ name: download.suggestedFilename(), buffer: readFileSync(await download.path()) }).toEqual(file);
});
