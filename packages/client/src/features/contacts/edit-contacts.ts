import { contactEndpoints, type User } from '@messenger/protocol';
import { isTransientError } from '../../api/errors';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems } from '../../outbox/outbox-items';
import { CONTACTS_QUEUE_ID } from '../users/store-users';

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
    transaction.saveValue(database.users, { ...user, contactName: name });
  });
}

function discardRejectedContact({ database }: ClientContext, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const user = await database.users.findById(userId);
    if (user) transaction.saveValue(database.users, { ...user, contactName: undefined });
  });
}

/** The server's userChanged event then makes every device of the account fetch the profile. */
export async function executeSetContactName(
  context: ClientContext,
  { userId, name }: OutboxActionOfType<'setContactName'>,
): Promise<void> {
  const params = { userId };
  try {
    if (name === undefined) await context.api.sendRequest(contactEndpoints.removeContact, { params });
    else await context.api.sendRequest(contactEndpoints.saveContact, { params, body: { name } });
  } catch (error) {
    if (!isTransientError(error)) await discardRejectedContact(context, userId);
    throw error;
  }
}
