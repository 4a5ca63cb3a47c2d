import { ApiError, canManageMember, isAdminRole, type Role } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { getChatRoom, getUserRoom } from '../../gateway/rooms';
import { resignOpenGame } from '../games/update-game';
import { adjustMemberCount, announceMembershipChange, getOrdinaryRole } from './add-members';
import { changeChatAsMember, type ChatChange, invalidateChat } from './chat-change';
import { markChatDeleted } from './delete-chat';
import { assertPermission, findMembership, type Membership } from './memberships';

async function updateRole(change: ChatChange, userId: string, role: Role): Promise<void> {
  const { transaction, chatId } = change;
  await transaction
    .updateTable('memberships')
    .set({ role })
    .where((builder) => builder.and({ chatId, userId }))
    .execute();
  invalidateChat(change, [userId]);
}

async function deleteMembership(change: ChatChange, userId: string): Promise<void> {
  const { transaction, chatId } = change;
  await transaction
    .deleteFrom('memberships')
    .where((builder) => builder.and({ chatId, userId }))
    .execute();
  await adjustMemberCount(change, -1);
  change.afterCommit((gateway) => gateway.to(getUserRoom(userId)).socketsLeave(getChatRoom(chatId)));
  invalidateChat(change, [userId]);
  await resignOpenGame(change, userId);
}

/** The longest-serving admin, else member, becomes the owner. A chat without members is deleted. */
async function replaceOwner(change: ChatChange, previousOwner: Membership): Promise<void> {
  const successor = await change.transaction
    .selectFrom('memberships')
    .select('userId')
    .where('chatId', '=', change.chatId)
    .orderBy(sql`role = 'admin'`, 'desc')
    .orderBy('joinedAt')
    .orderBy('joinedSeq')
    .limit(1)
    .executeTakeFirst();
  if (!successor) return markChatDeleted(change);
  await updateRole(change, successor.userId, 'owner');
  await announceMembershipChange(change, previousOwner, {
    type: 'ownerChanged',
    userIds: [successor.userId],
  });
}

/**
 * A channel join holds a key share lock on the chat while it waits for member_counts. Deleting the chat
 * conflicts with that lock, so a change that can end in deletion must call this before it updates member_counts.
 */
async function lockChatAgainstJoins({ transaction, chatId }: ChatChange): Promise<void> {
  await transaction.selectFrom('chats').select('id').where('id', '=', chatId).forUpdate().execute();
}

export function leaveChat(context: ServerContext, userId: string, chatId: string): Promise<void> {
  return changeChatAsMember(context, chatId, userId, async (change, membership) => {
    assertPermission(membership.type !== 'direct', membership, 'leave');
    if (membership.role === 'owner') await lockChatAgainstJoins(change);
    await deleteMembership(change, userId);
    await announceMembershipChange(change, membership, { type: 'memberLeft' });
    if (membership.role === 'owner') await replaceOwner(change, membership);
  });
}

export function removeMember(
  context: ServerContext,
  actorId: string,
  chatId: string,
  userId: string,
): Promise<void> {
  if (userId === actorId) return leaveChat(context, userId, chatId);
  return changeChatAsMember(context, chatId, actorId, async (change, actor) => {
    assertPermission(isAdminRole(actor.role), actor, 'remove members');
    const member = await findMembership(change.transaction, chatId, userId);
    if (!member) return;
    assertPermission(
      canManageMember(actor.role, member.role),
      actor,
      `remove a user with role ${member.role}`,
    );
    await deleteMembership(change, userId);
    await announceMembershipChange(change, actor, { type: 'memberRemoved', userIds: [userId] });
  });
}

export function setMemberRole(
  context: ServerContext,
  actorId: string,
  { chatId, userId }: { chatId: string; userId: string },
  isAdmin: boolean,
): Promise<void> {
  return changeChatAsMember(context, chatId, actorId, async (change, actor) => {
    assertPermission(isAdminRole(actor.role), actor, 'change roles');
    const member = await findMembership(change.transaction, chatId, userId);
    if (!member) throw new ApiError('user_not_found', `chat ${chatId} has no member ${userId}`);
    if (isAdminRole(member.role) === isAdmin) return;
    assertPermission(canManageMember(actor.role, member.role), actor, `change the role ${member.role}`);
    await updateRole(change, userId, isAdmin ? 'admin' : getOrdinaryRole(actor.type));
    await announceMembershipChange(change, actor, {
      type: isAdmin ? 'adminPromoted' : 'adminDemoted',
      userIds: [userId],
    });
  });
}
