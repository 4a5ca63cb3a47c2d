import { authEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/features/auth/sessions';
import { getUserRow } from '../../src/features/users/accounts';
import {
  acquireRowLock,
  createHttpClient,
  createTestSession,
  createTestUser,
  createUniqueEmail,
  issueCode,
  sendSignInRequest,
  setUpServer,
  TEST_PASSWORD,
  waitForBlockedQueries,
} from '../support';

const server = setUpServer();
const NEW_PASSWORD = 'a new password';

function signUp(login, password = TEST_PASSWORD) {
  return createHttpClient(server).sendRequest(authEndpoints.signUp, { body: { login, password } });
}

function changePassword(user, fields = {}) {
  const body = { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD, ...fields };
  return user.sendRequest(authEndpoints.changePassword, { body });
}

describe('sign-up', () => {
  it('returns a session of a new, unverified account', async () => {
    const email = createUniqueEmail();

    const { body } = await signUp(email);

    const { user } = await createHttpClient(server, body.accessToken).callEndpoint(userEndpoints.getAccount);
    expect(user).toMatchObject({ id: body.user.id, email, isEmailVerified: false, phoneVisible: 'contacts' });
  });

  it('stores a phone number as E.164', async () => {
    expect((await signUp('0044 (20) 7946-0958')).body.user.phone).toBe('+442079460958');
  });

  it('stores the password as an Argon2id hash', async () => {
    const { body } = await signUp(createUniqueEmail());

    expect((await getUserRow(server.context.database, body.user.id)).passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('returns login_taken for another spelling of an existing address', async () => {
    const { email } = await createTestUser(server);

    expect((await signUp(` ${email.toUpperCase()} `)).errorCode).toBe('login_taken');
  });

  it('accepts one of two concurrent sign-ups with the same login', async () => {
    const email = createUniqueEmail();

    const responses = await Promise.all([signUp(email), signUp(email)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it('rejects a password of 7 characters', async () => {
    expect((await signUp(createUniqueEmail(), '1234567')).errorCode).toBe('validation_failed');
  });

  it('logs no credentials', async () => {
    const { body } = await signUp(createUniqueEmail());

    for (const credential of [body.user.email, TEST_PASSWORD, body.accessToken, body.refreshToken]) {
      expect(server.logLines.join('')).not.toContain(credential);
    }
  });
});

describe('sign-in', () => {
  it('accepts another spelling of the e-mail address', async () => {
    const user = await createTestUser(server);

    expect((await sendSignInRequest(server, ` ${user.email.toUpperCase()}`)).body.user.id).toBe(user.id);
  });

  it('accepts another spelling of the phone number', async () => {
    const user = await createTestUser(server, { phone: '+442079460001' });

    expect((await sendSignInRequest(server, '٠٠٤٤ ٢٠ ٧٩٤٦ ٠٠٠١')).body.user.id).toBe(user.id);
  });

  it('returns the same response for a wrong password as for an unknown login', async () => {
    const { email } = await createTestUser(server);

    const response = await sendSignInRequest(server, email, 'wrong password');

    expect(response).toMatchObject({ status: 401, errorCode: 'invalid_credentials' });
    expect(await sendSignInRequest(server, createUniqueEmail())).toEqual(response);
  });

  it('rejects a password for an account that has none', async () => {
    const { email } = await createTestUser(server, { passwordHash: null });

    expect((await sendSignInRequest(server, email)).errorCode).toBe('invalid_credentials');
  });

  it('creates no session when the password changed after its verification', async () => {
    const user = await createTestUser(server);
    const staleRow = await getUserRow(server.context.database, user.id);

    await changePassword(user);

    await expect(createSession(server.context, staleRow)).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
  });
});

describe('password change', () => {
  it('replaces the password', async () => {
    const user = await createTestUser(server);

    await changePassword(user);

    expect((await sendSignInRequest(server, user.email, NEW_PASSWORD)).status).toBe(200);
    expect((await sendSignInRequest(server, user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it.each(['wrong password', undefined])(
    'returns wrong_password when currentPassword is %j',
    async (currentPassword) => {
      const user = await createTestUser(server);

      expect((await changePassword(user, { currentPassword })).errorCode).toBe('wrong_password');
    },
  );

  it('sets the first password with a mailed code', async () => {
    const user = await createTestUser(server, { passwordHash: null });
    const code = await issueCode(server, user.email, 'resetPassword');

    const response = await changePassword(user, { currentPassword: undefined, code });

    expect(response.body.user.hasPassword).toBe(true);
  });

  it('returns invalid_code for a first password without the mailed code', async () => {
    const user = await createTestUser(server, { passwordHash: null });
    await issueCode(server, user.email, 'resetPassword');

    expect((await changePassword(user, { currentPassword: undefined })).errorCode).toBe('invalid_code');
  });

  it('retains the calling session', async () => {
    const user = await createTestUser(server);
    const connection = await user.connectSocket();

    await changePassword(user);

    expect((await user.sendRequest(userEndpoints.getAccount)).status).toBe(200);
    expect(connection.socket.connected).toBe(true);
  });

  it('accepts one of two concurrent changes from different sessions', async () => {
    const user = await createTestUser(server);
    const otherSession = await createTestSession(server, user);
    const { releaseLock } = await acquireRowLock(server, 'users', { id: user.id });

    const responses = Promise.all([changePassword(user), changePassword(otherSession)]);
    await waitForBlockedQueries(server, 2);
    await releaseLock();

    expect((await responses).map((response) => response.status).sort()).toEqual([200, 401]);
  });
});
