import { ApiError, canPost, type ChatType, type Role } from '@messenger/protocol';
import type { Database } from '../../database/connection';

/** A user's membership, with the fields of its chat that rules depend on. */
export interface Membership {
  chatId: string;
  userId: string;
  role: Role;
  type: ChatType;
  chatVersion: number;
  pinnedMessageId: string | null;
}

/** The error is the same for a chat that does not exist, so it reveals nothing about other users' chats. */
export function createNotAMemberError(chatId: string, userId: string): ApiError {
  return new ApiError('not_a_member', `user ${userId} is not a member of chat ${chatId}`);
}

export function findMembership(
  database: Database,
  chatId: string,
  userId: string,
): Promise<Membership | undefined> {
  return database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .select(['chatId', 'userId', 'role', 'type', 'chats.version as chatVersion', 'pinnedMessageId'])
    .where((builder) => builder.and({ chatId, userId }))
    .executeTakeFirst();
}

export async function requireMembership(
  database: Database,
  chatId: string,
  userId: string,
): Promise<Membership> {
  const membership = await findMembership(database, chatId, userId);
  if (!membership) throw createNotAMemberError(chatId, userId);
  return membership;
}

/** action completes the message "… cannot <action>". */
export function assertPermission(
  isAllowed: boolean,
  { chatId, type, role }: Membership,
  action: string,
): void {
  if (!isAllowed) {
    throw new ApiError('permission_denied', `role ${role} in ${type} chat ${chatId} cannot ${action}`);
  }
}

/** Throws if chatId is a direct chat in which either user has blocked the other. */
export async function assertNotBlocked(database: Database, chatId: string): Promise<void> {
  const block = await database
    .selectFrom('blocks')
    .select('blockerId')
    .where('directChatId', '=', chatId)
    .executeTakeFirst();
  if (block) throw new ApiError('blocked', `a user of direct chat ${chatId} has blocked the other`);
}

export async function assertCanPost(database: Database, membership: Membership): Promise<void> {
  assertPermission(canPost(membership), membership, 'post');
  await assertNotBlocked(database, membership.chatId);
}
