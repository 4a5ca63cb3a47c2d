import {
  ApiError,
  type ChatType,
  isAdminRole,
  MAX_GROUP_MEMBER_COUNT,
  type Role,
  type SystemEvent,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { getChatRoom, selectUserSockets } from '../../gateway/rooms';
import { addSystemMessage } from '../messages/add-message';
import { hasBlocked } from '../users/visibility';
import { changeChatAsMember, type ChatChange, invalidateChat } from './chat-change';
import { assertPermission, type Membership } from './memberships';

export function getOrdinaryRole(type: ChatType): Role {
  return type === 'channel' ? 'subscriber' : 'member';
}

export async function assertCanAddUsers(
  database: Database,
  actorId: string,
  userIds: string[],
): Promise<void> {
  const users = await database
    .selectFrom('users')
    .select(hasBlocked(actorId).as('hasBlockedActor'))
    .where(sql<boolean>`id = any(${userIds}) and not is_deleted`)
    .execute();
  if (users.length < new Set(userIds).size) {
    throw new ApiError('user_not_found', 'the ids contain an unknown user');
  }
  if (users.some((user) => user.hasBlockedActor)) {
    throw new ApiError('blocked', `one of the users has blocked user ${actorId}`);
  }
}

/** Returns the new count. */
export async function adjustMemberCount(
  { transaction, chatId }: ChatChange,
  difference: number,
): Promise<number> {
  const { memberCount } = await transaction
    .insertInto('memberCounts')
    .values({ chatId, memberCount: difference })
    .onConflict((conflict) =>
      conflict.column('chatId').doUpdateSet({ memberCount: sql`member_counts.member_count + ${difference}` }),
    )
    .returning('memberCount')
    .executeTakeFirstOrThrow();
  return memberCount;
}

/** Adds the users who are not yet members, with nothing unread, and returns their ids. */
export async function insertMemberships(
  change: ChatChange,
  userIds: string[],
  role: Role,
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const { transaction, chatId, now } = change;
  const { type, lastSeq } = await transaction
    .selectFrom('chats')
    .select(['type', 'lastSeq'])
    .where('id', '=', chatId)
    .executeTakeFirstOrThrow();
  const columns = {
    chatId,
    role,
    joinedAt: now,
    joinedSeq: lastSeq,
    lastDeliveredSeq: lastSeq,
    lastReadSeq: lastSeq,
  };
  const rows = await transaction
    .insertInto('memberships')
    .values(userIds.map((userId) => ({ ...columns, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('userId')
    .execute();

  const memberCount = await adjustMemberCount(change, rows.length);
  if (type === 'group' && memberCount > MAX_GROUP_MEMBER_COUNT) {
    throw new ApiError(
      'group_full',
      `group ${chatId} would have ${memberCount} members: the limit is ${MAX_GROUP_MEMBER_COUNT}`,
    );
  }

  const addedUserIds = rows.map((row) => row.userId);
  change.afterCommit((gateway) => selectUserSockets(gateway, addedUserIds).socketsJoin(getChatRoom(chatId)));
  invalidateChat(change, addedUserIds);
  return addedUserIds;
}

export function addMembers(
  context: ServerContext,
  actorId: string,
  chatId: string,
  userIds: string[],
): Promise<void> {
  return changeChatAsMember(context, chatId, actorId, async (change, actor) => {
    assertPermission(isAdminRole(actor.role), actor, 'add members');
    await assertCanAddUsers(change.transaction, actorId, userIds);
    const addedUserIds = await insertMemberships(change, userIds, getOrdinaryRole(actor.type));
    if (addedUserIds.length > 0) {
      await announceMembershipChange(change, actor, { type: 'membersAdded', userIds: addedUserIds });
    }
  });
}

/** Records event in a group. A channel records nothing, because only its admins may know who subscribes. */
export async function announceMembershipChange(
  change: ChatChange,
  actor: Pick<Membership, 'userId' | 'type'>,
  event: SystemEvent,
): Promise<void> {
  if (actor.type !== 'group') return;
  await addSystemMessage(change, actor.userId, event);
  invalidateChat(change);
}
