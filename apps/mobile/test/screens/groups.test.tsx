import { randomUUID } from 'node:crypto';
import { deleteChat, sendText } from '@messenger/client';
import { createSignedInDevice } from '@messenger/client/test/support/test-device';
import { screen } from '@testing-library/react-native';
import { LOCAL_SEARCH_PAGE_SIZE } from '../../src/features/contacts/use-search';
import {
  enterText,
  expectNoText,
  expectText,
  findButton,
  launchApp,
  pressButton,
  pressCheckbox,
  setUpServer,
  waitUntil,
} from '../support/app';
import { createConversation, createTitledChat } from '../support/chats';
import { createPickedPhoto } from '../support/media-editor';
import { openPath } from '../support/privacy';

const server = setUpServer();

/** Launches the app as Alice, the owner of a group with Bob, and opens the group's details. */
async function openGroupInfo() {
  const { alice, bob } = await createConversation(server);
  const chatId = await createTitledChat(alice, [bob]);
  await launchApp(alice);
  await pressButton('Hikers');
  await pressButton(/2 members/);
  await expectText('owner');
  return { bob, chatId };
}

/** Inserts a user as a contact of owner, and returns that user's id. The next launch syncs the contact. */
async function insertContact(owner, name) {
  const { database, clock } = server.context;
  const { id: userId } = await database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.com`, createdAt: clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database.insertInto('contacts').values({ ownerId: owner.account.id, userId, name }).execute();
  return userId;
}

it('creates a group with the selected members', async () => {
  await launchApp((await createConversation(server)).alice);

  await pressButton('Menu');
  await pressButton('New group');
  await pressCheckbox('Bob');
  await pressButton('Next');
  await enterText('Name', 'Hikers');
  await pressButton('Create');

  await expectText('2 members, 2 online');
  await expectText('Alice created “Hikers”');
});

it('creates a channel with a photo', async () => {
  const device = await createSignedInDevice(server);
  const { mediaPicker } = await launchApp(device);
  mediaPicker.selection = [await createPickedPhoto(device)];

  await pressButton('Menu');
  await pressButton('New channel');
  await enterText('Name', 'News');
  await pressButton('Add a photo');
  await pressButton('Choose a photo');
  await pressButton('Create');

  await expectText('1 subscriber');
  await waitUntil(async () =>
    expect(await device.client.database.chats.queryValues()).toMatchObject([
      { avatarKey: expect.any(String) },
    ]),
  );
});

it('asks before it discards a typed channel name', async () => {
  await launchApp(await createSignedInDevice(server));
  await pressButton('Menu');
  await pressButton('New channel');
  await enterText('Name', 'News');

  await pressButton('Back');
  await pressButton('Discard changes');

  await expectText('Chats');
});

it('says why the member search finds nobody without a network', async () => {
  const device = await createSignedInDevice(server);
  device.disableNetwork();
  await launchApp(device);
  await pressButton('Menu');
  await pressButton('New group');

  await enterText('Search', 'carol');

  await expectText('Can’t reach the server. Check your connection.');
});

it('adds a member who is found by username', async () => {
  const carol = await createSignedInDevice(server, 'Carol');
  await openGroupInfo();

  await pressButton('Add members');
  await enterText('Search', carol.account.username);
  await pressCheckbox('Carol');
  await pressButton('Add');

  expect(await findButton('Carol')).toBeOnTheScreen();
});

it('offers a contact who is sorted after a full page of members', async () => {
  const device = await createSignedInDevice(server);
  const memberIds = await Promise.all(
    Array.from({ length: LOCAL_SEARCH_PAGE_SIZE }, () => insertContact(device, 'Member')),
  );
  await insertContact(device, 'Zoe');
  const chatId = await createTitledChat(device, [], { memberIds });
  await launchApp(device);

  await openPath(`/chats/${chatId}/add-members`);

  await expectText('Zoe');
});

it('promotes a member', async () => {
  await openGroupInfo();

  await pressButton('Bob');
  await pressButton('Make admin');

  expect(await findButton('admin')).toHaveTextContent(/Bob/);
});

it('removes a member after confirmation', async () => {
  await openGroupInfo();

  await pressButton('Bob');
  await pressButton('Remove');
  await expectText('Remove Bob?');
  await pressButton('Remove');

  await expectNoText('Bob');
});

it('takes a group off the chat list when the user leaves it', async () => {
  await openGroupInfo();

  await pressButton('Leave');
  await expectText('Leave Hikers?');
  await pressButton('Leave');

  await expectText('Chats');
  await expectNoText('Hikers');
});

it('tells the user that an unsent message was deleted with its group', async () => {
  const { alice, bob } = await createConversation(server);
  const chatId = await createTitledChat(bob, [alice]);
  alice.disableNetwork();
  await sendText(alice.client, chatId, 'Unsent');
  await launchApp(alice);
  await deleteChat(bob.client, chatId);

  alice.enableNetwork();

  await expectText('You are no longer in Hikers.');
});

it('gives a subscriber a mute button instead of the composer', async () => {
  const { alice, bob } = await createConversation(server);
  await createTitledChat(bob, [alice], { type: 'channel', title: 'News' });
  await launchApp(alice);

  await pressButton('News');
  await pressButton('Mute');

  expect(await findButton('Unmute')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
