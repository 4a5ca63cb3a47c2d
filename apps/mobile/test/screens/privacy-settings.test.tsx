import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { getMediaCacheSize, sendMedia, signInWithCode } from '@messenger/client';
import {
  createSecondDevice,
  createSignedInDevice,
  createTestDevice,
  TEST_PASSWORD,
} from '@messenger/client/test/support/test-device';
import { issueCode, readMailedCode } from '@messenger/server/test/support/mailed-codes';
import { fireEvent, screen } from '@testing-library/react-native';
import { WALLPAPERS } from '../../src/features/settings/appearance/appearance';
import { enterText, expectText, launchApp, pressButton, setUpServer, waitUntil } from '../support/app';
import { createConversation } from '../support/chats';
import { createPickedPhoto } from '../support/media-editor';
import { openMenuItem, openPath } from '../support/privacy';

const server = setUpServer();

async function openSetting(label, existingDevice?) {
  const device = existingDevice ?? (await createSignedInDevice(server));
  const app = await launchApp(device);
  await openMenuItem('Settings');
  await pressButton(label);
  return { device, ...app };
}

/** A code sign-in to an unverified address removes the password. */
async function createDeviceWithoutPassword() {
  const { email } = (await createSignedInDevice(server)).account;
  const device = await createTestDevice(server);
  await signInWithCode(device.launchClient(), { email, code: await issueCode(server, email, 'signIn') });
  return device;
}

async function selectOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

it.each([
  ['Phone number', 'phoneVisible'],
  ['Last seen', 'lastSeenVisible'],
])('saves the visibility of %s', async (label, setting) => {
  const { device } = await openSetting(label);

  await selectOption('Nobody');

  await waitUntil(() => expect(device.account[setting]).toBe('nobody'));
});

it('adds a phone number', async () => {
  await openSetting('Edit');
  await pressButton('Phone number');

  await enterText('Password', TEST_PASSWORD);
  await enterText('Phone number', '+1 (202) 555-0177');
  await pressButton('Save');

  await expectText('+1 202 555 0177');
});

it('replaces the e-mail address after the mailed code is entered', async () => {
  await openSetting('Edit');
  await pressButton('E-mail');
  await enterText('Password', TEST_PASSWORD);
  await enterText('E-mail', 'Replacement@example.com');
  await pressButton('Continue');
  await screen.findByLabelText('Code');

  await enterText('Code', readMailedCode(server, 'replacement@example.com'));
  await pressButton('Confirm');

  await expectText('replacement@example.com');
});

it('signs out another device', async () => {
  const device = await createSignedInDevice(server);
  const otherDevice = await createSecondDevice(server, device);
  await openSetting('Devices', device);

  fireEvent.press((await screen.findAllByText('Test phone'))[1]);
  await pressButton('Sign out device');

  await waitUntil(() => expect(otherDevice.sessionManager.client.value === null).toBe(true));
});

it('draws a chat on the chosen dark wallpaper after a restart', async () => {
  const { alice } = await createConversation(server);
  await openSetting('Theme and wallpaper', alice);
  await selectOption('Dark');
  await selectOption('Forest');
  await selectOption('Mint');

  await launchApp(alice);
  await pressButton(/Bob/);

  await screen.findByLabelText('Message');
  expect(screen.UNSAFE_queryAllByProps({ colors: WALLPAPERS.forest }).length).toBeGreaterThan(0);
});

it('clears the media cache', async () => {
  const { alice, chatId } = await createConversation(server);
  await sendMedia(alice.client, chatId, [await createPickedPhoto(alice)], {});
  await waitUntil(async () => expect(await getMediaCacheSize(alice.client)).toBeGreaterThan(0));
  await openSetting('Storage', alice);

  await pressButton('Clear cache');

  await expectText('0 B');
});

it('passes the export to the share sheet after the password is entered', async () => {
  const { alice } = await createConversation(server);
  const { mediaExporter } = await openSetting('Export my data', alice);

  await pressButton('Export');
  await enterText('Password', TEST_PASSWORD);
  await pressButton('Continue');

  await waitUntil(() => expect(mediaExporter.sharedFiles).toHaveLength(1));
  const { messages } = JSON.parse(readFileSync(fileURLToPath(mediaExporter.sharedFiles[0].uri), 'utf8'));
  expect(messages).toMatchObject([{ text: 'Hi Alice' }]);
});

it('shows a deleted account to its chat partner as "Deleted account"', async () => {
  const { alice, bob } = await createConversation(server);
  await openSetting('Delete account', bob);

  await enterText('Password', TEST_PASSWORD);
  await pressButton('Delete my account');
  await expectText('Welcome back');

  await launchApp(alice);
  await expectText('Deleted account');
});

it('offers deletion to an account without a password after it sets one with a mailed code', async () => {
  const { device } = await openSetting('Delete account', await createDeviceWithoutPassword());
  await pressButton('Send code');
  await screen.findByLabelText('Code');

  await enterText('Code', readMailedCode(server, device.account.email));
  await enterText('New password', TEST_PASSWORD);
  await pressButton('Save');

  await expectText('Delete my account');
});

it('leads from the lock of Hidden chats to the first password of an account without one', async () => {
  await launchApp(await createDeviceWithoutPassword());
  await openPath('/hidden-chats');

  await pressButton('Set a password');

  await expectText('Send code');
});

it('shows the license of the sticker art', async () => {
  await openSetting('Licenses');

  await pressButton(/Fluent Emoji/);

  await expectText(/Copyright \(c\) Microsoft/);
});
