import { readFileSync } from 'node:fs';
import {
  authEndpoints,
  contactEndpoints,
  reportEndpoints,
  settingsEndpoints,
  userEndpoints,
} from '@messenger/protocol';
import { expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limiter';
import { createHttpClient, createTestUser, createUniquePhoneNumber, setUpServer } from '../support';
import { startCall } from '../support/test-calls';

const RATE_LIMIT_MULTIPLIER = 0.02;
const PHONES_PER_REQUEST = 200;
const server = setUpServer({
  RATE_LIMIT_MULTIPLIER: String(RATE_LIMIT_MULTIPLIER),
  TRUSTED_PROXIES: '127.0.0.1',
});

// A row is a limit, an operation that it applies to, and optionally the points of one operation.
const accountRows = [
  ['signUpPerLogin', 'signUp'],
  ['passwordPerAccount', 'signIn'],
  ['passwordPerAccount', 'changePassword'],
  ['codeRequestPerEmail', 'requestCode'],
  ['lookupPerUser', 'searchUsers'],
  ['phoneMatchPerUser', 'matchPhoneNumbers', PHONES_PER_REQUEST],
  ['loginChangePerUser', 'changePhone'],
  ['loginChangePerUser', 'requestEmailChange'],
  ['exportPerUser', 'exportData'],
  ['reportPerUser', 'createReport'],
  ['requestPerSession', 'getAccount'],
];
const addressRows = [
  ['signUpPerAddress', 'signUp'],
  ['credentialsPerAddress', 'signIn'],
  ['credentialsPerAddress', 'signInWithCode'],
  ['credentialsPerAddress', 'resetPassword'],
  ['credentialsPerAddress', 'verifyEmail'],
  ['credentialsPerAddress', 'confirmEmailChange'],
  ['codeRequestPerAddress', 'requestCode'],
  ['lookupPerAddress', 'searchUsers'],
  ['phoneMatchPerAddress', 'matchPhoneNumbers', PHONES_PER_REQUEST],
];
const eventRows = [
  ['socketEventPerSession', (user) => user.emitEvent('typing', {})],
  ['callPerUser', async (user) => startCall(user, await createTestUser(server))],
];

const password = 'wrong password';
const code = '123456';
const endpoints = {
  ...authEndpoints,
  ...contactEndpoints,
  ...reportEndpoints,
  ...settingsEndpoints,
  ...userEndpoints,
};
const requestBuilders = {
  signUp: ({ email }) => ({ body: { login: email, password } }),
  signIn: ({ email }) => ({ body: { login: email, password } }),
  requestCode: ({ email }) => ({ body: { email, purpose: 'signIn' } }),
  signInWithCode: ({ email }) => ({ body: { email, code } }),
  resetPassword: ({ email }) => ({ body: { email, code, newPassword: password } }),
  verifyEmail: () => ({ body: { code } }),
  changePassword: () => ({ body: { currentPassword: password, newPassword: password } }),
  changePhone: () => ({ body: { phone: createUniquePhoneNumber(), password } }),
  requestEmailChange: ({ email }) => ({ body: { email, password } }),
  confirmEmailChange: ({ email }) => ({ body: { email, code } }),
  matchPhoneNumbers: () => ({ body: { phones: Array(PHONES_PER_REQUEST).fill('+12025550100') } }),
  createReport: ({ id }) => ({ body: { targetType: 'message', targetId: id, reason: 'spam' } }),
  searchUsers: () => ({ querystring: { query: 'ada' } }),
  exportData: () => ({}),
  getAccount: () => ({}),
};

let addressCount = 0;

/** Returns a value for X-Forwarded-For from the range that RFC 5737 reserves for documentation. */
function createClientAddress() {
  addressCount += 1;
  return `192.0.2.${addressCount}`;
}

/** Returns the response body. */
async function sendRequestFrom(address, user, endpointName) {
  const client = createHttpClient(server, user.accessToken, { 'x-forwarded-for': address });
  return (await client.sendRequest(endpoints[endpointName], requestBuilders[endpointName](user))).body;
}

/** Asserts that the first operation over limitName is the first that limitName refuses. */
async function expectRateLimit(limitName, pointCount, runOperation) {
  const allowedCount = Math.ceil(RATE_LIMITS[limitName].points * RATE_LIMIT_MULTIPLIER) / pointCount;
  const errors = [];
  while (errors.length <= allowedCount) errors.push((await runOperation()).error);
  expect(errors.findIndex((error) => error?.code === 'rate_limited')).toBe(allowedCount);
  expect(errors[allowedCount].message).toContain(limitName);
}

it('has a row for every rate limit', () => {
  const limitNames = [...accountRows, ...addressRows, ...eventRows].map(([limitName]) => limitName);

  // uploadMebibytesPerUser has its own error code, and is tested in ../media/upload-limit.test.ts.
  expect(new Set([...limitNames, 'uploadMebibytesPerUser'])).toEqual(new Set(Object.keys(RATE_LIMITS)));
});

it.each(Object.entries(RATE_LIMITS))('states %s in docs/limits.md', (limitName, { points, duration }) => {
  const lines = readFileSync(new URL('../../../../docs/limits.md', import.meta.url), 'utf8').split('\n');

  expect(lines.find((line) => line.includes(`(\`${limitName}\`)`))).toContain(
    `| ${points.toLocaleString('en')} in ${duration.toLocaleString('en')} s`,
  );
});

it.each(accountRows)('applies %s to %s across addresses', async (limitName, endpointName, pointCount = 1) => {
  const user = await createTestUser(server);

  await expectRateLimit(limitName, pointCount, () =>
    sendRequestFrom(createClientAddress(), user, endpointName),
  );
});

it.each(addressRows)('applies %s to %s across accounts', async (limitName, endpointName, pointCount = 1) => {
  const address = createClientAddress();

  await expectRateLimit(limitName, pointCount, async () =>
    sendRequestFrom(address, await createTestUser(server), endpointName),
  );
});

it.each(eventRows)('applies %s to socket events', async (limitName, emitEvent) => {
  const user = await createTestUser(server);

  await expectRateLimit(limitName, 1, () => emitEvent(user));
});

it('counts all spellings of a login together', async () => {
  await sendRequestFrom(createClientAddress(), { email: 'ada@example.com' }, 'signIn');

  const { error } = await sendRequestFrom(createClientAddress(), { email: ' ADA@example.com' }, 'signIn');

  expect(error.code).toBe('rate_limited');
});
