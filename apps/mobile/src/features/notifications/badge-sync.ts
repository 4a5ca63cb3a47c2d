import { observeBadgeCount, type SessionManager } from '@messenger/client';
import { from, of, switchMap } from 'rxjs';
import type { AppDependencies } from '../../platform/app-dependencies';

export function startBadgeSync(
  sessionManager: SessionManager,
  { notifications, reportError }: AppDependencies,
): void {
  sessionManager.client
    .pipe(
      switchMap((client) =>
        client
          ? from(notifications.requestPermission()).pipe(switchMap(() => observeBadgeCount(client)))
          : of(0),
      ),
    )
    .subscribe({
      next: (count) => void notifications.setBadgeCount(count).catch(reportError),
      error: reportError,
    });
}
