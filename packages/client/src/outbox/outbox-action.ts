import { messageParamsSchema, sendMessageRequestSchema } from '@messenger/protocol';
import { z } from 'zod';

/** A change that the user made and the server has not confirmed. Every action is idempotent on the server. */
export const outboxActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('sendMessage'), request: sendMessageRequestSchema }),
  messageParamsSchema.extend({ type: z.literal('deleteMessage') }),
]);

export type OutboxAction = z.infer<typeof outboxActionSchema>;
export type OutboxActionOfType<Type extends OutboxAction['type']> = Extract<OutboxAction, { type: Type }>;
