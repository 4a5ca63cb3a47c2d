import { type Client, observeBadgeCount, type SessionManager } from '@messenger/client';
import { combineLatest, filter, first, from, map, merge, type Observable, of, switchMap } from 'rxjs';
import type { AppDependencies } from '../../platform/app-dependencies';

/**
 * Pushes also set the badge. So a launch in the background leaves it unchanged until the chats are synced, and
 * the count is applied again whenever the app enters or leaves the foreground.
 */
function observeCurrentBadgeCount(client: Client): Observable<number> {
  return merge(client.isForeground, client.hasSyncedChats).pipe(
    filter(Boolean),
    first(),
    switchMap(() => combineLatest([observeBadgeCount(client), client.isForeground])),
    map(([count]) => count),
  );
}

export function startBadgeSync(
  sessionManager: SessionManager,
  { notifications, reportError }: AppDependencies,
): void {
  sessionManager.client
    .pipe(
      switchMap((client) =>
        client
          ? from(notifications.requestPermission()).pipe(switchMap(() => observeCurrentBadgeCount(client)))
          : of(0),
      ),
    )
    .subscribe({
      next: (count) => void notifications.setBadgeCount(count).catch(reportError),
      error: reportError,
    });
}
