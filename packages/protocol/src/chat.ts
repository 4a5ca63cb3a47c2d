import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { messageSchema } from './message';
import { counterSchema, createNameSchema, createTextSchema, idSchema, timestampSchema } from './primitives';
import { userSchema } from './users';

export const MAX_GROUP_MEMBER_COUNT = 1000;
export const MAX_TITLE_LENGTH = 128;
const MAX_DESCRIPTION_LENGTH = 512;
export const CHAT_PAGE_SIZE = 200;
/** unreadCount stops at this value, which bounds the cost of counting. */
export const MAX_UNREAD_COUNT = 1000;

const DIRECT_CHAT_ID_NAMESPACE = '6f1c3d0a-52b7-4c8e-9a41-7d2e8b95c3f6';

/** A direct chat's id is a function of its two users, so the primary key allows one chat per pair. */
export function getDirectChatId(firstUserId: string, secondUserId: string): string {
  return createNameBasedUuid([firstUserId, secondUserId].sort().join(), DIRECT_CHAT_ID_NAMESPACE);
}

const chatTypeSchema = z.enum(['direct', 'group', 'channel']);
export type ChatType = z.infer<typeof chatTypeSchema>;

export const roleSchema = z.enum(['owner', 'admin', 'member', 'subscriber']);
export type Role = z.infer<typeof roleSchema>;

export const chatTitleSchema = createNameSchema(MAX_TITLE_LENGTH);

export const chatDescriptionSchema = createTextSchema(MAX_DESCRIPTION_LENGTH).trim();

/** One member's own settings for a chat. */
export const chatSettingsSchema = z.object({
  isMuted: z.boolean(),
  isPinned: z.boolean(),
  isHidden: z.boolean(),
  clearedSeq: counterSchema.describe('The member has deleted the history up to this seq. It only increases.'),
});
export type ChatSettings = z.infer<typeof chatSettingsSchema>;

/** A consistent snapshot of a chat, as the requesting member sees it. */
export const chatSchema = z
  .object({
    id: idSchema,
    type: chatTypeSchema,
    title: z.string().nullable(),
    description: z.string(),
    username: z.string().nullable().describe('Makes a channel public.'),
    avatarKey: idSchema.nullable(),
    memberCount: counterSchema,
    pinnedMessage: messageSchema.nullable(),
    settings: chatSettingsSchema,
    settingsVersion: counterSchema.describe('Incremented by every change of settings.'),
    peer: userSchema.nullable().describe('The other user of a direct chat.'),
    role: roleSchema,
    createdAt: timestampSchema,
    version: counterSchema.describe('Incremented by every change of a message.'),
    gameVersion: counterSchema.nullish().describe("The version of the chat's latest game, if it has one."),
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
