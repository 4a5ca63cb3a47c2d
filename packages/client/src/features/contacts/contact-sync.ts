import { contactEndpoints } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { storeUsers } from '../users/store-users';

const DIGEST_KEY = 'contactsDigest';

async function fetchAllContacts(context: ClientContext): Promise<void> {
  const { api, database } = context;
  const previousContacts = await database.users.queryValues(Q.where('is_contact', true));
  const listedIds = new Set<string>();
  let cursor: string | undefined;
  do {
    const { users, nextCursor } = await api.sendRequest(contactEndpoints.listContacts, {
      querystring: { cursor },
    });
    await storeUsers(context, users);
    users.forEach((user) => listedIds.add(user.id));
    cursor = nextCursor ?? undefined;
  } while (cursor);

  const removedContacts = previousContacts.filter((user) => !listedIds.has(user.id));
  await storeUsers(
    context,
    removedContacts.map((user) => ({ ...user, contactName: undefined, phone: undefined })),
  );
}

/** Compares a digest after each connection, and fetches the list until it matches. Live changes arrive as userChanged. */
export function startContactSync(context: ClientContext): void {
  const { api, database, gateway, lifetime } = context;
  const task = new BackgroundTask(context, lifetime, async () => {
    if (!gateway.isConnected()) return;
    const { digest } = await api.sendRequest(contactEndpoints.getContactsDigest, {});
    if (digest === (await database.metadata.findById(DIGEST_KEY))?.value) return;
    await fetchAllContacts(context);
    await database.runTransaction((transaction) =>
      transaction.saveValue(database.metadata, { id: DIGEST_KEY, value: digest }),
    );
    task.requestRun();
  });
  lifetime.add(gateway.connected.subscribe(() => task.requestRun()));
}
