import { updateChatSettings } from '@messenger/client';
import { createSignedInDevice, TEST_PASSWORD } from '@messenger/client/test/support/test-device';
import { act, screen } from '@testing-library/react-native';
import {
  enterText,
  expectNoText,
  expectText,
  findButton,
  launchApp,
  longPressButton,
  pressButton,
  setUpServer,
} from '../support/app';
import { createTitledChat, openConversation, openMessageMenu, waitForChat } from '../support/chats';
import {
  enterPin,
  launchWithHiddenChat,
  openMenuItem,
  openPath,
  simulateBackground,
  TEST_PIN,
} from '../support/privacy';

const server = setUpServer();

async function openHiddenList() {
  const app = await launchWithHiddenChat(server);
  await app.services.appLock.setPin(TEST_PIN);
  await openMenuItem('Hidden chats');
  await enterPin();
  await expectText('Bob');
  return app;
}

async function submitPassword(password) {
  await enterText('Password', password);
  await pressButton('Continue');
}

it('requires the account password on a device without a PIN', async () => {
  await launchWithHiddenChat(server);
  await openMenuItem('Hidden chats');
  await submitPassword('incorrect');
  await expectText('That password is not right.');

  await submitPassword(TEST_PASSWORD);

  await expectText('Bob');
});

it('requires the account password to set the first PIN on a device with hidden chats', async () => {
  await launchWithHiddenChat(server);
  await expectText('No chats yet — start one');
  await openPath('/settings/pin');

  await submitPassword(TEST_PASSWORD);

  await expectText('Choose a PIN');
});

it('renders nothing of a hidden chat that a link opens', async () => {
  const { chatId } = await launchWithHiddenChat(server);

  await openPath(`/chats/${chatId}`);

  await screen.findByLabelText('Password');
  expect(screen.queryByText(/Bob|Hi Alice/, { includeHiddenElements: true })).toBeNull();
});

it('covers the open menu of a hidden chat after the user leaves the app', async () => {
  const app = await openHiddenList();
  await pressButton(/Bob/);
  await screen.findByLabelText('Message');
  await openMessageMenu(/Hi Alice/);
  await findButton('Reply');

  simulateBackground(app, 1000);

  await expectText('Enter your PIN');
  expect(screen.queryByText(/Hi Alice|Reply/)).toBeNull();
});

it('unmounts the hidden chat when its lock screen is closed', async () => {
  const app = await openHiddenList();
  await pressButton(/Bob/);
  await screen.findByLabelText('Message');
  await openMessageMenu(/Hi Alice/);
  simulateBackground(app, 1000);

  await pressButton('Back');

  await expectText('Chats');
  expect(screen.queryByText(/Hi Alice/, { includeHiddenElements: true })).toBeNull();
});

it('asks for the PIN each time the list is opened', async () => {
  await openHiddenList();

  await pressButton('Back');
  await openMenuItem('Hidden chats');

  await expectText('Enter your PIN');
});

it('returns an unhidden chat to the chat list', async () => {
  await openHiddenList();

  await longPressButton(/Bob/);
  await pressButton('Unhide chat');
  await expectText('No hidden chats');
  await pressButton('Back');

  await expectText('Hi Alice');
});

it('keeps the list open after one of its chats is deleted', async () => {
  await openHiddenList();

  await longPressButton(/Bob/);
  await pressButton('Delete chat');
  await expectText('Delete your chat with Bob?');
  await pressButton('Delete chat');

  await expectNoText('Hi Alice');
  await expectText('Hidden chats');
});

it('closes the screens of a chat that is hidden from the profile', async () => {
  const { services, bob } = await openConversation(server);
  await services.appLock.setPin(TEST_PIN);
  await openPath(`/users/${bob.account.id}`);

  await pressButton('Hide chat');

  await expectText('No chats yet — start one');
});

it('shows no sign of the chat on the profile of a hidden chat partner', async () => {
  const { alice, bob, chatId } = await launchWithHiddenChat(server);

  await openPath(`/users/${bob.account.id}`);

  await findButton('Send a message');
  await act(() => waitForChat(alice, chatId));
  expect(screen.queryByText(/hide chat|Search messages/i)).toBeNull();
});

it('offers Join for a link to a hidden channel', async () => {
  const device = await createSignedInDevice(server);
  const chatId = await createTitledChat(device, [], { type: 'channel', username: 'hidden_channel' });
  await updateChatSettings(device.client, chatId, { isHidden: true });
  await launchApp(device);

  await openPath('/join/@hidden_channel');

  await expectText('Hikers');
  await act(() => waitForChat(device, chatId));
  expect(screen.getByRole('button', { name: 'Join' })).toBeOnTheScreen();
});
