import { ApiError, normalizeUsername, parsePhoneNumber, type User } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import { canBeFoundByPhone, isVisibleTo } from './visibility';

export const MAX_SEARCH_RESULT_COUNT = 20;

/** The row of `users` as viewerId may see it. Every profile in a response is built by this expression. */
export function buildUserJson(viewerId: string): RawBuilder<User> {
  return sql`
    jsonb_build_object('id', users.id, 'displayName', users.display_name, 'username', users.username)
    || jsonb_strip_nulls(jsonb_build_object(
      'phone', case when ${isVisibleTo(viewerId, 'phone_visible')} then users.phone end,
      'contactName', (select name from contacts where contacts.owner_id = ${viewerId} and contacts.user_id = users.id),
      'isBlocked', (select true from blocks where blocker_id = ${viewerId} and blocked_id = users.id),
      'avatarKey', users.avatar_key,
      'isDeleted', nullif(users.is_deleted, false)
    ))`;
}

export async function listUsers(database: Database, viewerId: string, userIds: string[]): Promise<User[]> {
  const rows = await database
    .selectFrom('users')
    .select(buildUserJson(viewerId).as('user'))
    .where('id', 'in', userIds)
    .execute();
  return rows.map((row) => row.user);
}

export async function getUser(database: Database, viewerId: string, userId: string): Promise<User> {
  const [user] = await listUsers(database, viewerId, [userId]);
  if (!user) throw new ApiError('user_not_found', `user ${userId} does not exist`);
  return user;
}

/** Selects the rows of `users` or `chats` whose username starts with query. */
export function matchesUsernamePrefix(query: string): RawBuilder<boolean> {
  const prefix = normalizeUsername(query).toLowerCase();
  return prefix === '' ? sql`false` : sql`starts_with(lower(username), ${prefix})`;
}

/** The sort order of the text_pattern_ops indexes on usernames. */
export const usernameOrder = sql`lower(username) using ~<~`;

/** Matches a complete phone number, or else the start of a username. */
export async function searchUsers(database: Database, viewerId: string, query: string): Promise<User[]> {
  const phone = parsePhoneNumber(query);
  const rows = await database
    .selectFrom('users')
    .select(buildUserJson(viewerId).as('user'))
    .where(
      phone
        ? sql<boolean>`users.phone = ${phone} and ${canBeFoundByPhone(viewerId)}`
        : matchesUsernamePrefix(query),
    )
    .where('id', '!=', viewerId)
    .orderBy(usernameOrder)
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
  return rows.map((row) => row.user);
}
