import { signUp, updateAccount } from '@messenger/client';
import { createTestDevice, TEST_PASSWORD } from '@messenger/client/test/support/test-device';
import { enterText, pressButton } from './app';

export async function submitSignIn(login, password = TEST_PASSWORD) {
  await enterText('Phone number or e-mail', login);
  await enterText('Password', password);
  await pressButton('Sign in');
}

export async function createPhoneAccount(server, phone, displayName) {
  const device = await createTestDevice(server);
  await signUp(device.launchClient(), { login: phone, password: TEST_PASSWORD });
  await updateAccount(device.client, { displayName });
  return device;
}
