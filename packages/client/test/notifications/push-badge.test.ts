import { notificationEndpoints } from '@messenger/protocol';
import { buildPushToken, flushPushes } from '@messenger/server/test/support/test-pushes';
import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import { createChat, observeBadgeCount, queryOutboxItems, updateChatSettings } from '../../src';
import { expectChat } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, sendTexts } from '../support/test-chats';

const server = await setUpServer();

const OTHER_CHATS = [
  ['group', { isPinned: true }],
  ['group', { isMuted: true }],
  ['group', { isHidden: true }],
  ['channel', { isMuted: false }],
] as const;

function listForegroundConnections(userId) {
  return server.context.database
    .selectFrom('connections')
    .select('id')
    .where('userId', '=', userId)
    .where('leftAt', 'is', null)
    .execute();
}

it('pushes the badge count that the client computes', async () => {
  const { sender, recipient, chatId: directChatId } = await createDirectChat(server);
  for (const [type, settings] of OTHER_CHATS) {
    const chatId = await createChat(sender.client, {
      type,
      title: 'Title',
      memberIds: [recipient.account.id],
    });
    await sendTexts(sender, chatId, ['one', 'two']);
    await expectChat(recipient, chatId, { unreadCount: 2 });
    await updateChatSettings(recipient.client, chatId, settings);
  }
  await expect.poll(() => queryOutboxItems(recipient.client.database)).toEqual([]);
  recipient.client.isForeground.next(false);
  await expect.poll(() => listForegroundConnections(recipient.account.id)).toEqual([]);
  const body = buildPushToken();
  await recipient.client.api.sendRequest(notificationEndpoints.registerPushToken, { body });

  await sendTexts(sender, directChatId, ['three']);
  await expectChat(recipient, directChatId, { unreadCount: 1 });

  const push = (await flushPushes(server, body.token)).find(({ data }) => data.chatId === directChatId);
  expect([push.badgeCount, await firstValueFrom(observeBadgeCount(recipient.client))]).toEqual([3, 3]);
});
