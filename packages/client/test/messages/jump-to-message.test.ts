import { HISTORY_PAGE_SIZE } from '@messenger/protocol';
import { expect, it } from 'vitest';
import { createWindow, searchMessages, sendText, setPinnedMessage } from '../../src';
import {
  findCachedMessage,
  getChat,
  listTexts,
  loadTimeline,
  waitForFirstSync,
} from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, expectEmptyOutbox, insertMessages, sendTexts } from '../support/test-chats';
import { createSecondDevice } from '../support/test-device';

const server = await setUpServer();

/** The message "original" is pinned, quoted by the last message, and not in the device's cache. */
async function signInWithUncachedMessage() {
  const { sender, recipient, chatId } = await createDirectChat(server);
  await sendTexts(sender, chatId, ['original']);
  const original = await findCachedMessage(sender, chatId, 'original');
  await insertMessages(server, sender, chatId, 2 * HISTORY_PAGE_SIZE);
  await setPinnedMessage(sender.client, chatId, original.id);
  await sendText(sender.client, chatId, 'reply', { replyTo: original });
  await expectEmptyOutbox(sender);
  const device = await createSecondDevice(server, recipient);
  await waitForFirstSync(device);
  expect(await listTexts(device, chatId)).not.toContain('original');
  const chat = await getChat(device, chatId);

  async function loadText(seq: number) {
    const { messages } = await loadTimeline(device, chatId, createWindow(seq, chat.lastSeq));
    return messages.find((message) => message.seq === seq)?.text;
  }
  return { device, chat, loadText };
}

it('loads the original of a quote', async () => {
  const { chat, loadText } = await signInWithUncachedMessage();

  expect(await loadText(chat.previewMessage.replyTo.seq)).toBe('original');
});

it('loads the pinned message', async () => {
  const { chat, loadText } = await signInWithUncachedMessage();

  expect(await loadText(chat.pinnedMessageView.seq)).toBe('original');
});

it('loads a search result', async () => {
  const { device, loadText } = await signInWithUncachedMessage();

  const { results } = await searchMessages(device.client, { query: 'orig' });

  expect(await loadText(results[0].message.seq)).toBe('original');
});
