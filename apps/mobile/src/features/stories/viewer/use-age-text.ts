import { estimateServerTime } from '@messenger/client';
import { useMemo } from 'react';
import { defer } from 'rxjs';
import { t } from '../../../i18n/translate';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';

function formatAge(ageMs: number): string {
  const minuteCount = Math.floor(ageMs / 60_000);
  if (minuteCount < 1) return t('stories.justNow');
  if (minuteCount < 60) return t('stories.minutesAgo', { count: minuteCount });
  return t('stories.hoursAgo', { count: Math.floor(minuteCount / 60) });
}

/** Returns the age of a server timestamp, such as "2 hours ago", whatever the device clock's offset. */
export function useAgeText(timestamp: number): string | undefined {
  const client = useClient();
  return useObservable(
    useMemo(
      () => defer(async () => formatAge((await estimateServerTime(client)) - timestamp)),
      [client, timestamp],
    ),
  );
}
