import { type Client, listActionMedia, observeOutboxItems, type SessionManager } from '@messenger/client';
import { distinctUntilChanged, filter, firstValueFrom, map, Observable, of, race, switchMap } from 'rxjs';
import type { AppDependencies } from '../../platform/app-dependencies';

/** Android's WorkManager stops a task after 10 minutes. */
const FLUSH_TIMEOUT_MS = 9 * 60_000;

type OutboxItems = ReturnType<typeof observeOutboxItems>;

function observePendingItems(client: Client | null): OutboxItems {
  if (!client) return of([]);
  return observeOutboxItems(client.database).pipe(map((items) => items.filter((item) => !item.failureCode)));
}

/** Keeps the outbox running after the app leaves the foreground or is closed. */
export function startBackgroundSending(
  sessionManager: SessionManager,
  { backgroundWork, isForeground, clock, reportError }: AppDependencies,
): void {
  const pendingItems = sessionManager.client.pipe(switchMap(observePendingItems));
  pendingItems
    .pipe(
      map((items) => items.some((item) => listActionMedia(item.action).length > 0)),
      distinctUntilChanged(),
      // Each return to the foreground renews the time that the operating system grants.
      switchMap((hasUploads) => (hasUploads ? isForeground.pipe(filter(Boolean)) : of(false))),
    )
    .subscribe({ next: backgroundWork.setUploadServiceActive, error: reportError });

  async function flushOutbox(): Promise<void> {
    sessionManager.client.value?.gateway.connect();
    const timeout = new Observable<void>((observer) =>
      clock.startTimer(FLUSH_TIMEOUT_MS, () => observer.next()),
    );
    await firstValueFrom(race(timeout, pendingItems.pipe(filter((items) => items.length === 0))));
  }
  backgroundWork.registerFlushTask(flushOutbox).catch(reportError);
}
