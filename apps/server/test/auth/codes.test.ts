import { authEndpoints, userEndpoints } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { sendCode } from '../../src/features/auth/codes';
import {
  createHttpClient,
  createTestUser,
  createUniqueEmail,
  createUniquePhoneNumber,
  issueCode,
  requestMailedCode,
  sendSignInRequest,
  setUpServer,
} from '../support';

const server = setUpServer();
const MINUTE_MS = 60_000;

async function createUserWithCode(purpose, columns = {}) {
  const user = await createTestUser(server, columns);
  return { user, email: user.email, code: await issueCode(server, user.email, purpose) };
}

function signInWithCode(email, code) {
  return createHttpClient(server).sendRequest(authEndpoints.signInWithCode, { body: { email, code } });
}

function resetPassword(email, code, newPassword = 'a new password') {
  return createHttpClient(server).sendRequest(authEndpoints.resetPassword, {
    body: { email, code, newPassword },
  });
}

function submitIncorrectCodes(email, code, attemptCount) {
  const incorrectCode = code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: attemptCount }, () => signInWithCode(email, incorrectCode)));
}

describe('code request', () => {
  it('mails a valid 6-digit code by SMTP', async () => {
    const { email } = await createTestUser(server);

    const code = await requestMailedCode(server, email, 'signIn');

    expect(code).toMatch(/^\d{6}$/);
    expect((await signInWithCode(email, code)).status).toBe(200);
  });

  it('stores the code as a hash', async () => {
    const { user } = await createUserWithCode('signIn');

    const rows = await server.context.database
      .selectFrom('emailCodes')
      .select('codeHash')
      .where('userId', '=', user.id)
      .execute();

    expect(rows).toEqual([{ codeHash: expect.stringMatching(/^[\da-f]{64}$/) }]);
  });

  it('succeeds without a mail for an unknown address', async () => {
    const body = { email: createUniqueEmail(), purpose: 'signIn' };

    const response = await createHttpClient(server).sendRequest(authEndpoints.requestCode, { body });

    expect(response.status).toBe(200);
    expect(server.mails.map((mail) => mail.to)).not.toContain(body.email);
  });

  it('fails with mail_unavailable when the mailer fails', async () => {
    const { email } = await createTestUser(server);
    const mailer = { sendMail: () => Promise.reject(new Error('connection refused')) };

    await expect(sendCode({ ...server.context, mailer }, email, 'signIn')).rejects.toMatchObject({
      code: 'mail_unavailable',
    });
  });
});

describe('sign-in with a code', () => {
  it('returns a session of the account', async () => {
    const { user, email, code } = await createUserWithCode('signIn');

    expect((await signInWithCode(email, code)).body.user).toMatchObject({ id: user.id, hasPassword: true });
  });

  it('retains the other sessions of a verified account', async () => {
    const { user, email, code } = await createUserWithCode('signIn');

    await signInWithCode(email, code);

    expect((await user.sendRequest(userEndpoints.getAccount)).status).toBe(200);
  });

  it('accepts a code once, also from concurrent requests', async () => {
    const { email, code } = await createUserWithCode('signIn');

    const responses = await Promise.all([signInWithCode(email, code), signInWithCode(email, code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });

  it.each([
    [200, 9],
    [401, 10],
  ])('returns %i after %i minutes', async (expectedStatus, minuteCount) => {
    const { email, code } = await createUserWithCode('signIn');

    server.advanceClock(minuteCount * MINUTE_MS);

    expect((await signInWithCode(email, code)).status).toBe(expectedStatus);
  });

  it.each([
    [200, 4],
    [401, 5],
  ])('returns %i after %i incorrect attempts', async (expectedStatus, attemptCount) => {
    const { email, code } = await createUserWithCode('signIn');

    await submitIncorrectCodes(email, code, attemptCount);

    expect((await signInWithCode(email, code)).status).toBe(expectedStatus);
  });

  it('accepts a new code after the previous one ran out of attempts', async () => {
    const { email, code } = await createUserWithCode('signIn');
    await submitIncorrectCodes(email, code, 5);

    const newCode = await issueCode(server, email, 'signIn');

    expect((await signInWithCode(email, newCode)).status).toBe(200);
  });

  it('rejects a code that a newer one replaced', async () => {
    const { email, code } = await createUserWithCode('signIn');

    await issueCode(server, email, 'signIn');

    expect((await signInWithCode(email, code)).errorCode).toBe('invalid_code');
  });

  it('rejects a code of another purpose', async () => {
    const { email, code } = await createUserWithCode('verifyEmail');

    expect((await signInWithCode(email, code)).errorCode).toBe('invalid_code');
  });

  it('returns invalid_code for an unknown address', async () => {
    expect((await signInWithCode(createUniqueEmail(), '123456')).errorCode).toBe('invalid_code');
  });
});

describe('e-mail verification', () => {
  it('marks the address as verified', async () => {
    const { user, code } = await createUserWithCode('verifyEmail', { isEmailVerified: false });

    const response = await user.callEndpoint(authEndpoints.verifyEmail, { body: { code } });

    expect(response.user).toMatchObject({ isEmailVerified: true, hasPassword: true });
  });

  it('returns invalid_code for an account without an address', async () => {
    const user = await createTestUser(server, { email: null, phone: createUniquePhoneNumber() });

    const response = await user.sendRequest(authEndpoints.verifyEmail, { body: { code: '123456' } });

    expect(response.errorCode).toBe('invalid_code');
  });
});

describe('password reset', () => {
  it('sets the new password', async () => {
    const { email, code } = await createUserWithCode('resetPassword');

    await resetPassword(email, code, 'a new password');

    expect((await sendSignInRequest(server, email, 'a new password')).status).toBe(200);
  });
});

describe.each([
  ['signIn', signInWithCode],
  ['resetPassword', resetPassword],
])('a %s code for an address with an unverified sign-up', (purpose, submitCode) => {
  it('gives the owner of the address a verified account', async () => {
    const { email, code } = await createUserWithCode(purpose, { isEmailVerified: false });

    expect((await submitCode(email, code)).body.user).toMatchObject({ email, isEmailVerified: true });
  });

  it('invalidates the credentials of the sign-up', async () => {
    const { user, email, code } = await createUserWithCode(purpose, { isEmailVerified: false });
    const { socket } = await user.connectSocket();

    await submitCode(email, code);

    expect((await sendSignInRequest(server, email)).errorCode).toBe('invalid_credentials');
    expect((await user.sendRequest(userEndpoints.getAccount)).errorCode).toBe('invalid_access_token');
    await expect.poll(() => socket.connected).toBe(false);
  });
});
