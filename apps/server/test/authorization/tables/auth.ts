import { authEndpoints } from '@messenger/protocol';
import { createUniqueEmail, issueCode, TEST_PASSWORD } from '../../support';
import { EVERYONE, SIGNED_IN_USERS } from '../policies';

const newPassword = 'a new password';

export const authRows = [
  {
    endpoint: authEndpoints.signUp,
    policy: EVERYONE,
    buildRequest: () => ({ body: { login: createUniqueEmail(), password: TEST_PASSWORD } }),
  },
  {
    endpoint: authEndpoints.signIn,
    policy: EVERYONE,
    buildRequest: ({ owner }) => ({ body: { login: owner.email, password: TEST_PASSWORD } }),
  },
  {
    endpoint: authEndpoints.requestCode,
    policy: EVERYONE,
    buildRequest: () => ({ body: { email: createUniqueEmail(), purpose: 'signIn' } }),
  },
  {
    endpoint: authEndpoints.signInWithCode,
    policy: EVERYONE,
    buildRequest: async ({ server, owner: { email } }) => ({
      body: { email, code: await issueCode(server, email, 'signIn') },
    }),
  },
  {
    endpoint: authEndpoints.resetPassword,
    policy: EVERYONE,
    buildRequest: async ({ server, owner: { email } }) => ({
      body: { email, code: await issueCode(server, email, 'resetPassword'), newPassword },
    }),
  },
  {
    endpoint: authEndpoints.verifyEmail,
    policy: SIGNED_IN_USERS,
    buildRequest: async ({ server, actor, owner }) => ({
      body: { code: await issueCode(server, actor.email ?? owner.email, 'verifyEmail') },
    }),
  },
  {
    endpoint: authEndpoints.changePassword,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword } }),
  },
  {
    endpoint: authEndpoints.refreshTokens,
    policy: EVERYONE,
    buildRequest: ({ owner }) => ({ body: { refreshToken: owner.refreshToken } }),
  },
  {
    endpoint: authEndpoints.signOut,
    policy: EVERYONE,
    buildRequest: ({ owner }) => ({ body: { refreshToken: owner.refreshToken } }),
  },
];
