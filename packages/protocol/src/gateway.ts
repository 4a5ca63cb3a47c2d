import { z } from 'zod';
import type { CallClientEvents, CallServerEvents } from './calls';
import type { ChatServerEvents } from './chats';
import type { GameClientEvents, GameServerEvents } from './games';
import type { MessageClientEvents, MessageServerEvents } from './messages';
import type { PresenceClientEvents, PresenceServerEvents } from './presence';
import type { ReceiptServerEvents } from './receipts';
import type { StoryServerEvents } from './stories';
import type { UserServerEvents } from './users';

/** The limit for one JSON request body or one socket frame. */
export const MAX_PAYLOAD_BYTES = 1024 * 1024;

const deviceKindSchema = z.enum(['phone', 'desktop']);
export type DeviceKind = z.infer<typeof deviceKindSchema>;

export const handshakeSchema = z.object({
  accessToken: z.string(),
  deviceKind: deviceKindSchema.catch('phone'),
  isForeground: z.boolean().catch(true),
});
export type Handshake = z.infer<typeof handshakeSchema>;

export type ClientEvents = CallClientEvents & GameClientEvents & MessageClientEvents & PresenceClientEvents;

export type ServerEvents = CallServerEvents &
  ChatServerEvents &
  GameServerEvents &
  MessageServerEvents &
  PresenceServerEvents &
  ReceiptServerEvents &
  StoryServerEvents &
  UserServerEvents;
