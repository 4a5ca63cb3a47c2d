import { randomUUID } from 'node:crypto';
import { authEndpoints, contactEndpoints } from '@messenger/protocol';
import { createSession } from '../../src/features/auth/sessions';
import { getUserRow } from '../../src/features/users/accounts';
import { createHttpClient } from './http-client';
import { insertAccount, TEST_PASSWORD } from './test-accounts';
import { connectSocket } from './test-socket';

export { TEST_PASSWORD };

let phoneNumberCount = 0;

export function createUniqueEmail() {
  return `${randomUUID()}@example.com`;
}

export function createUniquePhoneNumber() {
  phoneNumberCount += 1;
  return `+1202${5_550_000 + phoneNumberCount}`;
}

export function buildSendRequest(fields) {
  return { clientId: randomUUID(), kind: 'text', text: 'Hello', ...fields };
}

/** Wraps a `{ user, accessToken, refreshToken }` response in an HTTP and socket client. */
function createSessionClient(server, { user, accessToken, refreshToken }) {
  let connection;

  /** Emits on the session's default socket, which connects on first use. Returns the acknowledgement. */
  async function emitEvent(eventName, payload) {
    connection ??= connectSocket(server, accessToken);
    return (await connection).emitEvent(eventName, payload);
  }

  /** Returns the stored message, and throws if the server rejects it. */
  async function sendMessage(fields) {
    const { message, error } = await emitEvent('sendMessage', buildSendRequest(fields));
    if (error) throw new Error(`sendMessage returned ${error.code}: ${error.message}`);
    return message;
  }

  return {
    ...user,
    ...createHttpClient(server, accessToken),
    accessToken,
    refreshToken,
    connectSocket: (handshake?) => connectSocket(server, accessToken, handshake),
    emitEvent,
    sendMessage,
  };
}

/** Inserts a verified user whose password is TEST_PASSWORD, and signs in. columns overrides the `users` row. */
export async function createTestUser(server, columns = {}) {
  const defaults = { email: createUniqueEmail(), isEmailVerified: true, displayName: 'Test User' };
  return createSessionClient(server, await insertAccount(server.context, { ...defaults, ...columns }));
}

/** Signs user in on another device. */
export async function createTestSession(server, user) {
  const row = await getUserRow(server.context.database, user.id);
  return createSessionClient(server, await createSession(server.context, row));
}

export async function saveContact(owner, user, name = 'Saved Name') {
  const request = { params: { userId: user.id }, body: { name } };
  return (await owner.callEndpoint(contactEndpoints.saveContact, request)).user;
}

/** Returns the `{ status, body, errorCode }` of a password sign-in. */
export function sendSignInRequest(server, login, password = TEST_PASSWORD) {
  return createHttpClient(server).sendRequest(authEndpoints.signIn, { body: { login, password } });
}
