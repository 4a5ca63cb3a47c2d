import { REQUEST_TIMEOUT_MS } from '../api/send-request';
import { MAX_RETRY_DELAY_MS } from '../retry-delay';
import type { OutboxAction } from './outbox-action';
import { listActionMedia } from './outbox-items';
import type { OutboxItem } from './outbox-table';

export const MAX_REFUSED_DURATION_MS = 10 * 60_000;

/** The failureCode of an item that the server refused for MAX_REFUSED_DURATION_MS. */
export const RETRY_TIMEOUT_CODE = 'retry_timeout';

/** True if the user sees the action fail and can send it again. Other actions are retried without a time limit. */
export function canFail(action: OutboxAction): boolean {
  return action.type === 'sendMessage' || listActionMedia(action).length > 0;
}

/**
 * Returns item after its queue was refused at `now`, and before that at previousFailureAt.
 * A longer interval than one retry can take means that the app was suspended or the clock changed, and is not counted.
 */
export function addRefusedInterval(item: OutboxItem, previousFailureAt: number, now: number): OutboxItem {
  const intervalMs = now - Math.max(previousFailureAt, item.createdAt);
  if (intervalMs < 0 || intervalMs > MAX_RETRY_DELAY_MS + 2 * REQUEST_TIMEOUT_MS) return item;

  const refusedDurationMs = item.refusedDurationMs + intervalMs;
  const hasFailed = canFail(item.action) && refusedDurationMs >= MAX_REFUSED_DURATION_MS;
  return { ...item, refusedDurationMs, failureCode: hasFailed ? RETRY_TIMEOUT_CODE : null };
}
