import type { User } from '@messenger/protocol';
import { dequal } from 'dequal';
import type { ClientContext } from '../../client';
import type { Transaction } from '../../database/local-database';
import { queryOutboxItems } from '../../outbox/outbox-items';

export const CONTACTS_QUEUE_ID = 'contacts';

/** Stages profiles from the server. Unsent contact changes are applied here, because search reads the table's columns. */
async function stageUsers(
  { database }: ClientContext,
  transaction: Transaction,
  users: User[],
): Promise<void> {
  const pendingNameByUserId = new Map<string, string | undefined>();
  for (const { action } of await queryOutboxItems(database, CONTACTS_QUEUE_ID)) {
    if (action.type === 'setContactName') pendingNameByUserId.set(action.userId, action.name);
  }
  for (const user of users) {
    transaction.saveValue(
      database.users,
      pendingNameByUserId.has(user.id) ? { ...user, contactName: pendingNameByUserId.get(user.id) } : user,
    );
  }
}

/** Stages the profiles that are not cached. One that differs from the cache can be older, so it is fetched again. */
export async function stageUncachedUsers(
  context: ClientContext,
  transaction: Transaction,
  users: User[],
): Promise<void> {
  const cachedUsers = await context.database.users.findByIds(users.map((user) => user.id));
  const cachedUserById = new Map(cachedUsers.map((user) => [user.id, user]));
  const uncachedUsers = users.filter((user) => !cachedUserById.has(user.id));
  const changedUsers = users.filter((user) => !dequal(user, cachedUserById.get(user.id) ?? user));
  context.usersInvalidated.next(changedUsers.map((user) => user.id));
  await stageUsers(context, transaction, uncachedUsers);
}

export function storeUsers(context: ClientContext, users: User[]): Promise<void> {
  return context.database.runTransaction((transaction) => stageUsers(context, transaction, users));
}
