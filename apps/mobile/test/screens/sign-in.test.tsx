import { signIn } from '@messenger/client';
import { createSignedInDevice, createTestDevice } from '@messenger/client/test/support/test-device';
import { readMailedCode } from '@messenger/server/test/support/mailed-codes';
import { screen } from '@testing-library/react-native';
import { createPhoneAccount, submitSignIn } from '../support/accounts';
import { enterText, expectText, launchApp, pressButton, setUpServer } from '../support/app';

const server = setUpServer();

/** Launches the app on a new device, and returns the e-mail address of an existing account. */
async function launchSignedOut() {
  const { account } = await createSignedInDevice(server);
  const device = await createTestDevice(server);
  await launchApp(device);
  return { device, email: account.email };
}

async function enterMailedCode(email, buttonName) {
  await pressButton('Forgot password?');
  await enterText('E-mail', email);
  await pressButton(buttonName);
  await expectText('Check your inbox');
  await enterText('Code', readMailedCode(server, email));
}

it('explains a login that is neither an e-mail address nor a phone number', async () => {
  await launchApp(await createTestDevice(server));

  await submitSignIn('alice');

  await expectText('Enter an e-mail address, or a phone number with its country code.');
});

it('keeps the login after a wrong password', async () => {
  const { email } = await launchSignedOut();

  await submitSignIn(email, 'not the password');

  await expectText('That login or password is not right.');
  expect(screen.getByLabelText('Phone number or e-mail')).toHaveDisplayValue(email);
});

it('signs in on the second attempt after a network error', async () => {
  const { device, email } = await launchSignedOut();
  device.disableNetwork();
  await submitSignIn(email);
  await expectText('Can’t reach the server. Check your connection.');

  device.enableNetwork();
  await pressButton('Sign in');

  await expectText('Chats');
});

it('signs in with a phone number in another notation', async () => {
  await createPhoneAccount(server, '+442079460123', 'Pia');
  await launchApp(await createTestDevice(server));

  await submitSignIn('0044 (20) 7946-0123');

  await expectText('Chats');
});

it('prefills the code request with the typed e-mail address', async () => {
  await launchApp(await createTestDevice(server));
  await enterText('Phone number or e-mail', 'ada+chat@example.com');

  await pressButton('Forgot password?');

  expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('ada+chat@example.com');
});

it('signs in with a mailed code', async () => {
  const { email } = await launchSignedOut();

  await enterMailedCode(email, 'Sign in with a code');
  await pressButton('Sign in');

  await expectText('Chats');
});

it('resets the password with a mailed code', async () => {
  const { email } = await launchSignedOut();
  const otherDevice = await createTestDevice(server);

  await enterMailedCode(email, 'Reset password');
  await enterText('New password', 'a new password');
  await pressButton('Reset password');

  await expectText('Chats');
  await signIn(otherDevice.launchClient(), { login: email, password: 'a new password' });
  expect(otherDevice.account.email).toBe(email);
});
