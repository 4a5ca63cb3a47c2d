import { ApiError } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { getUserRow } from '../users/accounts';
import type { UserRow } from '../users/tables';
import { verifyPassword } from './passwords';
import { assertSessionExists, disconnectSessions } from './sessions';

type CredentialChanges = Partial<Pick<UserRow, 'passwordHash' | 'isEmailVerified' | 'isSuspended'>>;

/** Updates the credentials and, in the same transaction, revokes every session except retainedSessionId. */
export async function replaceCredentials(
  context: ServerContext,
  userId: string,
  changes: CredentialChanges,
  retainedSessionId: string | null,
): Promise<UserRow> {
  const { user, revokedSessions } = await context.database.transaction().execute(async (transaction) => {
    const user = await transaction
      .updateTable('users')
      .set(changes)
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    // A concurrent change can have revoked the caller's session while this one waited for the row lock.
    if (retainedSessionId) await assertSessionExists(transaction, retainedSessionId);
    const revokedSessions = await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', 'is distinct from', retainedSessionId)
      .returning('id')
      .execute();
    return { user, revokedSessions };
  });
  disconnectSessions(
    context,
    revokedSessions.map((session) => session.id),
  );
  return user;
}

/** Re-authenticates a signed-in user. An account without a password never passes. */
export async function assertCurrentPassword(
  context: ServerContext,
  userId: string,
  password: string,
): Promise<void> {
  const user = await getUserRow(context.database, userId);
  await context.rateLimiter.consumePoint('passwordPerAccount', user.id);
  if (!(await verifyPassword(user.passwordHash, password))) {
    throw new ApiError('wrong_password', `password does not match the password of user ${user.id}`);
  }
}
