import { authEndpoints } from '@messenger/protocol';
import { sendCode } from '../../src/features/auth/codes';
import { createHttpClient } from './http-client';

/** Returns the code in the newest mail to email. */
export function readMailedCode(server, email) {
  const code = server.mails.findLast((mail) => mail.to === email)?.subject.match(/\d+/)?.[0];
  if (!code) throw new Error(`no code was mailed to ${email}`);
  return code;
}

export async function requestMailedCode(server, email, purpose) {
  await createHttpClient(server).callEndpoint(authEndpoints.requestCode, { body: { email, purpose } });
  return readMailedCode(server, email);
}

/** Stores and returns a valid code without an SMTP connection, which takes over 100 ms. */
export async function issueCode(server, email, purpose) {
  const mailer = { sendMail: async (mail) => server.mails.push(mail) };
  await sendCode({ ...server.context, mailer }, email, purpose);
  return readMailedCode(server, email);
}
