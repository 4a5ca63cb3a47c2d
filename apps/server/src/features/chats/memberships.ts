import { ApiError, type ChatType, isAdminRole, type Role } from '@messenger/protocol';
import type { Database, Transaction } from '../../database/connection';

export interface Membership {
  chatId: string;
  userId: string;
  role: Role;
  chatType: ChatType;
  chatVersion: number;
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
    .select(['chatId', 'userId', 'role', 'chats.type as chatType', 'chats.version as chatVersion'])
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

export function assertAdmin({ chatId, userId, role }: Membership): void {
  if (!isAdminRole(role)) {
    throw new ApiError(
      'permission_denied',
      `user ${userId} has role ${role} in chat ${chatId}: expected owner or admin`,
    );
  }
}

/**
 * Runs operation as a member, in a transaction that holds the chat's row lock. That lock is taken
 * before any lock on the chat's memberships or messages, and it orders all changes to the chat.
 */
export function withChatLock<Result>(
  database: Database,
  chatId: string,
  userId: string,
  operation: (transaction: Transaction, membership: Membership) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await transaction.selectFrom('chats').select('id').where('id', '=', chatId).forNoKeyUpdate().execute();
    return operation(transaction, await requireMembership(transaction, chatId, userId));
  });
}
