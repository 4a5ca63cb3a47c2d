import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { getUserRoom, selectUserSockets } from '../../gateway/rooms';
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

/** Ends all access at once. The job in jobs.ts then leaves the groups and channels, one transaction for each. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  // The audience of a story can be notified only while the contacts exist.
  await deleteStoriesByAuthor(context, userId);
  const contacts = await context.database.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set(DELETED_USER_COLUMNS).where('id', '=', userId).execute();
    await deleteOwnedRows(transaction, userId);
    await transaction
      .insertInto('accountDeletions')
      .values({ userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return transaction.deleteFrom('contacts').where('userId', '=', userId).returning('ownerId').execute();
  });
  context.gateway.to(getUserRoom(userId)).disconnectSockets(true);

  // invalidateProfile no longer reaches the users who had saved userId.
  const contactOwnerIds = contacts.map((contact) => contact.ownerId);
  selectUserSockets(context.gateway, contactOwnerIds).emit('userChanged', { userId });
  await invalidateProfile(context, userId);
}
