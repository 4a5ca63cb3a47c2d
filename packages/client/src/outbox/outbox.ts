import type { ApiError } from '@messenger/protocol';
import { Subject } from 'rxjs';
import type { ClientContext } from '../client';
import { observeOutboxItems } from './outbox-items';
import { OutboxQueue } from './outbox-queue';

/** Watches the outbox table and runs one OutboxQueue per queueId, so that chats do not block each other. */
export class Outbox {
  /** Emits when the server rejects an action that has no failed state, such as an edit. Its effect is undone. */
  readonly actionRejected = new Subject<ApiError>();

  private readonly queueById = new Map<string, OutboxQueue>();

  constructor(private readonly context: ClientContext) {
    const { database, gateway, hasNetwork, lifetime } = context;
    lifetime.add(
      observeOutboxItems(database).subscribe((currentItems) => {
        const queueIds = new Set(
          currentItems.filter((item) => !item.failureCode).map((item) => item.queueId),
        );
        queueIds.forEach((queueId) => this.getQueue(queueId).flushItems());
      }),
    );
    lifetime.add(gateway.connected.subscribe(() => this.queueById.forEach((queue) => queue.retryNow())));
    lifetime.add(
      hasNetwork.subscribe(() => this.queueById.forEach((queue) => queue.discardRefusedInterval())),
    );
    lifetime.add(() => this.queueById.forEach((queue) => queue.stop()));
  }

  private getQueue(queueId: string): OutboxQueue {
    let queue = this.queueById.get(queueId);
    if (!queue) {
      queue = new OutboxQueue(this.context, queueId, (error) => this.actionRejected.next(error));
      this.queueById.set(queueId, queue);
    }
    return queue;
  }
}
