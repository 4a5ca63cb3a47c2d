import { type Account, ApiError, isEmailLogin, type Session } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { findUserByLogin, getUserRow, serializeAccount } from '../users/accounts';
import { consumeUserCode } from './codes';
import { assertCurrentPassword, replaceCredentials } from './credentials';
import { hashPassword, verifyPassword } from './passwords';
import { createSession } from './sessions';
import type { Identity } from './tokens';

interface PasswordCredentials {
  login: string;
  password: string;
  deviceName?: string;
}

interface PasswordChange {
  currentPassword?: string;
  code?: string;
  newPassword: string;
}

export async function signUp(
  context: ServerContext,
  { login, password, deviceName }: PasswordCredentials,
): Promise<Session> {
  const user = await context.database
    .insertInto('users')
    .values({
      ...(isEmailLogin(login) ? { email: login } : { phone: login }),
      passwordHash: await hashPassword(password),
      createdAt: context.clock.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new ApiError('login_taken', 'an account with this login exists');
  return createSession(context, user, deviceName);
}

export async function signInWithPassword(
  context: ServerContext,
  { login, password, deviceName }: PasswordCredentials,
): Promise<Session> {
  const user = await findUserByLogin(context.database, login);
  const isPasswordValid = await verifyPassword(user?.passwordHash, password);
  if (!user || !isPasswordValid) throw new ApiError('invalid_credentials', 'login or password is incorrect');
  return createSession(context, user, deviceName);
}

export async function changePassword(
  context: ServerContext,
  { userId, sessionId }: Identity,
  { currentPassword = '', code = '', newPassword }: PasswordChange,
): Promise<Account> {
  const user = await getUserRow(context.database, userId);
  if (user.passwordHash === null && user.email !== null) {
    await consumeUserCode(context, { userId, email: user.email, purpose: 'resetPassword' }, code);
  } else {
    await assertCurrentPassword(context, userId, currentPassword);
  }
  const passwordHash = await hashPassword(newPassword);
  return serializeAccount(await replaceCredentials(context, userId, { passwordHash }, sessionId));
}
