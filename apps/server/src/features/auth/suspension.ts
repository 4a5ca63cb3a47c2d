import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { replaceCredentials } from './credentials';

/** Revokes every session of userId. createSession then refuses new ones. */
export async function suspendAccount(context: ServerContext, userId: string): Promise<void> {
  await replaceCredentials(context, userId, { isSuspended: true }, null);
  context.logger.info({ userId }, 'account suspended');
}

/** Returns false if userId names no suspended account. */
export async function unsuspendAccount(database: Database, userId: string): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('users')
    .set({ isSuspended: false })
    .where((builder) => builder.and({ id: userId, isSuspended: true }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}
