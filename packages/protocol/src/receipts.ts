import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { counterSchema, idSchema } from './primitives';

export const MAX_RECEIPT_COUNT = 100;

const receiptSchema = z.object({
  chatId: idSchema,
  lastDeliveredSeq: counterSchema,
  lastReadSeq: counterSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export const readHorizonEventSchema = receiptSchema.extend({ userId: idSchema });
export type ReadHorizonEvent = z.infer<typeof readHorizonEventSchema>;

export const receiptEndpoints = {
  updateReceipts: {
    method: 'POST',
    url: '/receipts',
    schema: {
      summary: "Raise the own receipts; a value never decreases and is capped at the chat's lastSeq",
      body: z.object({ receipts: z.array(receiptSchema).max(MAX_RECEIPT_COUNT) }),
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;

export interface ReceiptServerEvents {
  readHorizonUpdated: (event: ReadHorizonEvent) => void;
}
