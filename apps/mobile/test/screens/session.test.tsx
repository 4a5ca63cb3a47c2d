import { changePassword, sendText } from '@messenger/client';
import {
  createSecondDevice,
  createSignedInDevice,
  TEST_PASSWORD,
} from '@messenger/client/test/support/test-device';
import { readMailedCode } from '@messenger/server/test/support/mailed-codes';
import {
  enterText,
  expectNoText,
  expectText,
  launchApp,
  pressButton,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, openConversation } from '../support/chats';

const server = setUpServer();

async function openSettings(device) {
  const app = await launchApp(device);
  await pressButton('Menu');
  await pressButton('Settings');
  return app;
}

async function submitPasswordChange(currentPassword) {
  await pressButton('Change password');
  await enterText('Current password', currentPassword);
  await enterText('New password', 'a new password');
  await pressButton('Save');
}

it('verifies the e-mail address with a mailed code', async () => {
  const device = await createSignedInDevice(server);
  await openSettings(device);

  await pressButton('Confirm your e-mail');
  await expectText(/We sent a 6-digit code/);
  await enterText('Code', readMailedCode(server, device.account.email));
  await pressButton('Confirm');

  await waitUntil(() => expect(device.account.isEmailVerified).toBe(true));
});

it('changes the password', async () => {
  const { toasts } = await openSettings(await createSignedInDevice(server));

  await submitPasswordChange(TEST_PASSWORD);

  await waitUntil(() => expect(toasts).toEqual(['Password saved']));
});

it('refuses a password change with a wrong current password', async () => {
  await openSettings(await createSignedInDevice(server));

  await submitPasswordChange('not the password');

  await expectText('That password is not right.');
});

it('counts the unsent items before it signs out', async () => {
  const { alice, chatId } = await createConversation(server);
  alice.disableNetwork();
  await sendText(alice.client, chatId, 'Unsent');
  await openSettings(alice);

  await pressButton('Sign out');
  await expectText('1 message or change has not been sent yet. It will be lost.');
  await pressButton('Sign out');

  await expectText('Welcome back');
});

it('opens a cached chat after a start without a network', async () => {
  const { alice } = await createConversation(server);
  alice.disableNetwork();

  await launchApp(alice);
  await pressButton('Bob');

  await expectText('Today');
  await expectText('Hi Alice');
});

it('shows a banner only while there is no network', async () => {
  const device = await createSignedInDevice(server);
  await launchApp(device);

  device.disableNetwork();
  await expectText('Waiting for network');

  device.enableNetwork();
  await expectNoText('Waiting for network');
});

it('returns to sign-in when the session is revoked', async () => {
  const { alice, toasts } = await openConversation(server);
  const otherDevice = await createSecondDevice(server, alice);

  await changePassword(otherDevice.client, { currentPassword: TEST_PASSWORD, newPassword: 'a new password' });

  await expectText('Welcome back');
  expect(toasts).toEqual(['You were signed out']);
});
