import type { Presence } from '@messenger/protocol';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Gateway } from '../../gateway/gateway-types';
import { getPresenceRoom } from '../../gateway/rooms';
import { hasBlocked, isVisibleTo } from '../users/visibility';

/** Bounds the search for a user's message in a chat, which has no index on sender_id. */
const RECENT_MESSAGE_COUNT = 100;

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

/** Membership is not enough, because anyone can create a chat with any user. */
function hasWrittenInSharedChat(viewerId: string): RawBuilder<boolean> {
  return sql`exists (
    select from memberships
    join memberships viewers on viewers.chat_id = memberships.chat_id and viewers.user_id = ${viewerId}
    join chats on chats.id = memberships.chat_id and chats.type <> 'channel'
    where memberships.user_id = users.id and (
      select true from messages
      where messages.chat_id = viewers.chat_id and messages.seq > chats.last_seq - ${RECENT_MESSAGE_COUNT}
        and messages.sender_id = memberships.user_id and messages.kind <> 'system'
      order by messages.seq desc limit 1
    )
  )`;
}

/** With lastSeenVisible 'contacts', those to whom the user has written see the status but not lastSeenAt. */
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
        users.last_seen_visible = 'contacts' and not ${hasBlocked(viewerId)} and ${hasWrittenInSharedChat(viewerId)}
      ))`,
    )
    .execute();
  return rows.map(({ id, status, lastSeenAt, isLastSeenVisible }) => ({
    userId: id,
    status: status ?? 'offline',
    lastSeenAt: isLastSeenVisible ? lastSeenAt?.getTime() : undefined,
  }));
}
