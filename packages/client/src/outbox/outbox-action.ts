import {
  chatParamsSchema,
  chatSettingsSchema,
  deletionScopeSchema,
  messageParamsSchema,
  messageSchema,
  sendMessageRequestSchema,
  userParamsSchema,
} from '@messenger/protocol';
import { z } from 'zod';
import { stagedMediaSchema } from '../features/media/local-media';
import { storyActionSchemas } from '../features/stories/story-action-schemas';

/** A change that the user made and the server has not confirmed. Every action is idempotent on the server. */
export const outboxActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('sendMessage'),
    request: sendMessageRequestSchema,
    /** The fields that the server will derive from request, for display until it has. */
    preview: messageSchema.partial().optional(),
    media: z.array(stagedMediaSchema).optional(),
  }),
  z.object({ type: z.literal('cancelUpload'), key: z.string() }),
  messageParamsSchema.extend({ type: z.literal('editMessage'), text: z.string() }),
  messageParamsSchema.extend({ type: z.literal('deleteMessage'), scope: deletionScopeSchema }),
  messageParamsSchema.extend({ type: z.literal('setReaction'), emoji: z.string().nullable() }),
  chatParamsSchema.extend({ type: z.literal('setPinnedMessage'), message: messageSchema.nullable() }),
  chatParamsSchema.extend({ type: z.literal('updateChatSettings'), changes: chatSettingsSchema.partial() }),
  userParamsSchema.extend({ type: z.literal('setContactName'), name: z.string().optional() }),
  ...storyActionSchemas,
]);

export type OutboxAction = z.infer<typeof outboxActionSchema>;
export type OutboxActionOfType<Type extends OutboxAction['type']> = Extract<OutboxAction, { type: Type }>;
