import { memberEndpoints } from '@messenger/protocol';
import { createTestUser, getInviteCode, setMemberRole } from '../../support';
import { ADMINS, EVERYONE, MEMBERS, MEMBERS_EXCEPT_SUBSCRIBERS, OWNER, SIGNED_IN_USERS } from '../policies';

function buildChatRequest({ chatId }) {
  return { params: { chatId } };
}

async function buildInviteRequest({ chatId, owner }) {
  return { params: { inviteCode: await getInviteCode(owner, chatId) } };
}

async function createAdminParams({ chatId, owner, otherMember }) {
  await setMemberRole(owner, chatId, otherMember, { isAdmin: true });
  return { chatId, userId: otherMember.id };
}

export const memberRows = [
  {
    endpoint: memberEndpoints.listMembers,
    policy: MEMBERS_EXCEPT_SUBSCRIBERS,
    buildRequest: buildChatRequest,
  },
  {
    endpoint: memberEndpoints.addMembers,
    policy: ADMINS,
    async buildRequest({ server, chatId }) {
      const user = await createTestUser(server);
      return { params: { chatId }, body: { userIds: [user.id] } };
    },
  },
  {
    endpoint: memberEndpoints.setMemberRole,
    variant: 'promotion',
    policy: ADMINS,
    buildRequest: ({ chatId, otherMember }) => ({
      params: { chatId, userId: otherMember.id },
      body: { isAdmin: true },
    }),
  },
  {
    endpoint: memberEndpoints.setMemberRole,
    variant: 'demotion',
    policy: OWNER,
    buildRequest: async (fixture) => ({ params: await createAdminParams(fixture), body: { isAdmin: false } }),
  },
  {
    endpoint: memberEndpoints.removeMember,
    policy: ADMINS,
    buildRequest: ({ chatId, otherMember }) => ({ params: { chatId, userId: otherMember.id } }),
  },
  {
    endpoint: memberEndpoints.removeMember,
    variant: 'an admin',
    policy: OWNER,
    buildRequest: async (fixture) => ({ params: await createAdminParams(fixture) }),
  },
  {
    endpoint: memberEndpoints.removeMember,
    variant: 'the owner',
    policy: OWNER,
    buildRequest: ({ chatId, owner }) => ({ params: { chatId, userId: owner.id } }),
  },
  {
    endpoint: memberEndpoints.removeMember,
    variant: 'the own id',
    policy: MEMBERS,
    buildRequest: ({ chatId, actor, owner }) => ({ params: { chatId, userId: actor.id ?? owner.id } }),
  },
  { endpoint: memberEndpoints.getInviteCode, policy: ADMINS, buildRequest: buildChatRequest },
  { endpoint: memberEndpoints.replaceInviteCode, policy: ADMINS, buildRequest: buildChatRequest },
  { endpoint: memberEndpoints.previewInvite, policy: SIGNED_IN_USERS, buildRequest: buildInviteRequest },
  { endpoint: memberEndpoints.joinChat, policy: SIGNED_IN_USERS, buildRequest: buildInviteRequest },
  {
    endpoint: { method: 'GET', url: '/join/:inviteCode' },
    policy: EVERYONE,
    buildRequest: buildInviteRequest,
  },
  {
    endpoint: memberEndpoints.searchChannels,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ querystring: { query: 'news' } }),
  },
];
