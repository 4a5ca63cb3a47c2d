import { ApiError, type ChatType } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { getChatRoom, getUserRoom, selectRooms } from '../../gateway/rooms';
import { leaveChat } from '../chats/manage-members';
import { deleteStoriesByAuthor } from '../stories/delete-stories';
import { invalidateProfile } from '../users/profile-events';
import type { UserRow } from '../users/tables';

/** The row of `users` remains with these values, because messages refer to it. */
const DELETED_USER_COLUMNS: Partial<UserRow> = {
  isDeleted: true,
  email: null,
  isEmailVerified: false,
  phone: null,
  passwordHash: null,
  displayName: '',
  username: null,
  avatarKey: null,
  phoneVisible: 'nobody',
  lastSeenVisible: 'nobody',
  storyAudience: { type: 'contacts', userIds: [] },
};

/** A table with personal data needs one line here, or a foreign key that cascades from one of these tables. */
async function deleteOwnedRows(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
  await transaction.deleteFrom('emailCodes').where('userId', '=', userId).execute();
  await transaction.deleteFrom('contacts').where('ownerId', '=', userId).execute();
  await transaction.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  await transaction.deleteFrom('stories').where('authorId', '=', userId).execute();
  await transaction.deleteFrom('storyViews').where('viewerId', '=', userId).execute();
  await transaction.deleteFrom('storyMutes').where('userId', '=', userId).execute();
}

/** Returns the chats that userId was in. */
async function leaveGroupsAndChannels(
  context: ServerContext,
  userId: string,
): Promise<{ id: string; type: ChatType }[]> {
  const chats = await context.database
    .selectFrom('memberships')
    .innerJoin('chats', 'chats.id', 'memberships.chatId')
    .select(['chats.id', 'chats.type'])
    .where('userId', '=', userId)
    .where('type', '!=', 'direct')
    .execute();
  for (const chat of chats) {
    try {
      await leaveChat(context, userId, chat.id);
    } catch (error) {
      const isAlreadyRemoved = error instanceof ApiError && error.code === 'not_a_member';
      if (!isAlreadyRemoved) throw error;
    }
  }
  return chats;
}

export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  // Leaving comes first, so that after a failure the user can still sign in and repeat the request.
  const chats = await leaveGroupsAndChannels(context, userId);
  // The audience of a story can be notified only while the contacts exist.
  await deleteStoriesByAuthor(context, userId);
  const contacts = await context.database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set(DELETED_USER_COLUMNS).where('id', '=', userId).execute();
    await deleteOwnedRows(transaction, userId);
    return transaction.deleteFrom('contacts').where('userId', '=', userId).returning('ownerId').execute();
  });
  context.gateway.to(getUserRoom(userId)).disconnectSockets(true);
  // The user can have been added to a chat before the transaction committed.
  await leaveGroupsAndChannels(context, userId);

  // invalidateProfile no longer reaches the former groups and contacts.
  selectRooms(context.gateway, [
    ...chats.filter((chat) => chat.type === 'group').map((chat) => getChatRoom(chat.id)),
    ...contacts.map((contact) => getUserRoom(contact.ownerId)),
  ]).emit('userChanged', { userId });
  await invalidateProfile(context, userId);
}
