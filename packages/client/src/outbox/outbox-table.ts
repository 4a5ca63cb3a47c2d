import { z } from 'zod';
import type { Table } from '../database/table';
import { outboxActionSchema } from './outbox-action';

const outboxItemSchema = z.object({
  /** The item of a sendMessage action has the id of its message. */
  id: z.string(),
  /** Items with the same queueId run one at a time, in order of position. It is a chat id where there is one. */
  queueId: z.string(),
  position: z.int(),
  action: outboxActionSchema,
  createdAt: z.number(),
  attemptCount: z.int(),
  /** The time for which the device had a network and the server did not accept this item's queue. */
  refusedDurationMs: z.number(),
  /** An API error code or RETRY_TIMEOUT_CODE. A failed item does not run until it is requeued. */
  failureCode: z.string().nullable(),
});
export type OutboxItem = z.infer<typeof outboxItemSchema>;

export const outboxTable: Table<OutboxItem> = {
  name: 'outbox',
  schema: outboxItemSchema,
  columns: [
    { name: 'queue_id', type: 'string' },
    { name: 'position', type: 'number' },
  ],
  getColumnValues: (item) => ({ queue_id: item.queueId, position: item.position }),
};
