import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { attachmentSchema } from './attachment';
import { callSummarySchema } from './calls';
import { gameSummarySchema } from './game';
import { counterSchema, idSchema, timestampSchema, truncateText } from './primitives';
import { reactionCountSchema } from './reactions';

export const EFFECT_COUNT = 16;
const MAX_QUOTE_LENGTH = 120;

export const messageKindSchema = z.enum([
  'text',
  'photo',
  'video',
  'album',
  'voice',
  'circle',
  'file',
  'sticker',
  'call',
  'game',
  'system',
]);
export type MessageKind = z.infer<typeof messageKindSchema>;

/** What the sender of a system message did. */
const systemEventSchema = z.object({
  type: z.enum([
    'chatCreated',
    'titleChanged',
    'descriptionChanged',
    'messagePinned',
    'membersAdded',
    'memberJoined',
    'memberLeft',
    'memberRemoved',
    'adminPromoted',
    'adminDemoted',
    'ownerChanged',
  ]),
  userIds: z.array(idSchema).optional(),
  title: z.string().optional(),
});
export type SystemEvent = z.infer<typeof systemEventSchema>;

const quoteSchema = z.object({
  id: idSchema,
  seq: counterSchema.describe('Position in the chat, from 1, without gaps.'),
  senderId: idSchema,
  kind: messageKindSchema,
  text: z.string().nullable().describe('The text, or the caption of an attachment.'),
  isDeleted: z.literal(true).optional().describe('Marks a tombstone, which has no content.'),
});
export type Quote = z.infer<typeof quoteSchema>;

export const messageSchema = quoteSchema
  .extend({
    clientId: idSchema,
    chatId: idSchema,
    version: counterSchema.describe("The chat's version at the last change of this message."),
    createdAt: timestampSchema,
    editedAt: timestampSchema.optional(),
    effect: z.int().optional(),
    attachments: z.array(attachmentSchema).optional(),
    stickerId: z.string().optional(),
    replyTo: quoteSchema.optional(),
    storyId: idSchema.optional().describe('The story that this message replies to. It may have expired.'),
    forwardedFromName: z.string().optional().describe("The original author's name, or the channel's title."),
    event: systemEventSchema.optional(),
    call: callSummarySchema.optional(),
    game: gameSummarySchema.optional(),
    reactions: z.array(reactionCountSchema).optional(),
    ownReaction: z.string().optional(),
  })
  .meta({ id: 'Message' });
export type Message = z.infer<typeof messageSchema>;

/** A message's id is a function of its sender and clientId, so a device knows it before the server responds. */
export function getMessageId(senderId: string, clientId: string): string {
  return createNameBasedUuid(clientId, senderId);
}

export function buildQuote({ id, seq, senderId, kind, text, isDeleted }: Quote): Quote {
  return { id, seq, senderId, kind, text: text && truncateText(text, MAX_QUOTE_LENGTH), isDeleted };
}

type ForwardedContent = Pick<Message, 'kind' | 'text' | 'attachments' | 'stickerId'>;

/** Returns the fields that forwarding copies. */
export function getForwardedContent({ kind, text, attachments, stickerId }: Message): ForwardedContent {
  return { kind, text, attachments, stickerId };
}
