import { ApiError } from '@messenger/protocol';
import { isTransientError, NetworkError } from '../api/errors';
import { BackgroundTask } from '../background-task';
import type { ClientContext } from '../client';
import { Timer } from '../clock';
import { DeviceMediaError } from '../features/media/device-files';
import { TransferCancelledError } from '../features/media/run-transfer';
import { getRetryDelayMs } from '../retry-delay';
import { executeAction } from './execute-action';
import { listActionMedia, queryOutboxItems } from './outbox-items';
import type { OutboxItem } from './outbox-table';
import { selectRunnableItems } from './queue-order';
import { addRefusedInterval, canFail } from './retry-policy';

/** Sends the items of one queue as selectRunnableItems allows, and waits with backoff after each transient failure. */
export class OutboxQueue {
  private readonly flushTask: BackgroundTask;
  private readonly retryTimer: Timer;
  private readonly runningItemById = new Map<string, OutboxItem>();
  private isWaitingToRetry = false;
  /** The time of the last failure that counted for each item, if the device has had a network since then. */
  private readonly lastFailureAtById = new Map<string, number>();

  constructor(
    private readonly context: ClientContext,
    private readonly queueId: string,
    private readonly onActionRejected: (error: ApiError) => void,
  ) {
    this.retryTimer = new Timer(context.clock);
    this.flushTask = new BackgroundTask(context, context.lifetime, () => this.startRunnableItems());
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
    this.lastFailureAtById.clear();
  }

  stop(): void {
    this.retryTimer.cancel();
  }

  private async queryPendingItems(): Promise<OutboxItem[]> {
    const items = await queryOutboxItems(this.context.database, this.queueId);
    return items.filter((item) => !item.failureCode);
  }

  private async startRunnableItems(): Promise<void> {
    // A running item that the user has deleted keeps its position, so that its deletion cannot pass it.
    const runningItemById = new Map(this.runningItemById);
    const idleItems = (await this.queryPendingItems()).filter((item) => !runningItemById.has(item.id));
    const items = [...runningItemById.values(), ...idleItems];
    for (const item of selectRunnableItems(items.sort((first, second) => first.position - second.position))) {
      const isDelayed = this.isWaitingToRetry && item.attemptCount > 0;
      if (!runningItemById.has(item.id) && !isDelayed) void this.runItem(item);
    }
  }

  private async runItem(item: OutboxItem): Promise<void> {
    const { lifetime, reportError } = this.context;
    this.runningItemById.set(item.id, item);
    try {
      await this.attemptItem(item).finally(() => this.runningItemById.delete(item.id));
      this.flushItems();
    } catch (error) {
      // The database could not record the result of the attempt.
      reportError(error);
      if (!lifetime.closed) this.startRetryTimer(item.attemptCount + 1);
    }
  }

  private async attemptItem(item: OutboxItem): Promise<void> {
    const { database, gateway, lifetime, reportError } = this.context;
    const initialPartCount = this.countStoredParts(item);
    try {
      if (!gateway.isConnected()) {
        throw new NetworkError(`cannot send ${item.action.type}: the socket is disconnected`);
      }
      await executeAction(this.context, item.action);
      await database.runTransaction((transaction) => transaction.deleteValue(database.outbox, item.id));
      this.lastFailureAtById.clear();
    } catch (error) {
      if (lifetime.closed) return;
      if (error instanceof DeviceMediaError || (error instanceof ApiError && !isTransientError(error))) {
        await this.rejectItem(item, error);
      } else {
        if (!isTransientError(error) && !(error instanceof TransferCancelledError)) reportError(error);
        await this.scheduleRetry(item, { hasProgressed: this.countStoredParts(item) > initialPartCount });
      }
    }
  }

  private countStoredParts({ action }: OutboxItem): number {
    const uploads = listActionMedia(action).map(({ key }) => this.context.media.uploadByKey.get(key));
    return uploads.reduce((partCount, upload) => partCount + (upload?.storedPartCount ?? 0), 0);
  }

  private async rejectItem(item: OutboxItem, error: ApiError | DeviceMediaError): Promise<void> {
    const { database } = this.context;
    await database.runTransaction(async (transaction) => {
      // The user can delete an item while it is being sent.
      const isRetained = canFail(item.action) && (await database.outbox.findById(item.id));
      if (isRetained) transaction.saveValue(database.outbox, { ...item, failureCode: error.code });
      else transaction.deleteValue(database.outbox, item.id);
    });
    if (!canFail(item.action) && error instanceof ApiError) this.onActionRejected(error);
  }

  private startRetryTimer(attemptCount: number): void {
    this.isWaitingToRetry = true;
    this.retryTimer.scheduleCallback(getRetryDelayMs(attemptCount), () => this.retryNow());
  }

  /** An attempt in which the server stored a part restarts the backoff and the failure clock of the queue. */
  private async scheduleRetry(
    attemptedItem: OutboxItem,
    { hasProgressed }: { hasProgressed: boolean },
  ): Promise<void> {
    const { database, clock, hasNetwork } = this.context;
    const attemptCount = hasProgressed ? 1 : attemptedItem.attemptCount + 1;
    this.startRetryTimer(attemptCount);

    const now = clock.now();
    await database.runTransaction(async (transaction) => {
      // The items behind the attempted one have waited for the same server, so the interval counts for them too.
      for (const item of await this.queryPendingItems()) {
        const isAttemptedItem = item.id === attemptedItem.id;
        if (!isAttemptedItem && this.runningItemById.has(item.id)) continue;
        const previousFailureAt = this.lastFailureAtById.get(item.id) ?? now;
        if (hasNetwork.value) this.lastFailureAtById.set(item.id, now);
        const countedItem = isAttemptedItem ? { ...item, attemptCount } : item;
        transaction.saveValue(
          database.outbox,
          hasProgressed
            ? { ...countedItem, refusedDurationMs: 0 }
            : addRefusedInterval(countedItem, previousFailureAt, now),
        );
      }
    });
  }
}
