import { setContactName } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { Linking } from 'react-native';
import { createPhoneAccount } from '../support/accounts';
import { enterText, expectNoText, expectText, launchApp, pressButton, setUpServer } from '../support/app';
import { createConversation, openConversation } from '../support/chats';
import { createFakeDependencies } from '../support/fake-dependencies';

const server = setUpServer();

async function openSuggestions(entries) {
  const fakes = createFakeDependencies();
  fakes.addressBook.entries = entries;
  await launchApp(await createSignedInDevice(server), fakes);
  await pressButton('Search');
  await pressButton('Find people from your address book');
  return fakes;
}

it('shows a contact under the name that the user saved', async () => {
  await openConversation(server);
  await pressButton('Bob');

  await pressButton('Add to contacts');
  await enterText('Name', 'Bobby');
  await pressButton('Save');

  await expectText('Bobby');
});

it('removes a contact after confirmation', async () => {
  const { alice, bob } = await openConversation(server);
  await setContactName(alice.client, bob.account, 'Bobby');
  await pressButton('Bobby');

  await pressButton('Remove from contacts');
  await expectText('Remove Bobby from your contacts?');
  await pressButton('Remove from contacts');

  await expectText('Add to contacts');
});

it('finds a contact without a network, ignoring accents', async () => {
  const { alice, bob } = await createConversation(server);
  await setContactName(alice.client, (await createSignedInDevice(server)).account, 'José');
  alice.disableNetwork();
  await launchApp(alice);
  await pressButton('Search');
  await expectText(bob.account.displayName);

  await enterText('Search', 'jose');

  await expectNoText(bob.account.displayName);
  await expectText('José');
});

it('starts a chat with a user who is found by username', async () => {
  const carol = await createSignedInDevice(server, 'Carol');
  await launchApp(await createSignedInDevice(server));

  await pressButton('Search');
  await enterText('Search', carol.account.username);
  await pressButton('Carol');

  await expectText('No messages yet');
});

it('saves an address-book suggestion when the user confirms it', async () => {
  await createPhoneAccount(server, '+442079460123', 'Pia');
  await openSuggestions([{ name: 'Aunt Pia', phones: ['+44 20 7946 0123'] }]);

  await pressButton('Add Aunt Pia');
  await pressButton('Back');

  await expectText('People');
  await expectText('Aunt Pia');
});

it('links to Settings when the address-book permission is denied', async () => {
  await openSuggestions(null);
  const { openSettings } = jest.mocked(Linking);
  openSettings.mockClear().mockResolvedValueOnce();

  await pressButton('Open Settings');

  expect(openSettings).toHaveBeenCalledTimes(1);
});

it('reads the address book again after the permission is granted', async () => {
  const { addressBook } = await openSuggestions(null);
  await expectText('Allow access to your contacts');

  addressBook.entries = [];
  await pressButton('Try again');

  await expectText('Nobody new from your address book is here yet');
});
