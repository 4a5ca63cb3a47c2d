import {
  chatParamsSchema,
  MAX_USER_LOOKUP_COUNT,
  type Message,
  messageResponseSchema,
  type Presence,
  presenceResponseSchema,
  userParamsSchema,
} from '@messenger/protocol';
import { BehaviorSubject } from 'rxjs';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { processInBatches } from '../../process-in-batches';

export type PresenceByUserId = Partial<Record<string, Presence>>;

/** Reports whether the app is in the foreground, and follows the presence of the users that screens show. */
export class PresenceWatcher {
  /** Empty while the connection is down. A user whose presence is hidden has no entry. */
  readonly presences = new BehaviorSubject<PresenceByUserId>({});

  private readonly watches = new Set<{ userIds: string[] }>();
  private readonly subscribedIds = new Set<string>();
  private readonly knownSenderIds = new Set<string>();
  private readonly subscribeTask: BackgroundTask;

  constructor(private readonly context: ClientContext) {
    const { gateway, isForeground, lifetime } = context;
    this.subscribeTask = new BackgroundTask(context, lifetime, () => this.subscribeToWatchedUsers());
    lifetime.add(isForeground.subscribe(() => this.reportForeground()));
    lifetime.add(gateway.connectionStateChanged.subscribe(() => this.handleConnectionChange()));
    // The server ends a subscription with its first event.
    gateway.addEventListener('presenceChanged', userParamsSchema, ({ userId }) => {
      this.subscribedIds.delete(userId);
      if (this.listWatchedIds().includes(userId)) this.subscribeTask.requestRun();
      else this.presences.next({ ...this.presences.value, [userId]: undefined });
    });
    // A new shared chat, a privacy change or a user's first message can make a hidden presence visible.
    gateway.addEventListener('chatChanged', chatParamsSchema, () => this.subscribeTask.requestRun());
    gateway.addEventListener('userChanged', userParamsSchema, () => this.subscribeTask.requestRun());
    gateway.addEventListener('messageAdded', messageResponseSchema, ({ message }) =>
      this.handleMessage(message),
    );
  }

  /** Returns a function that ends the watch. */
  watchUsers(userIds: string[]): () => void {
    const watch = { userIds };
    this.watches.add(watch);
    this.subscribeTask.requestRun();
    return () => this.watches.delete(watch);
  }

  private listWatchedIds(): string[] {
    return [...this.watches].flatMap((watch) => watch.userIds);
  }

  private reportForeground(): void {
    this.context.gateway.emitEvent('setForeground', { isForeground: this.context.isForeground.value });
  }

  private handleMessage({ kind, senderId }: Message): void {
    if (kind === 'system' || this.knownSenderIds.has(senderId)) return;
    this.knownSenderIds.add(senderId);
    this.subscribeTask.requestRun();
  }

  private handleConnectionChange(): void {
    this.knownSenderIds.clear();
    this.subscribedIds.clear();
    this.presences.next({});
    this.reportForeground();
    this.subscribeTask.requestRun();
  }

  private async subscribeToWatchedUsers(): Promise<void> {
    if (!this.context.gateway.isConnected()) return;
    const missingIds = new Set(this.listWatchedIds().filter((userId) => !this.subscribedIds.has(userId)));
    await processInBatches(missingIds, MAX_USER_LOOKUP_COUNT, (userIds) => this.subscribeToUsers(userIds));
  }

  private async subscribeToUsers(userIds: string[]): Promise<void> {
    userIds.forEach((userId) => this.subscribedIds.add(userId));
    try {
      const { presences } = await this.context.gateway.sendRequest(
        'watchPresence',
        { userIds },
        presenceResponseSchema,
      );
      const presenceByUserId = { ...this.presences.value };
      for (const userId of userIds) {
        presenceByUserId[userId] = presences.find((presence) => presence.userId === userId);
        // The server creates no subscription for a hidden presence.
        if (!presenceByUserId[userId]) this.subscribedIds.delete(userId);
      }
      this.presences.next(presenceByUserId);
    } catch (error) {
      userIds.forEach((userId) => this.subscribedIds.delete(userId));
      throw error;
    }
  }
}
