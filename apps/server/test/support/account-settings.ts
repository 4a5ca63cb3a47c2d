import { blockEndpoints, userEndpoints } from '@messenger/protocol';
import { decodeJwt } from 'jose';
import { sendUserCode } from '../../src/features/auth/codes';
import { readMailedCode } from './mailed-codes';

export function getSessionId(user) {
  return decodeJwt(user.accessToken).sessionId;
}

/** Stores and returns a valid code without an SMTP connection. */
export async function issueEmailChangeCode(server, userId, email) {
  const mailer = { sendMail: async (mail) => server.mails.push(mail) };
  await sendUserCode({ ...server.context, mailer }, { userId, email, purpose: 'changeEmail' });
  return readMailedCode(server, email);
}

export function blockUser(blocker, user) {
  return blocker.callEndpoint(blockEndpoints.blockUser, { params: { userId: user.id } });
}

export async function getProfile(viewer, user) {
  return (await viewer.callEndpoint(userEndpoints.getUser, { params: { userId: user.id } })).user;
}
