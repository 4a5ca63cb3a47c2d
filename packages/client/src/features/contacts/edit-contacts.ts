import { contactEndpoints, type User } from '@messenger/protocol';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems } from '../../outbox/outbox-items';
import { CONTACTS_QUEUE_ID } from '../users/store-users';
import { CONTACTS_DIGEST_KEY } from './contact-sync';

/** Adds or renames a contact. An undefined name removes it. */
export function setContactName(context: ClientContext, user: User, name: string | undefined): Promise<void> {
  const { database, createUuid } = context;
  return database.runTransaction(async (transaction) => {
    await appendOutboxItems(context, transaction, [
      {
        id: createUuid(),
        queueId: CONTACTS_QUEUE_ID,
        action: { type: 'setContactName', userId: user.id, name },
      },
    ]);
    const cachedUser = await database.users.findById(user.id);
    transaction.saveValue(database.users, { ...(cachedUser ?? user), contactName: name });
    transaction.deleteValue(database.metadata, CONTACTS_DIGEST_KEY);
  });
}

function removeLocalContact({ database }: ClientContext, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const user = await database.users.findById(userId);
    if (user) transaction.saveValue(database.users, { ...user, contactName: undefined });
  });
}

/** The contact sync fetches the profile afterward, which confirms or undoes the change. */
export async function executeSetContactName(
  context: ClientContext,
  { userId, name }: OutboxActionOfType<'setContactName'>,
): Promise<void> {
  const params = { userId };
  try {
    if (name === undefined) await context.api.sendRequest(contactEndpoints.removeContact, { params });
    else await context.api.sendRequest(contactEndpoints.saveContact, { params, body: { name } });
  } catch (error) {
    // A fetch returns no profile for an unknown user.
    if (hasErrorCode(error, 'user_not_found')) await removeLocalContact(context, userId);
    throw error;
  }
}
