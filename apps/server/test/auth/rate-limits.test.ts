import { authEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limiter';
import { createHttpClient, createTestUser, setUpServer } from '../support';

const RATE_LIMIT_MULTIPLIER = 0.02;
const server = setUpServer({
  RATE_LIMIT_MULTIPLIER: String(RATE_LIMIT_MULTIPLIER),
  TRUSTED_PROXIES: '127.0.0.1',
});

const password = 'wrong password';
const code = '123456';
const endpoints = { ...authEndpoints, ...userEndpoints };
const requestBuilders = {
  signUp: ({ email }) => ({ body: { login: email, password } }),
  signIn: ({ email }) => ({ body: { login: email, password } }),
  requestCode: ({ email }) => ({ body: { email, purpose: 'signIn' } }),
  signInWithCode: ({ email }) => ({ body: { email, code } }),
  resetPassword: ({ email }) => ({ body: { email, code, newPassword: password } }),
  verifyEmail: () => ({ body: { code } }),
  changePassword: () => ({ body: { currentPassword: password, newPassword: password } }),
  searchUsers: () => ({ querystring: { query: 'ada' } }),
  getAccount: () => ({}),
};

let addressCount = 0;

/** Returns a value for X-Forwarded-For from the range that RFC 5737 reserves for documentation. */
function createClientAddress() {
  addressCount += 1;
  return `192.0.2.${addressCount}`;
}

function sendRequestFrom(address, user, endpointName) {
  const client = createHttpClient(server, user.accessToken, { 'x-forwarded-for': address });
  return client.sendRequest(endpoints[endpointName], requestBuilders[endpointName](user));
}

/** Asserts that the first operation over the limit is the first whose error code is rate_limited. */
async function expectRateLimit(limitName, runOperation) {
  const allowedCount = Math.ceil(RATE_LIMITS[limitName].points * RATE_LIMIT_MULTIPLIER);
  const errorCodes = [];
  while (errorCodes.length <= allowedCount) errorCodes.push((await runOperation()).errorCode);
  expect(errorCodes.indexOf('rate_limited')).toBe(allowedCount);
}

describe('rate limits', () => {
  it.each([
    ['signUp', 'signUpPerLogin'],
    ['signIn', 'passwordPerAccount'],
    ['changePassword', 'passwordPerAccount'],
    ['requestCode', 'codeRequestPerEmail'],
    ['searchUsers', 'lookupPerUser'],
    ['getAccount', 'requestPerSession'],
  ])('limits %s for one account across addresses', async (endpointName, limitName) => {
    const user = await createTestUser(server);

    await expectRateLimit(limitName, () => sendRequestFrom(createClientAddress(), user, endpointName));
  });

  it.each([
    ['signUp', 'signUpPerAddress'],
    ['signIn', 'credentialsPerAddress'],
    ['signInWithCode', 'credentialsPerAddress'],
    ['resetPassword', 'credentialsPerAddress'],
    ['verifyEmail', 'credentialsPerAddress'],
    ['requestCode', 'codeRequestPerAddress'],
    ['searchUsers', 'lookupPerAddress'],
  ])('limits %s for one address across accounts', async (endpointName, limitName) => {
    const address = createClientAddress();

    await expectRateLimit(limitName, async () =>
      sendRequestFrom(address, await createTestUser(server), endpointName),
    );
  });

  it('counts all spellings of a login together', async () => {
    await sendRequestFrom(createClientAddress(), { email: 'ada@example.com' }, 'signIn');

    const response = await sendRequestFrom(createClientAddress(), { email: ' ADA@example.com' }, 'signIn');

    expect(response).toMatchObject({ status: 429, errorCode: 'rate_limited' });
  });

  it('limits the socket events of one session', async () => {
    const user = await createTestUser(server);

    await expectRateLimit('socketEventPerSession', async () => {
      const { error } = await user.emitEvent('typing', {});
      return { errorCode: error.code };
    });
  });
});
