import { idSchema, MAX_USER_LOOKUP_COUNT, userEndpoints, userParamsSchema } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { processInBatches } from '../../process-in-batches';
import { storeUsers } from './store-users';

/** Fetches each referenced profile once per connection, and again after a userChanged event. */
export function startUserSync(context: ClientContext): void {
  const { api, database, gateway, lifetime, usersInvalidated, usersReferenced } = context;
  const referencedIds = new Set<string>();
  const staleIds = new Set<string>();

  const fetchTask = new BackgroundTask(context, lifetime, async () => {
    if (!gateway.isConnected()) return;
    await processInBatches(staleIds, MAX_USER_LOOKUP_COUNT, async (userIds) => {
      const { users } = await api.sendRequest(userEndpoints.listUsers, { body: { userIds } });
      await storeUsers(context, users);
    });
  });

  function fetchUsers(userIds: string[]): void {
    userIds.forEach((userId) => staleIds.add(userId));
    if (staleIds.size > 0) fetchTask.requestRun();
  }

  function fetchNewlyReferencedUsers(userIds: string[]): void {
    // An id can come from a link, and a malformed one would fail its whole batch.
    const newIds = userIds.filter(
      (userId) => !referencedIds.has(userId) && idSchema.safeParse(userId).success,
    );
    newIds.forEach((userId) => referencedIds.add(userId));
    if (newIds.length > 0) fetchUsers(newIds);
  }

  // A number that was hidden while this device was offline must leave the cache even if its profile is never shown.
  const reconnectTask = new BackgroundTask(context, lifetime, async () => {
    const usersWithPhone = await database.users.queryValues(
      Q.where('is_contact', false),
      Q.where('has_phone', true),
    );
    fetchUsers([...referencedIds, ...usersWithPhone.map((user) => user.id)]);
  });

  lifetime.add(usersReferenced.subscribe(fetchNewlyReferencedUsers));
  lifetime.add(usersInvalidated.subscribe(fetchUsers));
  lifetime.add(gateway.connected.subscribe(() => reconnectTask.requestRun()));
  gateway.addEventListener('userChanged', userParamsSchema, ({ userId }) => fetchUsers([userId]));
}
