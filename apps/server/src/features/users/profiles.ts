import { ApiError, normalizeUsername, parsePhoneNumber, type User } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';

const MAX_SEARCH_RESULT_COUNT = 20;

function isPhoneVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql`(users.id = ${viewerId} or users.phone_visible = 'everyone')`;
}

/** The row of `users` as viewerId may see it. Every profile in a response is built by this expression. */
export function buildUserJson(viewerId: string): RawBuilder<User> {
  return sql`
    jsonb_build_object('id', users.id, 'displayName', users.display_name, 'username', users.username)
    || jsonb_strip_nulls(jsonb_build_object(
      'phone', case when ${isPhoneVisibleTo(viewerId)} then users.phone end
    ))`;
}

export async function getUser(database: Database, viewerId: string, userId: string): Promise<User> {
  const row = await database
    .selectFrom('users')
    .select(buildUserJson(viewerId).as('user'))
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!row) throw new ApiError('user_not_found', `user ${userId} does not exist`);
  return row.user;
}

/** Matches a complete phone number that viewerId may see, or else the start of a username. */
export async function searchUsers(database: Database, viewerId: string, query: string): Promise<User[]> {
  const phone = parsePhoneNumber(query);
  const usernamePrefix = normalizeUsername(query).toLowerCase();
  if (usernamePrefix === '') return [];

  const rows = await database
    .selectFrom('users')
    .select(buildUserJson(viewerId).as('user'))
    .where(
      phone
        ? sql<boolean>`users.phone = ${phone} and ${isPhoneVisibleTo(viewerId)}`
        : sql<boolean>`starts_with(lower(users.username), ${usernamePrefix})`,
    )
    .where('id', '!=', viewerId)
    // This operator is the sort order of the text_pattern_ops index.
    .orderBy(sql`lower(users.username) using ~<~`)
    .limit(MAX_SEARCH_RESULT_COUNT)
    .execute();
  return rows.map((row) => row.user);
}
