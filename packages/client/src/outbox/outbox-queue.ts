import { ApiError } from '@messenger/protocol';
import { isTransientError, NetworkError } from '../api/errors';
import { BackgroundTask } from '../background-task';
import type { ClientContext } from '../client';
import { Timer } from '../clock';
import { getRetryDelayMs } from '../retry-delay';
import { executeAction } from './execute-action';
import { queryOutboxItems } from './outbox-items';
import type { OutboxItem } from './outbox-table';
import { addRefusedInterval, canFail } from './retry-policy';

/** Sends the items of one queue in order, and waits with backoff after each transient failure. */
export class OutboxQueue {
  private readonly flushTask: BackgroundTask;
  private readonly retryTimer: Timer;
  private isWaitingToRetry = false;
  /** The time of the last failed attempt, if the device has had a network since then. */
  private lastFailureAt: number | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly queueId: string,
    private readonly onActionRejected: (error: ApiError) => void,
  ) {
    this.retryTimer = new Timer(context.clock);
    this.flushTask = new BackgroundTask(context, context.lifetime, () => this.attemptFirstItem());
  }

  flushItems(): void {
    this.flushTask.requestRun();
  }

  retryNow(): void {
    this.retryTimer.cancel();
    this.isWaitingToRetry = false;
    this.flushItems();
  }

  /** Called when the network state changes, because time without a network never fails an item. */
  discardRefusedInterval(): void {
    this.lastFailureAt = null;
  }

  stop(): void {
    this.retryTimer.cancel();
  }

  private async queryPendingItems(): Promise<OutboxItem[]> {
    const items = await queryOutboxItems(this.context.database, this.queueId);
    return items.filter((item) => !item.failureCode);
  }

  private async attemptFirstItem(): Promise<void> {
    const { database, gateway, lifetime, reportError } = this.context;
    const [item] = await this.queryPendingItems();
    if (!item || (this.isWaitingToRetry && item.attemptCount > 0)) return;

    try {
      if (!gateway.isConnected()) {
        throw new NetworkError(`cannot send ${item.action.type}: the socket is disconnected`);
      }
      await executeAction(this.context, item.action);
      await database.runTransaction((transaction) => transaction.deleteValue(database.outbox, item.id));
      this.lastFailureAt = null;
    } catch (error) {
      if (lifetime.closed) return;
      if (error instanceof ApiError && !isTransientError(error)) {
        await this.rejectItem(item, error);
      } else {
        if (!isTransientError(error)) reportError(error);
        await this.scheduleRetry(item);
      }
    }
    this.flushItems();
  }

  private async rejectItem(item: OutboxItem, error: ApiError): Promise<void> {
    const { database } = this.context;
    await database.runTransaction(async (transaction) => {
      // The user can delete an item while it is being sent.
      const isRetained = canFail(item.action) && (await database.outbox.findById(item.id));
      if (isRetained) transaction.saveValue(database.outbox, { ...item, failureCode: error.code });
      else transaction.deleteValue(database.outbox, item.id);
    });
    if (!canFail(item.action)) this.onActionRejected(error);
  }

  private async scheduleRetry(attemptedItem: OutboxItem): Promise<void> {
    const { database, clock, hasNetwork } = this.context;
    const attemptCount = attemptedItem.attemptCount + 1;
    this.isWaitingToRetry = true;
    this.retryTimer.scheduleCallback(getRetryDelayMs(attemptCount), () => this.retryNow());

    const now = clock.now();
    const previousFailureAt = this.lastFailureAt ?? now;
    this.lastFailureAt = hasNetwork.value ? now : null;
    await database.runTransaction(async (transaction) => {
      // The items behind the attempted one have waited for the same server, so the interval counts for all.
      for (const item of await this.queryPendingItems()) {
        const countedItem = item.id === attemptedItem.id ? { ...item, attemptCount } : item;
        transaction.saveValue(database.outbox, addRefusedInterval(countedItem, previousFailureAt, now));
      }
    });
  }
}
