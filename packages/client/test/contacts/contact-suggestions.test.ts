import { expect, it } from 'vitest';
import { findContactSuggestions, setContactName, signUp, updateAccount } from '../../src';
import { setUpServer } from '../support/set-up-server';
import { expectEmptyOutbox } from '../support/test-chats';
import { createSignedInDevice, createTestDevice, TEST_PASSWORD } from '../support/test-device';

const server = await setUpServer();

async function createDeviceAndPhoneUser(login: string) {
  const [device, peer] = await Promise.all([createSignedInDevice(server), createTestDevice(server)]);
  await signUp(peer.launchClient(), { login, password: TEST_PASSWORD });
  await updateAccount(peer.client, { displayName: 'Phone User' });
  return { device, user: peer.account };
}

it('matches a national number, with the name from the address book', async () => {
  const { device, user } = await createDeviceAndPhoneUser('+447400000001');
  const entries = [
    { name: 'Unregistered', phones: ['07400 999999', '*100#'] },
    { name: 'Maya', phones: ['07400 000001'] },
  ];

  const suggestions = await findContactSuggestions(device.client, entries, 'GB');

  expect(suggestions).toMatchObject([{ name: 'Maya', user: { id: user.id } }]);
});

it('saves no contact', async () => {
  const { device, user } = await createDeviceAndPhoneUser('+447400000002');

  await findContactSuggestions(device.client, [{ name: 'Maya', phones: ['+447400000002'] }]);

  expect((await device.client.database.users.findById(user.id))?.contactName).toBeUndefined();
});

it('leaves out an existing contact', async () => {
  const { device, user } = await createDeviceAndPhoneUser('+447400000003');
  await setContactName(device.client, user, 'Maya');
  await expectEmptyOutbox(device);

  const suggestions = await findContactSuggestions(device.client, [
    { name: 'Maya', phones: ['+447400000003'] },
  ]);

  expect(suggestions).toEqual([]);
});

it('sorts the suggestions by name', async () => {
  const { device } = await createDeviceAndPhoneUser('+447400000004');
  await createDeviceAndPhoneUser('+447400000005');

  const suggestions = await findContactSuggestions(device.client, [
    { name: 'Zoe', phones: ['+447400000004'] },
    { name: 'émile', phones: ['+447400000005'] },
  ]);

  expect(suggestions.map(({ name }) => name)).toEqual(['émile', 'Zoe']);
});
