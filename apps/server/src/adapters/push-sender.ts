import type { AndroidChannelId, ChatReadData, NotificationData, PushToken } from '@messenger/protocol';

export const PUSH_REQUEST_TIMEOUT_MS = 5000;

export interface AlertPush {
  type: 'alert';
  title: string;
  body: string;
  imageUrl?: string;
  channelId: AndroidChannelId;
  /** iOS shows badgeCount on the icon. An Android launcher adds up the unreadCount of the notifications. */
  badgeCount: number;
  unreadCount: number;
  data: NotificationData;
}

export interface CallPush {
  type: 'call';
  /** The format that expo-callkit-telecom parses. */
  incomingCall: {
    eventId: string;
    serverCallId: string;
    hasVideo: false;
    caller: { id: string; displayName: string };
  };
}

export type Push = AlertPush | CallPush | { type: 'chatRead'; data: ChatReadData };

/** `rejected` is permanent for this push, and `invalidToken` for every push to the token. */
export type PushResult =
  | { status: 'sent' | 'invalidToken' }
  | { status: 'rejected'; reason: string }
  | { status: 'retryable'; reason: string; minRetryDelayMs?: number };

export interface PushSender {
  sendPush: (token: PushToken, push: Push) => Promise<PushResult>;
}
