import { authEndpoints, contactEndpoints, settingsEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { EXPORT_PAGE_SIZE } from '../../src/features/settings/export-data';
import {
  createDirectChat,
  createGroup,
  createHttpClient,
  createTestSession,
  createTestUser,
  createUniquePhoneNumber,
  deleteMessage,
  getChat,
  listMessages,
  saveContact,
  sendMessages,
  setUpServer,
  TEST_PASSWORD,
} from '../support';
import { blockUser, getProfile, getSessionId } from '../support/account-settings';

const server = setUpServer();

describe('devices', () => {
  it('lists the current session first', async () => {
    const user = await createTestUser(server);
    const otherSession = await createTestSession(server, user);

    const { devices } = await user.callEndpoint(settingsEndpoints.listDevices);

    expect(devices).toMatchObject([
      { sessionId: getSessionId(user), isCurrent: true },
      { sessionId: getSessionId(otherSession), isCurrent: false },
    ]);
  });

  it('ends all access of a revoked session', async () => {
    const user = await createTestUser(server);
    const otherSession = await createTestSession(server, user);
    const { socket } = await otherSession.connectSocket();

    await user.callEndpoint(settingsEndpoints.revokeSession, {
      params: { sessionId: getSessionId(otherSession) },
    });

    expect((await otherSession.sendRequest(userEndpoints.getAccount)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('the export', () => {
  it('contains every kind of own data', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    await sender.sendMessage({ chatId, text: 'A "quoted"\nline' });
    await saveContact(recipient, sender);
    await blockUser(recipient, sender);

    expect(await recipient.callEndpoint(settingsEndpoints.exportData)).toMatchObject({
      account: { email: recipient.email },
      devices: [{ isCurrent: true }],
      contacts: [{ id: sender.id }],
      blockedUsers: [{ id: sender.id }],
      chats: [{ id: chatId }],
      messages: [{ chatId, text: 'A "quoted"\nline' }],
    });
  });

  it('contains each message of a history that is longer than one page', async () => {
    const { chatId, sender } = await createDirectChat(server);
    await sendMessages(sender, chatId, EXPORT_PAGE_SIZE + 1);

    const { messages } = await sender.callEndpoint(settingsEndpoints.exportData);

    expect(messages.map((message) => message.seq)).toEqual(
      Array.from({ length: EXPORT_PAGE_SIZE + 1 }, (_, index) => index + 1),
    );
  });

  it('omits a message that the user has deleted', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    await deleteMessage(recipient, await sender.sendMessage({ chatId }), 'self');

    expect((await recipient.callEndpoint(settingsEndpoints.exportData)).messages).toEqual([]);
  });
});

describe('account deletion', () => {
  function deleteAccount(user) {
    return user.callEndpoint(settingsEndpoints.deleteAccount, { body: { password: TEST_PASSWORD } });
  }

  it('leaves a profile without personal data', async () => {
    const user = await createTestUser(server, {
      username: 'leaving',
      phone: createUniquePhoneNumber(),
      phoneVisible: 'everyone',
    });

    await deleteAccount(user);

    expect(await getProfile(await createTestUser(server), user)).toEqual({
      id: user.id,
      displayName: '',
      username: null,
      isDeleted: true,
    });
  });

  it('ends every session', async () => {
    const user = await createTestUser(server);
    const otherSession = await createTestSession(server, user);
    const { socket } = await otherSession.connectSocket();

    await deleteAccount(user);

    expect((await otherSession.sendRequest(userEndpoints.getAccount)).status).toBe(401);
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('frees the login for a new account', async () => {
    const user = await createTestUser(server);

    await deleteAccount(user);

    const body = { login: user.email, password: TEST_PASSWORD };
    expect((await createHttpClient(server).sendRequest(authEndpoints.signUp, { body })).status).toBe(200);
  });

  it('keeps the sent messages', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    await sender.sendMessage({ chatId, text: 'Goodbye' });

    await deleteAccount(sender);

    expect(await listMessages(recipient, chatId)).toMatchObject([{ text: 'Goodbye' }]);
  });

  it("passes a group's ownership to a member", async () => {
    const { chatId, owner, member } = await createGroup(server);

    await deleteAccount(owner);

    expect(await getChat(member, chatId)).toMatchObject({ role: 'owner', memberCount: 1 });
  });

  it('tells the members of a former group to fetch the profile again', async () => {
    const { owner, member } = await createGroup(server);
    const connection = await member.connectSocket();

    await deleteAccount(owner);

    expect(await connection.listEvents('userChanged')).toEqual([{ userId: owner.id }]);
  });

  it("removes the user from other users' contacts", async () => {
    const { sender, recipient } = await createDirectChat(server);
    await saveContact(recipient, sender);

    await deleteAccount(sender);

    expect((await recipient.callEndpoint(contactEndpoints.listContacts)).users).toEqual([]);
  });

  it("deletes the user's own contacts", async () => {
    const { sender, recipient } = await createDirectChat(server);
    await saveContact(sender, recipient);

    await deleteAccount(sender);

    const query = server.context.database.selectFrom('contacts').selectAll().where('ownerId', '=', sender.id);
    expect(await query.execute()).toEqual([]);
  });
});
