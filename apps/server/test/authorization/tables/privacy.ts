import { blockEndpoints, reportEndpoints, settingsEndpoints, userEndpoints } from '@messenger/protocol';
import { createUniqueEmail, createUniquePhoneNumber, TEST_PASSWORD } from '../../support';
import { getSessionId, issueEmailChangeCode } from '../../support/account-settings';
import { createSignedInPolicy, SIGNED_IN_USERS } from '../policies';

const password = TEST_PASSWORD;

export const privacyRows = [
  { endpoint: blockEndpoints.listBlockedUsers, policy: SIGNED_IN_USERS },
  {
    endpoint: blockEndpoints.blockUser,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ params: { userId: owner.id } }),
  },
  {
    endpoint: blockEndpoints.unblockUser,
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ params: { userId: owner.id } }),
  },
  {
    endpoint: reportEndpoints.createReport,
    variant: 'a user',
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ body: { targetType: 'user', targetId: owner.id, reason: 'spam' } }),
  },
  {
    endpoint: reportEndpoints.createReport,
    variant: 'a message',
    policy: { ...SIGNED_IN_USERS, nonMember: 'message_not_found', removedMember: 'message_not_found' },
    buildRequest: async ({ chatId, owner }) => ({
      body: { targetType: 'message', targetId: (await owner.sendMessage({ chatId })).id, reason: 'spam' },
    }),
  },
  { endpoint: settingsEndpoints.listDevices, policy: SIGNED_IN_USERS },
  {
    endpoint: settingsEndpoints.revokeSession,
    variant: "another user's session",
    policy: createSignedInPolicy('ignored'),
    buildRequest: ({ owner }) => ({ params: { sessionId: getSessionId(owner) } }),
    hasEffect: async (_responseBody, { owner }) =>
      (await owner.sendRequest(userEndpoints.getAccount)).status !== 200,
  },
  {
    endpoint: settingsEndpoints.checkPassword,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { password } }),
  },
  {
    endpoint: settingsEndpoints.changePhone,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { phone: createUniquePhoneNumber(), password } }),
  },
  {
    endpoint: settingsEndpoints.requestEmailChange,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { email: createUniqueEmail(), password } }),
  },
  {
    endpoint: settingsEndpoints.confirmEmailChange,
    policy: SIGNED_IN_USERS,
    async buildRequest({ server, actor, owner }) {
      const email = createUniqueEmail();
      return { body: { email, code: await issueEmailChangeCode(server, actor.id ?? owner.id, email) } };
    },
  },
  {
    endpoint: settingsEndpoints.removeEmail,
    policy: SIGNED_IN_USERS,
    async buildRequest({ actor }) {
      await actor.sendRequest(settingsEndpoints.changePhone, {
        body: { phone: createUniquePhoneNumber(), password },
      });
      return { body: { password } };
    },
  },
  { endpoint: settingsEndpoints.exportData, policy: SIGNED_IN_USERS },
  {
    endpoint: settingsEndpoints.deleteAccount,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { password } }),
  },
];
