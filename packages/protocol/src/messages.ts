import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import type { Endpoint } from './endpoint';
import type { ErrorResponse } from './errors';
import {
  counterParameterSchema,
  counterSchema,
  createLimitParameterSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';

export const MAX_MESSAGE_LENGTH = 4096;
export const HISTORY_PAGE_SIZE = 50;
export const MAX_HISTORY_PAGE_SIZE = 200;
export const MAX_SYNC_CURSOR_COUNT = 100;
/** The most messages that one /sync response holds for one chat. */
export const SYNC_PAGE_SIZE = 100;

export const messageKindSchema = z.enum(['text']);
export type MessageKind = z.infer<typeof messageKindSchema>;

export const messageSchema = z
  .object({
    id: idSchema,
    clientId: idSchema,
    chatId: idSchema,
    senderId: idSchema,
    seq: counterSchema.describe('Position in the chat, from 1, without gaps.'),
    version: counterSchema.describe("The chat's version at the last change of this message."),
    kind: messageKindSchema,
    text: z.string().nullable(),
    createdAt: timestampSchema,
    isDeleted: z.literal(true).optional().describe('Marks a tombstone, which has no content.'),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

/** A message's id is a function of its sender and clientId, so a device knows it before the server responds. */
export function getMessageId(senderId: string, clientId: string): string {
  return createNameBasedUuid(clientId, senderId);
}

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).regex(
  /\S/,
  'expected a non-blank text',
);

export const sendMessageRequestSchema = z.object({
  chatId: idSchema,
  clientId: idSchema,
  kind: z.literal('text'),
  text: messageTextSchema,
});
export type SendMessageRequest = z.infer<typeof sendMessageRequestSchema>;

export const messageResponseSchema = z.object({ message: messageSchema });
export type MessageResponse = z.infer<typeof messageResponseSchema>;

const syncCursorSchema = z.object({ chatId: idSchema, afterVersion: counterSchema });
export type SyncCursor = z.infer<typeof syncCursorSchema>;

const chatChangesSchema = z.object({
  chatId: idSchema,
  messages: z.array(messageSchema).describe('In ascending order of version.'),
  version: counterSchema.describe('The afterVersion of the next request.'),
  hasMore: z.boolean(),
});
export type ChatChanges = z.infer<typeof chatChangesSchema>;

export const chatParamsSchema = z.object({ chatId: idSchema });
export const messageParamsSchema = chatParamsSchema.extend({ messageId: idSchema });

export const messageEndpoints = {
  listMessages: {
    method: 'GET',
    url: '/chats/:chatId/messages',
    schema: {
      summary: 'List the newest messages with seq below beforeSeq, tombstones included, in ascending order',
      params: chatParamsSchema,
      querystring: z.object({
        beforeSeq: counterParameterSchema.optional(),
        limit: createLimitParameterSchema(HISTORY_PAGE_SIZE, MAX_HISTORY_PAGE_SIZE),
      }),
      response: {
        200: z.object({
          messages: z.array(messageSchema),
          version: counterSchema.describe('The page includes every change up to this version of the chat.'),
        }),
      },
    },
  },
  deleteMessage: {
    method: 'DELETE',
    url: '/chats/:chatId/messages/:messageId',
    schema: {
      summary: 'Delete a message for everyone, as its sender or an admin; idempotent',
      params: messageParamsSchema,
      response: { 200: messageResponseSchema },
    },
  },
  syncMessages: {
    method: 'POST',
    url: '/sync',
    schema: {
      summary:
        'List the messages that changed after each cursor; chats of which the user is not a member are omitted',
      body: z.object({ cursors: z.array(syncCursorSchema).max(MAX_SYNC_CURSOR_COUNT) }),
      response: { 200: z.object({ changes: z.array(chatChangesSchema) }) },
    },
  },
} as const satisfies Record<string, Endpoint>;

export const typingRequestSchema = z.object({ chatId: idSchema });
export const typingEventSchema = z.object({ chatId: idSchema, userId: idSchema });
export type TypingEvent = z.infer<typeof typingEventSchema>;

export interface MessageClientEvents {
  sendMessage: (
    request: SendMessageRequest,
    acknowledge: (response: MessageResponse | ErrorResponse) => void,
  ) => void;
  typing: (request: z.infer<typeof typingRequestSchema>) => void;
}

export interface MessageServerEvents {
  messageAdded: (event: MessageResponse) => void;
  messageUpdated: (event: MessageResponse) => void;
  typing: (event: TypingEvent) => void;
}
