import { z } from 'zod';
import {
  CHAT_PAGE_SIZE,
  chatDescriptionSchema,
  chatSchema,
  chatSettingsSchema,
  chatTitleSchema,
  MAX_GROUP_MEMBER_COUNT,
} from './chat';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { chatParamsSchema } from './messages';
import { createLimitParameterSchema, idSchema } from './primitives';
import { usernameSchema } from './users';

export const chatResponseSchema = z.object({ chat: chatSchema });

const chatInfoChangesSchema = z
  .object({
    title: chatTitleSchema,
    description: chatDescriptionSchema,
    username: usernameSchema.nullable(),
    avatarKey: idSchema.nullable(),
  })
  .partial();
export type ChatInfoChanges = z.infer<typeof chatInfoChangesSchema>;

const createTitledChatRequestSchema = chatInfoChangesSchema.extend({
  type: z.enum(['group', 'channel']),
  title: chatTitleSchema,
  memberIds: z
    .array(idSchema)
    .max(MAX_GROUP_MEMBER_COUNT - 1)
    .default([]),
  clientId: idSchema.optional().describe('A repeated request with the same clientId returns the first chat.'),
});
export type CreateTitledChatRequest = z.infer<typeof createTitledChatRequestSchema>;

const createChatRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('direct'), memberIds: z.tuple([idSchema]) }),
  createTitledChatRequestSchema,
]);
export type CreateChatRequest = z.infer<typeof createChatRequestSchema>;

export const chatEndpoints = {
  createChat: {
    method: 'POST',
    url: '/chats',
    schema: {
      summary: 'Create a chat; an existing direct chat is returned unchanged',
      body: createChatRequestSchema,
      response: { 200: chatResponseSchema },
    },
  },
  listChats: {
    method: 'GET',
    url: '/chats',
    schema: {
      summary: 'List the own chats in ascending order of id',
      querystring: z.object({
        cursor: idSchema.optional(),
        limit: createLimitParameterSchema(CHAT_PAGE_SIZE, CHAT_PAGE_SIZE),
      }),
      response: { 200: z.object({ chats: z.array(chatSchema), nextCursor: idSchema.nullable() }) },
    },
  },
  getChat: {
    method: 'GET',
    url: '/chats/:chatId',
    schema: { summary: 'Get a chat', params: chatParamsSchema, response: { 200: chatResponseSchema } },
  },
  updateChat: {
    method: 'PATCH',
    url: '/chats/:chatId',
    schema: {
      summary: 'Change a group or channel, as an admin',
      params: chatParamsSchema,
      body: chatInfoChangesSchema,
      response: { 200: chatResponseSchema },
    },
  },
  deleteChat: {
    method: 'DELETE',
    url: '/chats/:chatId',
    schema: {
      summary: 'Delete a group or channel for everyone, as its owner',
      params: chatParamsSchema,
      response: { 200: emptyResponseSchema },
    },
  },
  updateChatSettings: {
    method: 'PATCH',
    url: '/chats/:chatId/settings',
    schema: {
      summary: 'Change the own settings for a chat',
      params: chatParamsSchema,
      body: chatSettingsSchema.partial(),
      response: { 200: chatResponseSchema },
    },
  },
  setPinnedMessage: {
    method: 'PUT',
    url: '/chats/:chatId/pinned-message',
    schema: {
      summary: 'Pin a message; null unpins',
      params: chatParamsSchema,
      body: z.object({ messageId: idSchema.nullable() }),
      response: { 200: chatResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;

export interface ChatServerEvents {
  /** The chat's metadata or the own membership changed. The client fetches the chat again. */
  chatChanged: (event: z.infer<typeof chatParamsSchema>) => void;
}
