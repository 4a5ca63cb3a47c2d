import { z } from 'zod';
import { MAX_ALBUM_ITEM_COUNT, stickerIdSchema } from './attachment';
import type { Endpoint } from './endpoint';
import type { ErrorResponse } from './errors';
import { EFFECT_COUNT, messageKindSchema, messageSchema } from './message';
import {
  counterParameterSchema,
  counterSchema,
  createLimitParameterSchema,
  createTextSchema,
  idSchema,
  searchQuerySchema,
} from './primitives';
import { emojiSchema } from './reactions';

export const MAX_MESSAGE_LENGTH = 4096;
export const HISTORY_PAGE_SIZE = 50;
export const MAX_HISTORY_PAGE_SIZE = 200;
export const MAX_SYNC_CURSOR_COUNT = 100;
/** The most messages that one /sync response holds for one chat. */
export const SYNC_PAGE_SIZE = 100;
export const SEARCH_PAGE_SIZE = 30;

export const messageTextSchema = createTextSchema(MAX_MESSAGE_LENGTH).regex(
  /\S/,
  'expected a non-blank text',
);

export const sendMessageRequestSchema = z
  .object({
    chatId: idSchema,
    clientId: idSchema,
    kind: messageKindSchema.exclude(['call', 'game', 'system']),
    text: messageTextSchema.optional(),
    effect: z.int().min(0).max(EFFECT_COUNT).optional(),
    replyToId: idSchema.optional(),
    /** Allowed only in the direct chat with the story's author. */
    storyId: idSchema.optional(),
    attachmentKeys: z.array(idSchema).max(MAX_ALBUM_ITEM_COUNT).optional(),
    stickerId: stickerIdSchema.optional(),
    /** The server copies the kind and content of this message. */
    forwardedFromId: idSchema.optional(),
  })
  .refine(({ kind, text, attachmentKeys = [], stickerId, forwardedFromId }) => {
    if (forwardedFromId) return true;
    if (kind === 'text') return text && !stickerId && attachmentKeys.length === 0;
    if (kind === 'sticker') return stickerId && !text && attachmentKeys.length === 0;
    return attachmentKeys.length > 0 && !stickerId;
  }, 'expected forwardedFromId, or the content that kind requires: text, stickerId or attachmentKeys');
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

export const deletionScopeSchema = z.enum(['everyone', 'self']);
export type DeletionScope = z.infer<typeof deletionScopeSchema>;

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
      summary: 'Delete a message for oneself, or for everyone as its sender or an admin; idempotent',
      params: messageParamsSchema,
      querystring: z.object({ scope: deletionScopeSchema.default('everyone') }),
      response: { 200: messageResponseSchema },
    },
  },
  editMessage: {
    method: 'PATCH',
    url: '/chats/:chatId/messages/:messageId',
    schema: {
      summary: 'Edit the text of an own message within 48 hours',
      params: messageParamsSchema,
      body: z.object({ text: messageTextSchema }),
      response: { 200: messageResponseSchema },
    },
  },
  setReaction: {
    method: 'PUT',
    url: '/chats/:chatId/messages/:messageId/reaction',
    schema: {
      summary: 'Set the own reaction; null removes it',
      params: messageParamsSchema,
      body: z.object({ emoji: emojiSchema.nullable() }),
      response: { 200: messageResponseSchema },
    },
  },
  searchMessages: {
    method: 'GET',
    url: '/messages',
    schema: {
      summary: 'Find messages, newest first, in which every word of the query starts a word',
      querystring: z.object({
        query: searchQuerySchema,
        chatId: idSchema.optional(),
        cursor: idSchema.optional(),
      }),
      response: { 200: z.object({ messages: z.array(messageSchema), nextCursor: idSchema.nullable() }) },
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
