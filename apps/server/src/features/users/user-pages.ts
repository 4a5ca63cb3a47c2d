import type { UserPage } from '@messenger/protocol';
import type { AliasableExpression } from 'kysely';
import type { Database } from '../../database/connection';
import { buildUserJson } from './profiles';

/** Returns one page of the users whose ids idQuery selects, in ascending order of id. */
export async function listUserPage(
  database: Database,
  viewerId: string,
  idQuery: AliasableExpression<{ id: string }>,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<UserPage> {
  let query = database
    .selectFrom(idQuery.as('selected'))
    .innerJoin('users', 'users.id', 'selected.id')
    .select(buildUserJson(viewerId).as('user'))
    .orderBy('selected.id')
    .limit(limit);
  if (cursor) query = query.where('selected.id', '>', cursor);
  const users = (await query.execute()).map((row) => row.user);
  return { users, nextCursor: users[limit - 1]?.id ?? null };
}
