import { z } from 'zod';
import { chatSchema, MAX_GROUP_MEMBER_COUNT, roleSchema } from './chat';
import { chatResponseSchema } from './chats';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { chatParamsSchema } from './messages';
import { idSchema, searchQuerySchema } from './primitives';
import { userSchema } from './users';

export const MEMBER_PAGE_SIZE = 200;
export const APP_URL_SCHEME = 'messagingstories';

const memberSchema = z.object({ user: userSchema, role: roleSchema });
export type Member = z.infer<typeof memberSchema>;

/** What a user sees of a group or channel before joining it. */
const chatPreviewSchema = chatSchema.pick({
  id: true,
  type: true,
  title: true,
  description: true,
  username: true,
  avatarKey: true,
  memberCount: true,
});
export type ChatPreview = z.infer<typeof chatPreviewSchema>;

const memberParamsSchema = chatParamsSchema.extend({ userId: idSchema });

export const inviteCodeSchema = z.object({
  inviteCode: z
    .string()
    .regex(/^@?[\w-]{5,32}$/)
    .describe('A random code, or @ and the username of a public channel.'),
});

export const memberEndpoints = {
  listMembers: {
    method: 'GET',
    url: '/chats/:chatId/members',
    schema: {
      summary: 'List the members; the first page starts with the owner and the admins',
      params: chatParamsSchema,
      querystring: z.object({ cursor: idSchema.optional() }),
      response: { 200: z.object({ members: z.array(memberSchema), nextCursor: idSchema.nullable() }) },
    },
  },
  addMembers: {
    method: 'POST',
    url: '/chats/:chatId/members',
    schema: {
      summary: 'Add members, as an admin; existing members are skipped',
      params: chatParamsSchema,
      body: z.object({ userIds: z.array(idSchema).min(1).max(MAX_GROUP_MEMBER_COUNT) }),
      response: { 200: chatResponseSchema },
    },
  },
  setMemberRole: {
    method: 'PATCH',
    url: '/chats/:chatId/members/:userId',
    schema: {
      summary: 'Promote a member as an admin, or demote an admin as the owner',
      params: memberParamsSchema,
      body: z.object({ isAdmin: z.boolean() }),
      response: { 200: emptyResponseSchema },
    },
  },
  removeMember: {
    method: 'DELETE',
    url: '/chats/:chatId/members/:userId',
    schema: {
      summary: 'Remove a member as an admin, or leave with the own id',
      params: memberParamsSchema,
      response: { 200: emptyResponseSchema },
    },
  },
  getInviteCode: {
    method: 'GET',
    url: '/chats/:chatId/invite',
    schema: {
      summary: 'Get the invite code, as an admin',
      params: chatParamsSchema,
      response: { 200: inviteCodeSchema },
    },
  },
  replaceInviteCode: {
    method: 'POST',
    url: '/chats/:chatId/invite',
    schema: {
      summary: 'Revoke the invite code and create a new one, as an admin',
      params: chatParamsSchema,
      response: { 200: inviteCodeSchema },
    },
  },
  previewInvite: {
    method: 'GET',
    url: '/invites/:inviteCode',
    schema: {
      summary: 'Get the chat of an invite code',
      params: inviteCodeSchema,
      response: { 200: z.object({ chat: chatPreviewSchema }) },
    },
  },
  joinChat: {
    method: 'POST',
    url: '/invites/:inviteCode/join',
    schema: {
      summary: 'Join the chat of an invite code; idempotent',
      params: inviteCodeSchema,
      response: { 200: chatResponseSchema },
    },
  },
  searchChannels: {
    method: 'GET',
    url: '/channels',
    schema: {
      summary: 'Find public channels by username prefix',
      querystring: z.object({ query: searchQuerySchema }),
      response: { 200: z.object({ channels: z.array(chatPreviewSchema) }) },
    },
  },
} as const satisfies Record<string, Endpoint>;
