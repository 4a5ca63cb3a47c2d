import { settingsEndpoints, userEndpoints } from '@messenger/protocol';
import { expect, it } from 'vitest';
import { createTestSession, createTestUser, setUpServer } from '../support';
import { getSessionId } from '../support/account-settings';

const server = setUpServer();

function revokeSession(user, session) {
  return user.callEndpoint(settingsEndpoints.revokeSession, { params: { sessionId: getSessionId(session) } });
}

it('lists the current session first', async () => {
  const user = await createTestUser(server);
  const otherSession = await createTestSession(server, user);

  const { devices } = await user.callEndpoint(settingsEndpoints.listDevices);

  expect(devices).toMatchObject([
    { sessionId: getSessionId(user), isCurrent: true },
    { sessionId: getSessionId(otherSession), isCurrent: false },
  ]);
});

it('rejects the access token of a revoked session', async () => {
  const user = await createTestUser(server);
  const otherSession = await createTestSession(server, user);

  await revokeSession(user, otherSession);

  expect((await otherSession.sendRequest(userEndpoints.getAccount)).status).toBe(401);
});

it('closes the socket of a revoked session', async () => {
  const user = await createTestUser(server);
  const otherSession = await createTestSession(server, user);
  const { socket } = await otherSession.connectSocket();

  await revokeSession(user, otherSession);

  await expect.poll(() => socket.connected).toBe(false);
});
