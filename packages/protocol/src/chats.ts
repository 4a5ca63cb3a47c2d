import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { chatParamsSchema, messageSchema } from './messages';
import {
  counterSchema,
  createLimitParameterSchema,
  createNameSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { userSchema } from './users';

export const MAX_GROUP_MEMBER_COUNT = 1000;
export const MAX_TITLE_LENGTH = 128;
export const CHAT_PAGE_SIZE = 200;
/** unreadCount stops at this value, which bounds the cost of counting. */
export const MAX_UNREAD_COUNT = 1000;

const DIRECT_CHAT_ID_NAMESPACE = '6f1c3d0a-52b7-4c8e-9a41-7d2e8b95c3f6';

/** A direct chat's id is a function of its two users, so the primary key allows one chat per pair. */
export function getDirectChatId(firstUserId: string, secondUserId: string): string {
  return createNameBasedUuid([firstUserId, secondUserId].sort().join(), DIRECT_CHAT_ID_NAMESPACE);
}

export const chatTypeSchema = z.enum(['direct', 'group']);
export type ChatType = z.infer<typeof chatTypeSchema>;

export const roleSchema = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

export function isAdminRole(role: Role): boolean {
  return role === 'owner' || role === 'admin';
}

export const chatTitleSchema = createNameSchema(MAX_TITLE_LENGTH);

/** A consistent snapshot of a chat, as the requesting member sees it. */
export const chatSchema = z
  .object({
    id: idSchema,
    type: chatTypeSchema,
    title: z.string().nullable(),
    peer: userSchema.nullable().describe('The other user of a direct chat.'),
    role: roleSchema,
    createdAt: timestampSchema,
    version: counterSchema.describe('Incremented by every change of a message.'),
    lastSeq: counterSchema,
    lastMessage: messageSchema.nullable().describe('The newest message that is not deleted.'),
    unreadCount: counterSchema,
    lastDeliveredSeq: counterSchema,
    lastReadSeq: counterSchema,
    peerDeliveredSeq: counterSchema.describe('The highest lastDeliveredSeq among the other members.'),
    peerReadSeq: counterSchema.describe('The highest lastReadSeq among the other members.'),
  })
  .meta({ id: 'Chat' });
export type Chat = z.infer<typeof chatSchema>;

export const chatResponseSchema = z.object({ chat: chatSchema });

const createChatRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('direct'), memberIds: z.tuple([idSchema]) }),
  z.object({
    type: z.literal('group'),
    title: chatTitleSchema,
    memberIds: z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT - 1),
  }),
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
  removeMember: {
    method: 'DELETE',
    url: '/chats/:chatId/members/:userId',
    schema: {
      summary: 'Remove a member, as an admin; idempotent',
      params: chatParamsSchema.extend({ userId: idSchema }),
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;

export const chatChangedEventSchema = z.object({ chatId: idSchema });

export interface ChatServerEvents {
  /** The chat's metadata or the own membership changed. The client fetches the chat again. */
  chatChanged: (event: z.infer<typeof chatChangedEventSchema>) => void;
}
