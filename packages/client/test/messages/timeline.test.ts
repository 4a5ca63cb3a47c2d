import { HISTORY_PAGE_SIZE } from '@messenger/protocol';
import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import { createWindow, extendWindowBackward, observeTimeline } from '../../src';
import { loadTimeline, waitForFirstSync } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, insertMessages } from '../support/test-chats';
import { createSecondDevice } from '../support/test-device';

const server = await setUpServer();
const MESSAGE_COUNT = 4 * HISTORY_PAGE_SIZE;
const NEWEST_WINDOW = createWindow(MESSAGE_COUNT, MESSAGE_COUNT);

async function signInWithHistory() {
  const { sender, recipient, chatId } = await createDirectChat(server);
  const texts = await insertMessages(server, sender, chatId, MESSAGE_COUNT);
  const device = await createSecondDevice(server, recipient);
  await waitForFirstSync(device);
  return { device, chatId, texts };
}

it('loads the whole history on a new device', async () => {
  const { device, chatId, texts } = await signInWithHistory();

  const timeline = await loadTimeline(device, chatId, { ...NEWEST_WINDOW, fromSeq: 1 });

  expect(timeline).toMatchObject({ messages: texts.map((text) => ({ text })), hasOlder: false });
});

it('loads one page on each side of an anchor in the middle of the history', async () => {
  const { device, chatId, texts } = await signInWithHistory();

  const timeline = await loadTimeline(device, chatId, createWindow(60, MESSAGE_COUNT));

  expect(timeline).toMatchObject({
    messages: texts.slice(10, 110).map((text) => ({ text })),
    hasOlder: true,
    hasNewer: true,
  });
});

it('fetches an older page that was requested offline when the network returns', async () => {
  const { device, chatId } = await signInWithHistory();
  const window = extendWindowBackward(NEWEST_WINDOW);
  device.disableNetwork();
  const completeTimeline = loadTimeline(device, chatId, window);
  const cachedTimeline = await firstValueFrom(observeTimeline(device.client, chatId, window));

  device.enableNetwork();

  expect(cachedTimeline.messages).toHaveLength(HISTORY_PAGE_SIZE);
  expect((await completeTimeline).messages).toHaveLength(2 * HISTORY_PAGE_SIZE);
});
