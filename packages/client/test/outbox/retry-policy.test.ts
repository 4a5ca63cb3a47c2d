import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { OutboxItem } from '../../src/outbox/outbox-table';
import { addRefusedInterval, MAX_REFUSED_DURATION_MS } from '../../src/outbox/retry-policy';

const SEND_ITEM: OutboxItem = {
  id: 'item',
  queueId: 'chat',
  position: 1,
  createdAt: 0,
  attemptCount: 1,
  refusedDurationMs: 0,
  failureCode: null,
  action: {
    type: 'sendMessage',
    request: { chatId: 'chat', clientId: 'client', kind: 'text', text: 'hello' },
  },
};
const intervalsArbitrary = fc.array(fc.nat(90_000), { maxLength: 30, size: 'max' });

function addIntervals(item: OutboxItem, intervals: number[]) {
  return intervals.reduce((result, intervalMs) => addRefusedInterval(result, 0, intervalMs), item);
}

it('fails a send exactly when its intervals add up to MAX_REFUSED_DURATION_MS', () => {
  fc.assert(
    fc.property(intervalsArbitrary, (intervals) => {
      const totalMs = intervals.reduce((sum, intervalMs) => sum + intervalMs, 0);
      expect(addIntervals(SEND_ITEM, intervals).failureCode !== null).toBe(
        totalMs >= MAX_REFUSED_DURATION_MS,
      );
    }),
  );
});

it('never fails a deletion', () => {
  const action = { type: 'deleteMessage', chatId: 'chat', messageId: 'message', scope: 'everyone' } as const;
  fc.assert(
    fc.property(intervalsArbitrary, (intervals) => {
      expect(addIntervals({ ...SEND_ITEM, action }, intervals).failureCode).toBeNull();
    }),
  );
});

it('does not count a suspension or a clock change', () => {
  fc.assert(
    fc.property(fc.oneof(fc.integer({ max: -1 }), fc.integer({ min: 120_001 })), (intervalMs) => {
      expect(addIntervals(SEND_ITEM, [intervalMs])).toEqual(SEND_ITEM);
    }),
  );
});
