import type { Presence } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Gateway } from '../../gateway/gateway-types';
import { getPresenceRoom } from '../../gateway/rooms';
import { hasBlocked, isVisibleTo } from '../users/visibility';

/** The event and the leave are one synchronous step. A subscription made between them would end without an event. */
export function invalidateLocalPresence(gateway: Gateway, userId: string): void {
  const room = getPresenceRoom(userId);
  gateway.local.to(room).emit('presenceChanged', { userId });
  gateway.local.to(room).socketsLeave(room);
}

/** Ends every subscription to userId's presence. Each watcher asks again, so privacy is checked for each change. */
export function invalidatePresence(gateway: Gateway, userId: string): void {
  invalidateLocalPresence(gateway, userId);
  gateway.serverSideEmit('presenceInvalidated', userId);
}

function hasSharedChat(viewerId: string): RawBuilder<boolean> {
  return sql`exists (
    select from memberships
    join memberships viewers on viewers.chat_id = memberships.chat_id and viewers.user_id = ${viewerId}
    join chats on chats.id = memberships.chat_id and chats.type <> 'channel'
    where memberships.user_id = users.id
  )`;
}

/** With lastSeenVisible 'contacts', the user's other chat partners see the status but not lastSeenAt. */
export async function listPresences(
  database: Database,
  viewerId: string,
  userIds: string[],
): Promise<Presence[]> {
  const canSeeLastSeen = isVisibleTo(viewerId, 'last_seen_visible');
  const rows = await database
    .selectFrom('users')
    .leftJoin('presences', 'presences.userId', 'users.id')
    .select(['users.id', 'status', 'lastSeenAt', canSeeLastSeen.as('isLastSeenVisible')])
    .where('users.id', 'in', userIds)
    .where(
      sql<boolean>`(${canSeeLastSeen} or (
        users.last_seen_visible = 'contacts' and not ${hasBlocked(viewerId)} and ${hasSharedChat(viewerId)}
      ))`,
    )
    .execute();
  return rows.map(({ id, status, lastSeenAt, isLastSeenVisible }) => ({
    userId: id,
    status: status ?? 'offline',
    lastSeenAt: isLastSeenVisible ? lastSeenAt?.getTime() : undefined,
  }));
}
