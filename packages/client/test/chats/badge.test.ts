import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import { createChat, markChatRead, observeBadgeCount, updateChatSettings } from '../../src';
import { expectChat } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, sendTexts } from '../support/test-chats';
import type { TestDevice } from '../support/test-device';

const server = await setUpServer();

function getBadgeCount(device: TestDevice) {
  return firstValueFrom(observeBadgeCount(device.client));
}

async function receiveTwoMessages(type: 'direct' | 'group' | 'channel') {
  const { sender, recipient, chatId: directChatId } = await createDirectChat(server);
  const memberIds = [recipient.account.id];
  const chatId =
    type === 'direct' ? directChatId : await createChat(sender.client, { type, title: 'Title', memberIds });
  await sendTexts(sender, chatId, ['one', 'two']);
  await expectChat(recipient, chatId, { unreadCount: 2 });
  return { recipient, chatId };
}

it.each([
  [2, 'direct'],
  [2, 'group'],
  [0, 'channel'],
] as const)('is %i after two messages in a chat of type %s', async (expectedCount, type) => {
  const { recipient } = await receiveTwoMessages(type);

  expect(await getBadgeCount(recipient)).toBe(expectedCount);
});

it.each(['isMuted', 'isHidden'])('leaves out a chat at once when %s is set offline', async (name) => {
  const { recipient, chatId } = await receiveTwoMessages('group');
  recipient.disableNetwork();

  await updateChatSettings(recipient.client, chatId, { [name]: true });

  expect(await getBadgeCount(recipient)).toBe(0);
});

it('leaves out a chat at once when it is marked as read offline', async () => {
  const { recipient, chatId } = await receiveTwoMessages('direct');
  recipient.disableNetwork();

  await markChatRead(recipient.client, chatId);

  expect(await getBadgeCount(recipient)).toBe(0);
});
