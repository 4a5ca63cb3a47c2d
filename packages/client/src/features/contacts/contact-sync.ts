import { contactEndpoints } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { map, type Observable, pairwise } from 'rxjs';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { queryOutboxItems } from '../../outbox/outbox-items';
import { CONTACTS_QUEUE_ID, storeUsers } from '../users/store-users';

export const CONTACTS_DIGEST_KEY = 'contactsDigest';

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

/** Emits the ids of the users whose last unsent contact change the server has accepted or rejected. */
function observeCompletedChanges({ database }: ClientContext): Observable<string[]> {
  const pendingUserIds = database.observeQuery([database.outbox], async () => {
    const items = await queryOutboxItems(database, CONTACTS_QUEUE_ID);
    return items.flatMap(({ action }) => (action.type === 'setContactName' ? action.userId : []));
  });
  return pendingUserIds.pipe(
    pairwise(),
    map(([previousIds, currentIds]) => previousIds.filter((userId) => !currentIds.includes(userId))),
  );
}

/** After each connection, fetches the list until its digest matches. Live changes arrive as userChanged. */
export function startContactSync(context: ClientContext): void {
  const { api, database, gateway, lifetime } = context;
  const task = new BackgroundTask(context, lifetime, async () => {
    if (!gateway.isConnected()) return;
    const { digest } = await api.sendRequest(contactEndpoints.getContactsDigest, {});
    if (digest === (await database.metadata.findById(CONTACTS_DIGEST_KEY))?.value) return;
    await fetchAllContacts(context);
    await database.runTransaction((transaction) =>
      transaction.saveValue(database.metadata, { id: CONTACTS_DIGEST_KEY, value: digest }),
    );
    task.requestRun();
  });
  lifetime.add(
    observeCompletedChanges(context).subscribe((userIds) => context.usersInvalidated.next(userIds)),
  );
  lifetime.add(gateway.connected.subscribe(() => task.requestRun()));
}
