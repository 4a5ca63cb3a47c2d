import { z } from 'zod';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import type { MessageKind } from './message';
import { idSchema } from './primitives';

/** Bounds the number of messages that the server counts for each recipient of a push. */
export const MAX_BADGE_COUNT = 99;

/** What a push and the app's previews show for a message without text. */
export const MESSAGE_KIND_LABELS = {
  text: 'Message',
  photo: 'Photo',
  video: 'Video',
  album: 'Album',
  voice: 'Voice message',
  circle: 'Video message',
  file: 'File',
  sticker: 'Sticker',
  call: 'Call',
  game: 'Sea battle',
  system: 'Message',
} as const satisfies Record<MessageKind, string>;

export const notificationSettingsSchema = z.object({
  notifiesDirectChats: z.boolean(),
  notifiesGroups: z.boolean(),
  notifiesChannels: z.boolean(),
  notifiesGames: z.boolean(),
  showsPreviews: z.boolean().describe("Whether a notification has the message's text and photo."),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

const pushTokenSchema = z.discriminatedUnion('type', [
  // An APNs token becomes a segment of a request path.
  z.object({ type: z.enum(['apns', 'apnsVoip']), token: z.hex().min(16).max(400).toLowerCase() }),
  z.object({ type: z.literal('fcm'), token: z.string().regex(/^[\w:.-]{16,1024}$/) }),
]);
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The custom data of a visible notification. */
export const notificationDataSchema = z.object({ topic: z.enum(['messages', 'game']), chatId: idSchema });
export type NotificationData = z.infer<typeof notificationDataSchema>;

/** The custom data of the silent push that follows reading a chat on another device. */
export const chatReadDataSchema = z.object({ readChatId: idSchema, badgeCount: z.int().nonnegative() });
export type ChatReadData = z.infer<typeof chatReadDataSchema>;

/** `other` has the messages that the badge leaves out: those of channels and hidden chats. */
export const ANDROID_CHANNEL_IDS = ['messages', 'calls', 'games', 'other'] as const;
export type AndroidChannelId = (typeof ANDROID_CHANNEL_IDS)[number];

/** Android keeps no custom data with a notification that Firebase has displayed, so its tag holds the data. */
export function buildNotificationTag({ topic, chatId }: NotificationData): string {
  return `${topic}.${chatId}`;
}

export function parseNotificationTag(tag: string): NotificationData | undefined {
  const [topic, chatId] = tag.split('.');
  return notificationDataSchema.safeParse({ topic, chatId }).data;
}

export const notificationEndpoints = {
  registerPushToken: {
    method: 'PUT',
    url: '/push-tokens',
    schema: {
      summary: "Set the session's push token of one type, and remove it from any other session",
      body: pushTokenSchema,
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
