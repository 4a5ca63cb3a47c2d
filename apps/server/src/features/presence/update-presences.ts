import { sql } from 'kysely';
import type { ServerServices } from '../../context';
import type { Transaction } from '../../database/connection';
import { invalidatePresence } from './presence-queries';

export interface UserActivity {
  userId: string;
  seenAt: Date;
}

/** Returns the users whose status changed. */
async function recomputeStatuses(transaction: Transaction, activities: UserActivity[]): Promise<string[]> {
  // This locks the users' rows in id order, so the next statement sees the connections that other nodes committed.
  await sql`
    insert into presences (user_id, last_seen_at)
    select "userId", max("seenAt")
    from json_to_recordset(${JSON.stringify(activities)}) as activities ("userId" uuid, "seenAt" timestamptz)
    group by "userId" order by "userId"
    on conflict (user_id) do update set last_seen_at = greatest(presences.last_seen_at, excluded.last_seen_at)
  `.execute(transaction);

  const { rows } = await sql<{ userId: string }>`
    with computed as (
      select user_id, (
        select case
          when bool_or(left_at is null and device_kind = 'phone') then 'online'
          when bool_or(left_at is null) then 'desktop'
          when count(*) > 0 then presences.status
          else 'offline'
        end
        from connections where connections.user_id = presences.user_id
      ) as status
      from presences where user_id = any(${activities.map((activity) => activity.userId)})
    )
    update presences set status = computed.status from computed
    where presences.user_id = computed.user_id and presences.status <> computed.status
    returning presences.user_id
  `.execute(transaction);
  return rows.map((row) => row.userId);
}

/** Runs changeConnections, and in the same transaction updates the presence of the users that it returns. */
export async function updatePresences(
  { database, gateway }: ServerServices,
  changeConnections: (transaction: Transaction) => Promise<UserActivity[]>,
): Promise<void> {
  const changedUserIds = await database.transaction().execute(async (transaction) => {
    const activities = await changeConnections(transaction);
    return activities.length > 0 ? recomputeStatuses(transaction, activities) : [];
  });
  for (const userId of changedUserIds) invalidatePresence(gateway, userId);
}
