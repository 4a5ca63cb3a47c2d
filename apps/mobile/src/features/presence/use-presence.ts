import type { Presence } from '@messenger/protocol';
import { useEffect } from 'react';
import { countCalendarDays, formatDay, formatTime } from '../../i18n/format-time';
import { t } from '../../i18n/translate';
import { useRelativeTime } from '../../i18n/use-relative-time';
import { useClient } from '../../shell/app-services';
import { useAppSelector } from '../../store/store';

export function usePresence(userId: string | null): Presence | undefined {
  const { presence } = useClient();
  useEffect(() => (userId ? presence.watchUsers([userId]) : undefined), [presence, userId]);
  return useAppSelector((state) => (userId ? state.activity.presences[userId] : undefined));
}

export function formatPresence({ status, lastSeenAt }: Presence, now: number): string {
  if (status !== 'offline') return t(`presence.${status}`);
  if (lastSeenAt === undefined) return t('presence.hidden');
  const dayCount = countCalendarDays(lastSeenAt, now);
  if (dayCount > 1) return t('presence.lastSeenOnDay', { day: formatDay(lastSeenAt, now) });
  return t(dayCount === 1 ? 'presence.lastSeenYesterday' : 'presence.lastSeenToday', {
    time: formatTime(lastSeenAt),
  });
}

/** text is empty while the presence is unknown. */
export function usePresenceText(userId: string | null): { text: string; isOnline: boolean } {
  const presence = usePresence(userId);
  const text = useRelativeTime((now) => (presence ? formatPresence(presence, now) : ''));
  return { text, isOnline: presence !== undefined && presence.status !== 'offline' };
}
