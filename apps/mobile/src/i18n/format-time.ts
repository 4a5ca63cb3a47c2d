import { getCalendars } from 'expo-localization';
import { t } from './translate';

const DAY_MS = 24 * 3600_000;

// The system's 24-hour setting overrides the locale's default.
const timeFormat = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: getCalendars()[0].uses24hourClock === false ? 'h12' : 'h23',
});
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'short' });
const shortDateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' });
const numericDateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'numeric',
  year: '2-digit',
});
const longDateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'long' });
const fullDateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'long', year: 'numeric' });

export function getStartOfDay(timestamp: number): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}

// Rounding absorbs the hour that daylight saving time adds or removes.
export function countCalendarDays(from: number, to: number): number {
  return Math.round((getStartOfDay(to) - getStartOfDay(from)) / DAY_MS);
}

function isSameYear(first: number, second: number): boolean {
  return new Date(first).getFullYear() === new Date(second).getFullYear();
}

export function formatTime(timestamp: number): string {
  return timeFormat.format(timestamp);
}

/** Returns the time for today, the weekday for the last six days, and the date otherwise. */
export function formatListTime(timestamp: number, now: number): string {
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount <= 0) return formatTime(timestamp);
  if (dayCount < 7) return weekdayFormat.format(timestamp);
  return (isSameYear(timestamp, now) ? shortDateFormat : numericDateFormat).format(timestamp);
}

export function formatDay(timestamp: number, now: number): string {
  const dayCount = countCalendarDays(timestamp, now);
  if (dayCount === 0) return t('general.today');
  if (dayCount === 1) return t('general.yesterday');
  return (isSameYear(timestamp, now) ? longDateFormat : fullDateFormat).format(timestamp);
}
