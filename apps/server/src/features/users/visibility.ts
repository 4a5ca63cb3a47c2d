import { type RawBuilder, sql } from 'kysely';

// Each function returns an SQL condition on the current row of `users`.

export function hasBlocked(viewerId: string): RawBuilder<boolean> {
  return sql`exists (select from blocks where blocker_id = users.id and blocked_id = ${viewerId})`;
}

function hasSavedContact(viewerId: string): RawBuilder<boolean> {
  return sql`exists (select from contacts where contacts.owner_id = users.id and contacts.user_id = ${viewerId})`;
}

export function isVisibleTo(
  viewerId: string,
  settingColumn: 'phone_visible' | 'last_seen_visible',
): RawBuilder<boolean> {
  const setting = sql.id('users', settingColumn);
  return sql`(
    users.id = ${viewerId}
    or (${setting} = 'everyone' or (${setting} = 'contacts' and ${hasSavedContact(viewerId)})) and not ${hasBlocked(viewerId)}
  )`;
}

/** Someone who already knows a user's number can find that user, unless the number is hidden from everyone. */
export function canBeFoundByPhone(viewerId: string): RawBuilder<boolean> {
  return sql`(users.phone_visible <> 'nobody' and not ${hasBlocked(viewerId)})`;
}
