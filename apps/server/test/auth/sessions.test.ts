import { authEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { ACCESS_TOKEN_LIFETIME_MS } from '../../src/features/auth/tokens';
import {
  createHttpClient,
  createTestSession,
  createTestUser,
  issueCode,
  setUpServer,
  TEST_PASSWORD,
} from '../support';

const server = setUpServer();

function refreshTokens({ refreshToken }) {
  return createHttpClient(server).sendRequest(authEndpoints.refreshTokens, { body: { refreshToken } });
}

function signOut({ refreshToken }) {
  return createHttpClient(server).sendRequest(authEndpoints.signOut, { body: { refreshToken } });
}

function getAccount({ accessToken }) {
  return createHttpClient(server, accessToken).sendRequest(userEndpoints.getAccount);
}

async function changePasswordOnOtherDevice(user) {
  const otherSession = await createTestSession(server, user);
  const body = { currentPassword: TEST_PASSWORD, newPassword: 'a new password' };
  await otherSession.callEndpoint(authEndpoints.changePassword, { body });
}

async function resetPassword({ email }) {
  const code = await issueCode(server, email, 'resetPassword');
  const body = { email, code, newPassword: 'a new password' };
  await createHttpClient(server).callEndpoint(authEndpoints.resetPassword, { body });
}

describe('access token', () => {
  it('expires after ACCESS_TOKEN_LIFETIME_MS', async () => {
    const user = await createTestUser(server);

    server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

    expect((await getAccount(user)).errorCode).toBe('invalid_access_token');
  });

  it("is rejected with another token's signature", async () => {
    const [header, payload] = (await createTestUser(server)).accessToken.split('.');
    const signature = (await createTestUser(server)).accessToken.split('.')[2];

    expect((await getAccount({ accessToken: `${header}.${payload}.${signature}` })).status).toBe(401);
  });

  it('is not accepted as a refresh token', async () => {
    const { accessToken } = await createTestUser(server);

    expect((await refreshTokens({ refreshToken: accessToken })).errorCode).toBe('invalid_refresh_token');
  });
});

describe('refresh token', () => {
  it('renews an expired access token', async () => {
    const user = await createTestUser(server);
    server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

    const { body: tokens } = await refreshTokens(user);

    expect((await getAccount(tokens)).body.user.id).toBe(user.id);
  });

  it('returns the same successor when the refresh is repeated', async () => {
    const user = await createTestUser(server);
    const { body: tokens } = await refreshTokens(user);

    expect(await refreshTokens(user)).toMatchObject({
      status: 200,
      body: { refreshToken: tokens.refreshToken },
    });
  });

  it('is rejected after its successor was used', async () => {
    const user = await createTestUser(server);
    const { body: successor } = await refreshTokens(user);

    await refreshTokens(successor);

    expect((await refreshTokens(user)).errorCode).toBe('invalid_refresh_token');
  });

  it('is not accepted as an access token', async () => {
    const { refreshToken } = await createTestUser(server);

    expect((await getAccount({ accessToken: refreshToken })).errorCode).toBe('invalid_access_token');
  });
});

describe.each([
  ['sign-out', signOut],
  ['a password change on another device', changePasswordOnOtherDevice],
  ['a password reset', resetPassword],
])('revocation by %s', (_description, revokeSession) => {
  it('invalidates both tokens', async () => {
    const user = await createTestUser(server);

    await revokeSession(user);

    expect((await getAccount(user)).errorCode).toBe('invalid_access_token');
    await expect(user.connectSocket()).rejects.toThrow('invalid_access_token');
    expect((await refreshTokens(user)).errorCode).toBe('invalid_refresh_token');
  });

  it('disconnects an open socket', async () => {
    const user = await createTestUser(server);
    const { socket } = await user.connectSocket();

    await revokeSession(user);

    await expect.poll(() => socket.connected).toBe(false);
  });
});

describe('sign-out', () => {
  it('succeeds when it is repeated', async () => {
    const user = await createTestUser(server);
    await signOut(user);

    expect((await signOut(user)).status).toBe(200);
  });

  it('affects no other session, also when it is repeated', async () => {
    const user = await createTestUser(server);
    const otherSession = await createTestSession(server, user);
    const { socket } = await otherSession.connectSocket();

    await signOut(user);
    await signOut(user);

    expect((await getAccount(otherSession)).status).toBe(200);
    expect(socket.connected).toBe(true);
  });

  it('revokes a session whose access token expired while the device was offline', async () => {
    const user = await createTestUser(server);
    server.advanceClock(ACCESS_TOKEN_LIFETIME_MS);

    await signOut(user);

    expect((await refreshTokens(user)).errorCode).toBe('invalid_refresh_token');
  });
});
