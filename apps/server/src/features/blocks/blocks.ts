import { ApiError, BLOCK_PAGE_SIZE, getDirectChatId, type User, type UserPage } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { invalidateRelationship } from '../users/profile-events';
import { getUser } from '../users/profiles';
import { listUserPage } from '../users/user-pages';

export function listBlockedUsers(database: Database, blockerId: string, cursor?: string): Promise<UserPage> {
  const idQuery = database.selectFrom('blocks').select('blockedId as id').where('blockerId', '=', blockerId);
  return listUserPage(database, blockerId, idQuery, { cursor, limit: BLOCK_PAGE_SIZE });
}

export async function blockUser(context: ServerContext, blockerId: string, blockedId: string): Promise<User> {
  if (blockedId === blockerId) throw new ApiError('validation_failed', 'userId must name another user');
  const user = await getUser(context.database, blockerId, blockedId);
  await context.database
    .insertInto('blocks')
    .values({ blockerId, blockedId, directChatId: getDirectChatId(blockerId, blockedId) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  invalidateRelationship(context, blockerId, blockedId);
  return { ...user, isBlocked: true };
}

export async function unblockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<User> {
  const { numDeletedRows } = await context.database
    .deleteFrom('blocks')
    .where((builder) => builder.and({ blockerId, blockedId }))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) invalidateRelationship(context, blockerId, blockedId);
  return getUser(context.database, blockerId, blockedId);
}
