import fc from 'fast-check';
import { formatPresence } from '../../src/features/presence/use-presence';
import { countCalendarDays, formatDay, formatListTime, formatTime } from '../../src/i18n/format-time';

const NOW = new Date(2026, 5, 15, 0, 5).getTime();
const minuteArbitrary = fc.nat(24 * 60 - 1);

function getTimeBefore(dayCount, minuteOfDay = 0) {
  return new Date(2026, 5, 15 - dayCount, 0, minuteOfDay).getTime();
}

it('counts calendar days regardless of the time of day', () => {
  const property = fc.property(fc.nat(800), minuteArbitrary, (dayCount, minuteOfDay) => {
    expect(countCalendarDays(getTimeBefore(dayCount, minuteOfDay), NOW)).toBe(dayCount);
  });
  fc.assert(property, { seed: 1 });
});

it('calls every minute of the previous calendar day "Yesterday"', () => {
  const property = fc.property(minuteArbitrary, (minuteOfDay) => {
    expect(formatDay(getTimeBefore(1, minuteOfDay), NOW)).toBe('Yesterday');
  });
  fc.assert(property, { seed: 1 });
});

it.each([formatDay, formatListTime])('%p gives each of the last 800 days its own text', (formatTimestamp) => {
  const texts = Array.from({ length: 800 }, (_, dayCount) => formatTimestamp(getTimeBefore(dayCount), NOW));

  expect(new Set(texts).size).toBe(texts.length);
});

it.each([
  [undefined, 'last seen hidden'],
  [getTimeBefore(0), `last seen at ${formatTime(getTimeBefore(0))}`],
  [getTimeBefore(1), `last seen yesterday at ${formatTime(getTimeBefore(1))}`],
  [getTimeBefore(2), `last seen ${formatDay(getTimeBefore(2), NOW)}`],
])('formats lastSeenAt %p as "%s"', (lastSeenAt, expectedText) => {
  expect(formatPresence({ status: 'offline', lastSeenAt }, NOW)).toBe(expectedText);
});
