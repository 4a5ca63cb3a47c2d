import { settingsEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  createTestUser,
  createUniqueEmail,
  createUniquePhoneNumber,
  readMailedCode,
  sendSignInRequest,
  setUpServer,
  TEST_PASSWORD,
} from '../support';
import { issueEmailChangeCode } from '../support/account-settings';

const server = setUpServer();
const password = TEST_PASSWORD;

async function getAccount(user) {
  return (await user.callEndpoint(userEndpoints.getAccount)).user;
}

function changePhone(user, phone) {
  return user.sendRequest(settingsEndpoints.changePhone, { body: { phone, password } });
}

function removeEmail(user) {
  return user.sendRequest(settingsEndpoints.removeEmail, { body: { password } });
}

async function changeEmail(user, email) {
  const code = await issueEmailChangeCode(server, user.id, email);
  return user.sendRequest(settingsEndpoints.confirmEmailChange, { body: { email, code } });
}

describe.each([
  ['checkPassword', {}],
  ['changePhone', { phone: '+12025550100' }],
  ['requestEmailChange', { email: 'new@example.com' }],
  ['removeEmail', {}],
  ['deleteAccount', {}],
])('re-authentication in %s', (endpointName, fields) => {
  const endpoint = settingsEndpoints[endpointName];

  it('rejects a wrong password', async () => {
    const user = await createTestUser(server);

    const response = await user.sendRequest(endpoint, { body: { ...fields, password: 'incorrect' } });

    expect(response.errorCode).toBe('wrong_password');
  });

  it('rejects an account without a password', async () => {
    const user = await createTestUser(server, { passwordHash: null });

    const response = await user.sendRequest(endpoint, { body: { ...fields, password } });

    expect(response.errorCode).toBe('wrong_password');
  });
});

describe('changing the phone number', () => {
  it('makes the new number a login', async () => {
    const user = await createTestUser(server);

    await changePhone(user, '0044 20 7946-0958');

    expect((await sendSignInRequest(server, '+442079460958')).body.user.id).toBe(user.id);
  });

  it("rejects another account's number", async () => {
    const { phone } = await createTestUser(server, { phone: createUniquePhoneNumber() });

    expect((await changePhone(await createTestUser(server), phone)).errorCode).toBe('login_taken');
  });
});

describe('changing the e-mail address', () => {
  function requestEmailChange(user, email) {
    return user.callEndpoint(settingsEndpoints.requestEmailChange, { body: { email, password } });
  }

  it('keeps the old address while the code is unconfirmed', async () => {
    const user = await createTestUser(server);

    await requestEmailChange(user, createUniqueEmail());

    expect((await getAccount(user)).email).toBe(user.email);
  });

  it('replaces the address when the mailed code is confirmed', async () => {
    const user = await createTestUser(server);
    const email = createUniqueEmail();
    await requestEmailChange(user, email);

    await user.callEndpoint(settingsEndpoints.confirmEmailChange, {
      body: { email, code: readMailedCode(server, email) },
    });

    expect(await getAccount(user)).toMatchObject({ email, isEmailVerified: true });
  });

  it('rejects a code that was sent to another address', async () => {
    const user = await createTestUser(server);
    const code = await issueEmailChangeCode(server, user.id, createUniqueEmail());

    const response = await user.sendRequest(settingsEndpoints.confirmEmailChange, {
      body: { email: createUniqueEmail(), code },
    });

    expect(response.errorCode).toBe('invalid_code');
  });

  it('takes the address from an account that has not verified it', async () => {
    const { email } = await createTestUser(server, { isEmailVerified: false });
    const owner = await createTestUser(server);

    await changeEmail(owner, email);

    expect((await sendSignInRequest(server, email)).body.user.id).toBe(owner.id);
  });

  it('rejects an address that another account has verified', async () => {
    const { email } = await createTestUser(server);

    expect((await changeEmail(await createTestUser(server), email)).errorCode).toBe('login_taken');
  });
});

describe('the last login', () => {
  it('cannot be removed if it is an e-mail address', async () => {
    expect((await removeEmail(await createTestUser(server))).errorCode).toBe('last_login');
  });

  it('cannot be removed if it is a phone number', async () => {
    const user = await createTestUser(server, { email: null, phone: createUniquePhoneNumber() });

    expect((await changePhone(user, null)).errorCode).toBe('last_login');
  });

  it('remains when both logins are removed concurrently', async () => {
    const user = await createTestUser(server, { phone: createUniquePhoneNumber() });

    const responses = await Promise.all([removeEmail(user), changePhone(user, null)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});
