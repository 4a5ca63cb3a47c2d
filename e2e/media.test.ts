import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createImage, readCornerColors } from '@messenger/server/test/support/test-media';
import { expect, type Page } from '@playwright/test';
import { pressButton, startChat, test as baseTest } from './support/fixtures';

// H.264, 5 seconds.
const VIDEO_PATH = fileURLToPath(new URL('../apps/server/dev/seed/recordings/video.mp4', import.meta.url));

const test = baseTest.extend<{ chat: { sender: Page; recipient: Page } }>({
  chat: async ({ createUser }, provide) => {
    const [alice, bob] = await Promise.all([createUser('Alice'), createUser('Bob')]);
    await startChat(alice, bob, 'Hello Bob');
    await pressButton(bob.page, /Hello Bob/);
    await provide({ sender: alice.page, recipient: bob.page });
  },
});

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
