import { type Account, ApiError, type Session } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { getUserRow, updateAccount } from '../users/accounts';
import { consumeCode } from './codes';
import { replaceCredentials } from './credentials';
import { hashPassword } from './passwords';
import { createSession } from './sessions';

interface CodeCredentials {
  email: string;
  code: string;
  deviceName?: string;
}

export async function signInWithCode(
  context: ServerContext,
  { email, code, deviceName }: CodeCredentials,
): Promise<Session> {
  const user = await consumeCode(context, email, 'signIn', code);
  if (user.isEmailVerified) return createSession(context, user, deviceName);

  // Anyone can sign up with an address that they do not own, so the existing password and sessions are untrusted.
  const verifiedUser = await replaceCredentials(
    context,
    user.id,
    { passwordHash: null, isEmailVerified: true },
    null,
  );
  return createSession(context, verifiedUser, deviceName);
}

export async function resetPassword(
  context: ServerContext,
  { email, code, newPassword, deviceName }: CodeCredentials & { newPassword: string },
): Promise<Session> {
  const { id } = await consumeCode(context, email, 'resetPassword', code);
  const passwordHash = await hashPassword(newPassword);
  const user = await replaceCredentials(context, id, { passwordHash, isEmailVerified: true }, null);
  return createSession(context, user, deviceName);
}

export async function verifyEmail(context: ServerContext, userId: string, code: string): Promise<Account> {
  const { email } = await getUserRow(context.database, userId);
  if (!email) throw new ApiError('invalid_code', `user ${userId} has no e-mail address`);
  await consumeCode(context, email, 'verifyEmail', code);
  return updateAccount(context, userId, { isEmailVerified: true });
}
