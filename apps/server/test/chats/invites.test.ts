import { memberEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  acquireChatLock,
  acquireRowLock,
  createChannel,
  createGroup,
  createHttpClient,
  createTestUser,
  createTitledChat,
  getInviteCode,
  joinChat,
  removeMember,
  setUpServer,
  waitForBlockedQueries,
} from '../support';

const server = setUpServer();

async function createInvite(createChat = createGroup) {
  const { chatId, owner } = await createChat(server, 0);
  return {
    chatId,
    owner,
    inviteCode: await getInviteCode(owner, chatId),
    user: await createTestUser(server),
  };
}

describe('an invite code', () => {
  it('returns a preview without messages', async () => {
    const { chatId, inviteCode, user } = await createInvite();

    const { chat } = await user.callEndpoint(memberEndpoints.previewInvite, { params: { inviteCode } });

    expect(chat).toEqual({
      id: chatId,
      type: 'group',
      avatarKey: null,
      title: 'Test group',
      description: '',
      username: null,
      memberCount: 1,
    });
  });

  it('returns invite_not_found after it is replaced', async () => {
    const { chatId, owner, inviteCode, user } = await createInvite();

    await owner.callEndpoint(memberEndpoints.replaceInviteCode, { params: { chatId } });

    await expect(joinChat(user, inviteCode)).rejects.toThrow('invite_not_found');
  });

  it('redirects from its link to the app', async () => {
    const { body } = await createHttpClient(server).sendRawRequest('GET', '/join/abcdef');

    expect(body.location).toBe('messagingstories://join/abcdef');
  });
});

describe('a join', () => {
  it('changes nothing when it is repeated', async () => {
    const { inviteCode, user } = await createInvite();
    const chat = await joinChat(user, inviteCode);

    expect(await joinChat(user, inviteCode)).toEqual(chat);
  });

  it('starts with no unread messages', async () => {
    const { chatId, owner, inviteCode, user } = await createInvite();
    await owner.sendMessage({ chatId });

    expect((await joinChat(user, inviteCode)).unreadCount).toBe(0);
  });

  it("subscribes the user's open socket", async () => {
    const { chatId, owner, inviteCode, user } = await createInvite(createChannel);
    const connection = await user.connectSocket();

    await joinChat(user, inviteCode);
    const message = await owner.sendMessage({ chatId });

    expect(await connection.listEvents('messageAdded')).toMatchObject([{ message: { id: message.id } }]);
  });

  it("completes while the channel's row is locked", async () => {
    const { chatId, inviteCode, user } = await createInvite(createChannel);
    await acquireChatLock(server, chatId);

    expect(await joinChat(user, inviteCode)).toMatchObject({ role: 'subscriber', memberCount: 2 });
  });

  it("does not deadlock with the departure of a channel's last member", async () => {
    const { chatId, owner, inviteCode, user } = await createInvite(createChannel);
    const { releaseLock } = await acquireRowLock(server, 'memberCounts', { chatId });

    const departure = removeMember(owner, chatId, owner);
    await waitForBlockedQueries(server, 1);
    const join = user.sendRequest(memberEndpoints.joinChat, { params: { inviteCode } });
    await waitForBlockedQueries(server, 2);
    await releaseLock();

    expect(await Promise.all([departure, join])).toMatchObject([{}, { errorCode: 'invite_not_found' }]);
  });
});

describe('a public username', () => {
  async function createPublicChat(username, type = 'channel') {
    return createTitledChat(await createTestUser(server), type, [], { username });
  }

  it('makes the channel searchable by prefix', async () => {
    const { id } = await createPublicChat('DailyNews');
    const user = await createTestUser(server);

    const { channels } = await user.callEndpoint(memberEndpoints.searchChannels, {
      querystring: { query: '@daily' },
    });

    expect(channels).toMatchObject([{ id }]);
  });

  it('is accepted as an invite code', async () => {
    const { id } = await createPublicChat('Recipes');

    expect((await joinChat(await createTestUser(server), '@recipes')).id).toBe(id);
  });

  it('is unique without regard to case', async () => {
    await createPublicChat('weather');

    await expect(createPublicChat('WEATHER')).rejects.toThrow('username_taken');
  });

  it('is rejected for a group', async () => {
    await expect(createPublicChat('private_group', 'group')).rejects.toThrow('validation_failed');
  });
});
