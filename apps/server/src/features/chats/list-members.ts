import { canListMembers, MAX_GROUP_MEMBER_COUNT, type Member, MEMBER_PAGE_SIZE } from '@messenger/protocol';
import type { Database } from '../../database/connection';
import { buildUserJson } from '../users/profiles';
import { assertPermission, requireMembership } from './memberships';

export async function listMembers(
  database: Database,
  viewerId: string,
  chatId: string,
  cursor?: string,
): Promise<{ members: Member[]; nextCursor: string | null }> {
  const viewer = await requireMembership(database, chatId, viewerId);
  assertPermission(canListMembers(viewer), viewer, 'list the members');

  const allMembers = database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['role', buildUserJson(viewerId).as('user')])
    .where('chatId', '=', chatId);
  const admins = cursor
    ? []
    : await allMembers
        .where('role', 'in', ['owner', 'admin'])
        .orderBy('role', 'desc')
        .limit(MAX_GROUP_MEMBER_COUNT)
        .execute();

  let pageQuery = allMembers
    .where('role', 'in', ['member', 'subscriber'])
    .orderBy('memberships.userId')
    .limit(MEMBER_PAGE_SIZE);
  if (cursor) pageQuery = pageQuery.where('memberships.userId', '>', cursor);
  const page = await pageQuery.execute();
  return { members: [...admins, ...page], nextCursor: page[MEMBER_PAGE_SIZE - 1]?.user.id ?? null };
}
