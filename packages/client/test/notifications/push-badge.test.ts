import { MAX_BADGE_COUNT, notificationEndpoints } from '@messenger/protocol';
import { buildPushToken, flushPushes } from '@messenger/server/test/support/test-pushes';
import { firstValueFrom } from 'rxjs';
import { expect, it } from 'vitest';
import { createChat, observeBadgeCount, queryOutboxItems, updateChatSettings } from '../../src';
import { expectChat } from '../support/device-state';
import { runPeriodicSync } from '../support/faults';
import { setUpServer } from '../support/set-up-server';
import { createDirectChat, createGroup, insertMessages, sendTexts } from '../support/test-chats';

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

/** Sends one direct message to the recipient's app in the background, and returns both of the resulting badge counts. */
async function pushDirectMessage({ sender, recipient, chatId }) {
  recipient.client.isForeground.next(false);
  await expect.poll(() => listForegroundConnections(recipient.account.id)).toEqual([]);
  const body = buildPushToken();
  await recipient.client.api.sendRequest(notificationEndpoints.registerPushToken, { body });

  await sendTexts(sender, chatId, ['Hello']);
  await expectChat(recipient, chatId, { unreadCount: 1 });

  const push = (await flushPushes(server, body.token)).find(({ data }) => data.chatId === chatId);
  return {
    pushCount: push.badgeCount,
    clientCount: await firstValueFrom(observeBadgeCount(recipient.client)),
  };
}

it('counts the same chats in a push as on the client', async () => {
  const directChat = await createDirectChat(server);
  const { sender, recipient } = directChat;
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

  expect(await pushDirectMessage(directChat)).toEqual({ pushCount: 3, clientCount: 3 });
});

it('caps the sum of all chats at MAX_BADGE_COUNT', async () => {
  const directChat = await createDirectChat(server);
  const { sender, recipient } = directChat;
  const groupId = await createGroup(sender, [recipient]);
  await insertMessages(server, sender, groupId, MAX_BADGE_COUNT);
  await runPeriodicSync(recipient);
  await expectChat(recipient, groupId, { unreadCount: MAX_BADGE_COUNT });

  expect(await pushDirectMessage(directChat)).toEqual({
    pushCount: MAX_BADGE_COUNT,
    clientCount: MAX_BADGE_COUNT,
  });
});
