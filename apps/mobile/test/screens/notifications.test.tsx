import { randomBytes } from 'node:crypto';
import { openDirectChat, updateChatSettings } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { receiptEndpoints, userEndpoints } from '@messenger/protocol';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startNotifications } from '../../src/features/notifications/start-notifications';
import {
  expectNoText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, createTitledChat, sendFromDevice } from '../support/chats';
import { createFakeDependencies } from '../support/fake-dependencies';
import { choosePin, enterPin, openMenuItem, simulateBackground } from '../support/privacy';

const server = setUpServer();

function buildPushToken() {
  return { type: 'apns', token: randomBytes(32).toString('hex') };
}

function expectTokens(device, expectedTokens) {
  const query = server.context.database
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .select(['type', 'token'])
    .where('userId', '=', device.account.id);
  return waitUntil(async () => expect(await query.execute()).toEqual(expectedTokens));
}

function expectPresented(notifications, expectedNotifications) {
  return waitUntil(() => expect(notifications.presented).toMatchObject(expectedNotifications));
}

/** Starts the notification code on the running client of device, after its first sync. */
async function startWithoutScreens({ client, sessionManager }) {
  await waitUntil(() => expect(client.hasSyncedChats.value).toBe(true));
  const fakes = createFakeDependencies();
  startNotifications(sessionManager, { ...client, ...fakes });
  return fakes;
}

function launchWithNotifications(device, prepareNotifications) {
  const fakes = createFakeDependencies();
  prepareNotifications(fakes.notifications);
  return launchApp(device, fakes);
}

function launchByTap(device, chatId, topic = 'messages') {
  return launchWithNotifications(device, ({ tappedNotification }) =>
    tappedNotification.next({ topic, chatId }),
  );
}

async function openNotificationSettings() {
  await openMenuItem('Settings');
  await pressButton('Notifications');
}

describe('push tokens', () => {
  it("registers the system's token at launch", async () => {
    const device = await createSignedInDevice(server);
    const systemToken = buildPushToken();

    await launchWithNotifications(device, (notifications) => Object.assign(notifications, { systemToken }));

    await expectTokens(device, [systemToken]);
  });

  it('keeps the last token of a rotation', async () => {
    const device = await createSignedInDevice(server);
    const { notifications } = await startWithoutScreens(device);
    const tokens = [buildPushToken(), buildPushToken()];

    for (const token of tokens) notifications.pushToken.next(token);

    await expectTokens(device, [tokens[1]]);
  });

  it('registers the VoIP token', async () => {
    const device = await createSignedInDevice(server);
    const { systemCallUi } = await startWithoutScreens(device);
    const { token } = buildPushToken();

    systemCallUi.voipToken.next({ type: 'APNS_VOIP', token });

    await expectTokens(device, [{ type: 'apnsVoip', token }]);
  });
});

describe('a tap on a notification', () => {
  it('opens the chat in the running app', async () => {
    const { alice, chatId } = await createConversation(server);
    const { notifications } = await launchApp(alice);
    await findButton('Menu');

    act(() => notifications.tappedNotification.next({ topic: 'messages', chatId }));

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('opens an uncached chat from a cold start', async () => {
    const [alice, bob] = await Promise.all([createSignedInDevice(server), createSignedInDevice(server)]);
    const chatId = await openDirectChat(bob.client, alice.account);
    await alice.killClient();
    await sendFromDevice(bob, chatId, 'Hi Alice');

    await launchByTap(alice, chatId);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('opens the game above its chat for a game turn', async () => {
    const { alice, bob } = await createConversation(server);
    const groupId = await createTitledChat(bob, [alice]);

    await launchByTap(alice, groupId, 'game');
    await expectText('A group admin can start a new game.');
    await pressButton('Back');

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });

  it('opens the chat behind the PIN', async () => {
    const { alice, chatId } = await createConversation(server);
    await launchApp(alice);
    await openMenuItem('Settings');
    fireEvent(await screen.findByLabelText('PIN code'), 'valueChange', true);
    await choosePin();
    await findButton('Edit');

    await launchByTap(alice, chatId);
    await expectText('Enter your PIN');
    expect(screen.queryByLabelText('Message')).toBeNull();

    await enterPin();
    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

describe('presented notifications', () => {
  it('are dismissed for the chat that the user opens', async () => {
    const { alice, bob, chatId } = await createConversation(server);
    const groupId = await createTitledChat(bob, [alice]);
    await sendFromDevice(bob, groupId, 'Hi all');
    const { notifications } = await launchApp(alice);
    notifications.presentNotification(chatId);
    notifications.presentNotification(chatId, 'game');
    notifications.presentNotification(groupId);

    await pressButton('Bob');

    await expectPresented(notifications, [{ chatId: groupId }]);
  });

  it('are dismissed, except for a game turn, when another device reads the chat', async () => {
    const { alice, chatId } = await createConversation(server);
    const { notifications } = await startWithoutScreens(alice);
    notifications.presentNotification(chatId);
    notifications.presentNotification(chatId, 'game');

    await alice.client.api.sendRequest(receiptEndpoints.updateReceipts, {
      body: { receipts: [{ chatId, lastDeliveredSeq: 1, lastReadSeq: 1 }] },
    });

    await expectPresented(notifications, [{ topic: 'game' }]);
  });

  it.each(['isMuted', 'isHidden'])('are dismissed when %s is set for an unread chat', async (setting) => {
    const { alice, chatId } = await createConversation(server);
    const { notifications } = await startWithoutScreens(alice);
    notifications.presentNotification(chatId);

    await updateChatSettings(alice.client, chatId, { [setting]: true });

    await expectPresented(notifications, []);
  });

  it('stay after a late silent push for a chat that is unread again', async () => {
    const { alice, chatId } = await createConversation(server);
    const { notifications } = await startWithoutScreens(alice);
    notifications.presentNotification(chatId);

    await notifications.runChatReadTask({ readChatId: chatId, badgeCount: 0 });

    expect(notifications.presented).toHaveLength(1);
  });

  it('are all dismissed at sign-out', async () => {
    const { alice, chatId } = await createConversation(server);
    const { notifications } = await startWithoutScreens(alice);
    notifications.presentNotification(chatId);

    await alice.sessionManager.signOut();

    await expectPresented(notifications, []);
  });
});

describe('the Notifications screen', () => {
  it('saves a setting on the server', async () => {
    const device = await createSignedInDevice(server);
    await launchApp(device);
    await openNotificationSettings();

    fireEvent(await screen.findByLabelText('Groups'), 'valueChange', false);

    await waitUntil(async () =>
      expect((await device.client.api.sendRequest(userEndpoints.getAccount, {})).user.notifiesGroups).toBe(
        false,
      ),
    );
  });

  it('explains a denied permission until it is granted', async () => {
    const app = await launchApp(await createSignedInDevice(server));
    app.notifications.isPermitted = false;
    await openNotificationSettings();
    await findButton('Open Settings');

    app.notifications.isPermitted = true;
    simulateBackground(app, 0);

    await expectNoText('Allow notifications');
  });
});
