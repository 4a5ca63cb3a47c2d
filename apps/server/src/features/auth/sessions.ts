import { ApiError, type Device, type Session, type Tokens } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { getSessionRoom, selectRooms } from '../../gateway/rooms';
import { serializeAccount } from '../users/accounts';
import type { UserRow } from '../users/tables';
import { type Identity, issueTokens, verifyRefreshToken } from './tokens';

/** Reads the credentials again under a lock, so that a sign-in in progress cannot outlive a revocation. */
export async function createSession(
  context: ServerContext,
  user: UserRow,
  deviceName?: string,
): Promise<Session> {
  const now = context.clock.now();
  const session = await context.database.transaction().execute(async (transaction) => {
    const { passwordHash, isDeleted, isSuspended } = await transaction
      .selectFrom('users')
      .select(['passwordHash', 'isDeleted', 'isSuspended'])
      .where('id', '=', user.id)
      .forShare()
      .executeTakeFirstOrThrow();
    if (isDeleted || passwordHash !== user.passwordHash) {
      throw new ApiError('invalid_credentials', 'credentials changed during sign-in');
    }
    if (isSuspended) throw new ApiError('account_suspended', `user ${user.id} is suspended`);
    return transaction
      .insertInto('sessions')
      .values({ userId: user.id, deviceName, createdAt: now, refreshedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
  });
  const tokens = await issueTokens(context, { userId: user.id, sessionId: session.id, generation: 0 });
  return { ...tokens, user: serializeAccount(user) };
}

/** Accepts the session's newest refresh token, and the one before it in case the previous response was lost. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  const claims = await verifyRefreshToken(context, refreshToken);
  const nextGeneration = claims.generation + 1;
  const { numUpdatedRows } = await context.database
    .updateTable('sessions')
    .set({ refreshGeneration: nextGeneration, refreshedAt: context.clock.now() })
    .where('id', '=', claims.sessionId)
    // The stored generation is below the token's only in a database that was restored from a backup.
    .where('refreshGeneration', '<=', nextGeneration)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) {
    throw new ApiError('invalid_refresh_token', 'refreshToken is revoked or superseded');
  }
  return issueTokens(context, { ...claims, generation: nextGeneration });
}

export async function listDevices(database: Database, { userId, sessionId }: Identity): Promise<Device[]> {
  const sessions = await database
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy((builder) => builder('id', '=', sessionId), 'desc')
    .orderBy('refreshedAt', 'desc')
    .execute();
  return sessions.map((session) => ({
    sessionId: session.id,
    name: session.deviceName,
    createdAt: session.createdAt.getTime(),
    refreshedAt: session.refreshedAt.getTime(),
    isCurrent: session.id === sessionId,
  }));
}

export function disconnectSessions(context: ServerContext, sessionIds: string[]): void {
  selectRooms(context.gateway, sessionIds.map(getSessionRoom)).disconnectSockets(true);
}

export async function revokeSession(
  context: ServerContext,
  userId: string,
  sessionId: string,
): Promise<void> {
  const sessions = await context.database
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .where('userId', '=', userId)
    .returning('id')
    .execute();
  disconnectSessions(
    context,
    sessions.map((session) => session.id),
  );
}

export function createRevokedSessionError(sessionId: string): ApiError {
  return new ApiError('invalid_access_token', `session ${sessionId} is revoked`);
}

export async function assertSessionExists(database: Database, sessionId: string): Promise<void> {
  const session = await database
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw createRevokedSessionError(sessionId);
}
