import {
  chatEndpoints,
  MAX_GROUP_MEMBER_COUNT,
  MEMBER_PAGE_SIZE,
  memberEndpoints,
} from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createChannel,
  createDirectChat,
  createGroup,
  createTestUser,
  createTitledChat,
  getChat,
  getInviteCode,
  joinChat,
  listMessages,
  removeMember,
  setMemberRole,
  setUpServer,
} from '../support';

const server = setUpServer();

/** memberCount includes the owner. */
async function createLargeChat(type, memberCount) {
  const owner = await createTestUser(server);
  const { rows } = await server.context.databasePool.query(
    'insert into users (created_at) select now() from generate_series(2, $1) returning id',
    [memberCount],
  );
  return { owner, chatId: (await createTitledChat(owner, type, rows)).id };
}

async function listSystemEvents(user, chatId) {
  return (await listMessages(user, chatId)).map((message) => message.event);
}

describe('the limit of 1,000 members', () => {
  it('rejects an addition to a group', async () => {
    const { chatId, owner } = await createLargeChat('group', MAX_GROUP_MEMBER_COUNT);

    await expect(addMember(owner, chatId, await createTestUser(server))).rejects.toThrow('group_full');
  });

  it('admits one of two concurrent joins to a group of 999', async () => {
    const { chatId, owner } = await createLargeChat('group', MAX_GROUP_MEMBER_COUNT - 1);
    const inviteCode = await getInviteCode(owner, chatId);
    const users = await Promise.all([createTestUser(server), createTestUser(server)]);

    const results = await Promise.allSettled(users.map((user) => joinChat(user, inviteCode)));

    expect(results.map((result) => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('does not apply to a channel', async () => {
    const { chatId, owner } = await createLargeChat('channel', MAX_GROUP_MEMBER_COUNT);

    expect((await addMember(owner, chatId, await createTestUser(server))).chat.memberCount).toBe(1001);
  });
});

describe('the member list', () => {
  it('returns each member once across pages', async () => {
    const { chatId, owner } = await createLargeChat('channel', MEMBER_PAGE_SIZE + 2);
    const params = { chatId };

    const firstPage = await owner.callEndpoint(memberEndpoints.listMembers, { params });
    const querystring = { cursor: firstPage.nextCursor };
    const lastPage = await owner.callEndpoint(memberEndpoints.listMembers, { params, querystring });

    const userIds = [...firstPage.members, ...lastPage.members].map((member) => member.user.id);
    expect([userIds.length, new Set(userIds).size]).toEqual([MEMBER_PAGE_SIZE + 2, MEMBER_PAGE_SIZE + 2]);
  });
});

describe('system messages', () => {
  it('record each change of a group', async () => {
    const { chatId, owner, member } = await createGroup(server);
    const userIds = [member.id];

    await owner.callEndpoint(chatEndpoints.updateChat, {
      params: { chatId },
      body: { title: 'New', description: 'New' },
    });
    await setMemberRole(owner, chatId, member, { isAdmin: true });
    await setMemberRole(owner, chatId, member, { isAdmin: false });
    await removeMember(owner, chatId, member);
    await addMember(owner, chatId, member);
    await removeMember(member, chatId, member);
    await joinChat(member, await getInviteCode(owner, chatId));

    expect(await listSystemEvents(owner, chatId)).toEqual([
      { type: 'chatCreated', title: 'Test group' },
      { type: 'titleChanged', title: 'New' },
      { type: 'descriptionChanged' },
      { type: 'adminPromoted', userIds },
      { type: 'adminDemoted', userIds },
      { type: 'memberRemoved', userIds },
      { type: 'membersAdded', userIds },
      { type: 'memberLeft' },
      { type: 'memberJoined' },
    ]);
  });

  it("do not reveal a channel's subscribers", async () => {
    const { chatId, owner, member } = await createChannel(server);

    await removeMember(owner, chatId, member);
    await addMember(owner, chatId, member);

    expect(await listSystemEvents(member, chatId)).toEqual([{ type: 'chatCreated', title: 'Test channel' }]);
  });

  it('are excluded from unreadCount', async () => {
    const { chatId, member } = await createGroup(server);

    expect(await getChat(member, chatId)).toMatchObject({ lastSeq: 1, lastReadSeq: 0, unreadCount: 0 });
  });
});

describe('leaving', () => {
  it.each([
    ['admin', [2, 1], 1],
    ['member', [], 0],
  ])('as the owner passes the role to the longest-serving %s', async (_role, adminIndexes, expectedIndex) => {
    const { chatId, owner } = await createGroup(server, 0);
    const users = await Promise.all([0, 1, 2].map(() => createTestUser(server)));
    for (const user of users) await addMember(owner, chatId, user);
    for (const index of adminIndexes) await setMemberRole(owner, chatId, users[index], { isAdmin: true });

    await removeMember(owner, chatId, owner);

    expect((await getChat(users[expectedIndex], chatId)).role).toBe('owner');
  });

  it('as the last member revokes the invite code', async () => {
    const { chatId, owner } = await createGroup(server, 0);
    const inviteCode = await getInviteCode(owner, chatId);

    await removeMember(owner, chatId, owner);

    await expect(joinChat(owner, inviteCode)).rejects.toThrow('invite_not_found');
  });

  it('is denied in a direct chat', async () => {
    const { chatId, sender } = await createDirectChat(server);

    await expect(removeMember(sender, chatId, sender)).rejects.toThrow('permission_denied');
  });
});

describe('chat deletion', () => {
  it('ends the access of every member', async () => {
    const { chatId, owner, member } = await createGroup(server);

    await owner.callEndpoint(chatEndpoints.deleteChat, { params: { chatId } });

    for (const user of [owner, member]) await expect(getChat(user, chatId)).rejects.toThrow('not_a_member');
  });

  it('leaves no message after the jobs run', async () => {
    const { chatId, owner } = await createGroup(server);
    await owner.callEndpoint(chatEndpoints.deleteChat, { params: { chatId } });

    await server.runJobs();

    const messages = server.context.database.selectFrom('messages').select('id').where('chatId', '=', chatId);
    expect(await messages.execute()).toEqual([]);
  });
});
