import { authEndpoints, contactEndpoints, settingsEndpoints, userEndpoints } from '@messenger/protocol';
import { expect, it } from 'vitest';
import { deleteAccount } from '../../src/features/settings/delete-account';
import { settingsJobs } from '../../src/features/settings/jobs';
import {
  createDirectChat,
  createGroup,
  createHttpClient,
  createTestSession,
  createTestUser,
  createTitledChat,
  createUniquePhoneNumber,
  getChat,
  listMessages,
  saveContact,
  setUpServer,
  TEST_PASSWORD,
} from '../support';
import { getProfile } from '../support/account-settings';
import { countQueries } from '../support/query-counts';

const server = setUpServer();

function requestDeletion(user) {
  return user.callEndpoint(settingsEndpoints.deleteAccount, { body: { password: TEST_PASSWORD } });
}

it('leaves a profile without personal data', async () => {
  const user = await createTestUser(server, {
    username: 'leaving',
    phone: createUniquePhoneNumber(),
    phoneVisible: 'everyone',
  });

  await requestDeletion(user);

  expect(await getProfile(await createTestUser(server), user)).toEqual({
    id: user.id,
    displayName: '',
    username: null,
    isDeleted: true,
  });
});

it('rejects the access token of another session', async () => {
  const user = await createTestUser(server);
  const otherSession = await createTestSession(server, user);

  await requestDeletion(user);

  expect((await otherSession.sendRequest(userEndpoints.getAccount)).status).toBe(401);
});

it('closes the open sockets', async () => {
  const user = await createTestUser(server);
  const { socket } = await user.connectSocket();

  await requestDeletion(user);

  await expect.poll(() => socket.connected).toBe(false);
});

it('frees the login for a new account', async () => {
  const user = await createTestUser(server);

  await requestDeletion(user);

  const body = { login: user.email, password: TEST_PASSWORD };
  expect((await createHttpClient(server).sendRequest(authEndpoints.signUp, { body })).status).toBe(200);
});

it('keeps the sent messages', async () => {
  const { chatId, sender, recipient } = await createDirectChat(server);
  await sender.sendMessage({ chatId, text: 'Goodbye' });

  await requestDeletion(sender);

  expect(await listMessages(recipient, chatId)).toMatchObject([{ text: 'Goodbye' }]);
});

it("passes a group's ownership to a member", async () => {
  const { chatId, owner, member } = await createGroup(server);

  await requestDeletion(owner);
  await server.runJobs();

  expect(await getChat(member, chatId)).toMatchObject({ role: 'owner', memberCount: 1 });
});

it('emits userChanged to the members of a group', async () => {
  const { owner, member } = await createGroup(server);
  const connection = await member.connectSocket();

  await requestDeletion(owner);

  expect(await connection.listEvents('userChanged')).toEqual([{ userId: owner.id }]);
});

it('emits userChanged to a user who has saved the account as a contact', async () => {
  const [user, contactOwner] = await Promise.all([createTestUser(server), createTestUser(server)]);
  await saveContact(contactOwner, user);
  const connection = await contactOwner.connectSocket();

  await requestDeletion(user);

  expect(await connection.listEvents('userChanged')).toEqual([{ userId: user.id }]);
});

it("removes the user from other users' contacts", async () => {
  const { sender, recipient } = await createDirectChat(server);
  await saveContact(recipient, sender);

  await requestDeletion(sender);

  expect((await recipient.callEndpoint(contactEndpoints.listContacts)).users).toEqual([]);
});

it("deletes the user's own contacts", async () => {
  const { sender, recipient } = await createDirectChat(server);
  await saveContact(sender, recipient);

  await requestDeletion(sender);

  const query = server.context.database.selectFrom('contacts').selectAll().where('ownerId', '=', sender.id);
  expect(await query.execute()).toEqual([]);
});

it('takes as many statements for 20 groups as for one', async () => {
  async function countDeletionQueries(groupCount) {
    const user = await createTestUser(server);
    await Promise.all(Array.from({ length: groupCount }, () => createTitledChat(user, 'group')));
    return countQueries(server, (context) => deleteAccount(context, user.id));
  }

  expect(await countDeletionQueries(20)).toBe(await countDeletionQueries(1));
});

it('leaves a group once when two nodes run the job concurrently', async () => {
  const { chatId, owner, member } = await createGroup(server);
  await requestDeletion(member);

  await Promise.all([...settingsJobs, ...settingsJobs].map((job) => job.runJob(server.context)));

  expect((await getChat(owner, chatId)).memberCount).toBe(1);
});
