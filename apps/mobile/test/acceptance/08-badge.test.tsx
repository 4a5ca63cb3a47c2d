import { screen } from '@testing-library/react-native';
import { launchApp, longPressButton, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation, createTitledChat, sendFromDevice } from '../support/chats';

const server = setUpServer();

// iOS shows this count. An Android launcher counts notifications instead: native/device-notifications.test.ts
// checks which channels it counts, and the server's notifications/messages.test.ts which pushes use them.
it('leaves a muted group and a channel out of the icon badge', async () => {
  const { alice, bob } = await createConversation(server);
  const groupId = await createTitledChat(bob, [alice]);
  const channelId = await createTitledChat(bob, [alice], { type: 'channel', title: 'News' });
  const { notifications } = await launchApp(alice);
  await longPressButton('Hikers');
  await pressButton('Mute');

  for (const text of ['One', 'Two', 'Three']) await sendFromDevice(bob, groupId, text);
  for (const text of ['Four', 'Five']) await sendFromDevice(bob, channelId, text);

  expect(await screen.findByLabelText('3 unread messages')).toBeOnTheScreen();
  expect(await screen.findByLabelText('2 unread messages')).toBeOnTheScreen();
  // Bob's direct message shows that the badge is being updated.
  await waitUntil(() => expect(notifications.badgeCount).toBe(1));
  await pressButton('Bob');
  await waitUntil(() => expect(notifications.badgeCount).toBe(0));
});
