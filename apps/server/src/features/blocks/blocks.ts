import { ApiError, BLOCK_PAGE_SIZE, type BlockPage, getDirectChatId, type User } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { invalidateRelationship } from '../users/profile-events';
import { buildUserJson, getUser } from '../users/profiles';

export async function listBlockedUsers(
  database: Database,
  blockerId: string,
  cursor?: string,
): Promise<BlockPage> {
  let query = database
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(buildUserJson(blockerId).as('user'))
    .where('blockerId', '=', blockerId)
    .orderBy('blockedId')
    .limit(BLOCK_PAGE_SIZE);
  if (cursor) query = query.where('blockedId', '>', cursor);
  const users = (await query.execute()).map((row) => row.user);
  return { users, nextCursor: users[BLOCK_PAGE_SIZE - 1]?.id ?? null };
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
