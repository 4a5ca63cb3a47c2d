import type { Message } from '@messenger/protocol';
import { BackgroundTask } from '../background-task';
import type { ClientContext } from '../client';
import type { LocalDatabase, Transaction } from '../database/local-database';
import { queryCancelledIds, stageCancelledIds } from './cancelled-ids';
import { appendOutboxItems } from './outbox-items';

const CANCELLED_IDS_KEY = 'cancelledMessageIds';

/** Removes the outbox item of an unsent message, and records its id. Does nothing for a stored message. */
export async function stageSendCancellation(
  database: LocalDatabase,
  transaction: Transaction,
  messageId: string,
): Promise<void> {
  if (!(await database.outbox.findById(messageId))) return;
  transaction.deleteValue(database.outbox, messageId);
  const cancelledIds = await queryCancelledIds(database, CANCELLED_IDS_KEY);
  stageCancelledIds(database, transaction, CANCELLED_IDS_KEY, [...cancelledIds, messageId]);
}

/** Returns the messages that the server stored although the user had cancelled them. */
async function queryCancelledMessages(database: LocalDatabase): Promise<Message[]> {
  const cancelledIds = await queryCancelledIds(database, CANCELLED_IDS_KEY);
  if (cancelledIds.length === 0) return [];
  return (await database.messages.findByIds(cancelledIds)).filter((message) => !message.isDeleted);
}

function deleteCancelledMessages(context: ClientContext): Promise<void> {
  const { database, createUuid } = context;
  return database.runTransaction(async (transaction) => {
    const messages = await queryCancelledMessages(database);
    await appendOutboxItems(
      context,
      transaction,
      messages.map(({ chatId, id: messageId }) => ({
        id: createUuid(),
        queueId: chatId,
        action: { type: 'deleteMessage', chatId, messageId, scope: 'everyone' },
      })),
    );
    const deletedIds = messages.map((message) => message.id);
    const cancelledIds = await queryCancelledIds(database, CANCELLED_IDS_KEY);
    const remainingIds = cancelledIds.filter((id) => !deletedIds.includes(id));
    stageCancelledIds(database, transaction, CANCELLED_IDS_KEY, remainingIds);
  });
}

/**
 * A send whose connection was lost can commit after its deletion returned message_not_found.
 * This deletes such a message when it arrives.
 */
export function startCancelledSendCleanup(context: ClientContext): void {
  const { database, lifetime } = context;
  const task = new BackgroundTask(context, lifetime, () => deleteCancelledMessages(context));
  const cancelledMessages = database.observeQuery([database.messages], () =>
    queryCancelledMessages(database),
  );
  lifetime.add(
    cancelledMessages.subscribe((messages) => {
      if (messages.length > 0) task.requestRun();
    }),
  );
}
