import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../client';
import type { LocalDatabase, Transaction } from '../database/local-database';
import type { StagedMedia } from '../features/media/local-media';
import type { OutboxAction } from './outbox-action';
import type { OutboxItem } from './outbox-table';

type NewOutboxItem = Pick<OutboxItem, 'id' | 'queueId' | 'action'>;

/** Returns the items of one queue, or of all queues, in order. Failed items are included. */
export function queryOutboxItems(database: LocalDatabase, queueId?: string): Promise<OutboxItem[]> {
  const conditions = queueId ? [Q.where('queue_id', queueId)] : [];
  return database.outbox.queryValues(...conditions, Q.sortBy('position'));
}

export function observeOutboxItems(database: LocalDatabase): Observable<OutboxItem[]> {
  return database.observeQuery([database.outbox], () => queryOutboxItems(database));
}

/** Returns what action uploads. */
export function listActionMedia(action: OutboxAction): StagedMedia[] {
  return ('media' in action ? action.media : undefined) ?? [];
}

/** Stages newItems at the end of the outbox. Call it once per transaction. An existing id is replaced. */
export async function appendOutboxItems(
  { database, clock }: ClientContext,
  transaction: Transaction,
  newItems: NewOutboxItem[],
): Promise<void> {
  const [lastItem] = await database.outbox.queryValues(Q.sortBy('position', Q.desc), Q.take(1));
  newItems.forEach((newItem, index) => {
    transaction.saveValue(database.outbox, {
      ...newItem,
      position: (lastItem?.position ?? 0) + index + 1,
      createdAt: clock.now(),
      attemptCount: 0,
      refusedDurationMs: 0,
      failureCode: null,
    });
  });
}

/** Stores action. Queries show its effect at once, and Outbox sends it when the server is reachable. */
export function enqueueAction(context: ClientContext, queueId: string, action: OutboxAction): Promise<void> {
  return context.database.runTransaction((transaction) =>
    appendOutboxItems(context, transaction, [{ id: context.createUuid(), queueId, action }]),
  );
}

/** "Send again": moves a failed item to the end of its queue with a new retry budget. */
export function requeueOutboxItem(context: ClientContext, itemId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const item = await context.database.outbox.findById(itemId);
    if (item?.failureCode) await appendOutboxItems(context, transaction, [item]);
  });
}
