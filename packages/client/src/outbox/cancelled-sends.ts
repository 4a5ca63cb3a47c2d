import type { Message } from '@messenger/protocol';
import { BackgroundTask } from '../background-task';
import type { ClientContext } from '../client';
import type { LocalDatabase, Transaction } from '../database/local-database';
import { appendOutboxItems } from './outbox-items';

const CANCELLED_IDS_KEY = 'cancelledMessageIds';
const MAX_CANCELLED_ID_COUNT = 100;

async function queryCancelledIds(database: LocalDatabase): Promise<string[]> {
  const entry = await database.metadata.findById(CANCELLED_IDS_KEY);
  return entry?.value ? entry.value.split(',') : [];
}

function stageCancelledIds(database: LocalDatabase, transaction: Transaction, messageIds: string[]): void {
  const value = messageIds.slice(-MAX_CANCELLED_ID_COUNT).join(',');
  transaction.saveValue(database.metadata, { id: CANCELLED_IDS_KEY, value });
}

/** Removes the outbox item of an unsent message, and records its id. Does nothing for a stored message. */
export async function stageSendCancellation(
  database: LocalDatabase,
  transaction: Transaction,
  messageId: string,
): Promise<void> {
  if (!(await database.outbox.findById(messageId))) return;
  transaction.deleteValue(database.outbox, messageId);
  stageCancelledIds(database, transaction, [...(await queryCancelledIds(database)), messageId]);
}

/** Returns the messages that the server stored although the user had cancelled them. */
async function queryCancelledMessages(database: LocalDatabase): Promise<Message[]> {
  const cancelledIds = await queryCancelledIds(database);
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
    const remainingIds = (await queryCancelledIds(database)).filter((id) => !deletedIds.includes(id));
    stageCancelledIds(database, transaction, remainingIds);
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
