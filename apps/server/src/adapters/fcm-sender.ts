import { buildNotificationTag } from '@messenger/protocol';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { type Push, PUSH_REQUEST_TIMEOUT_MS, type PushResult, type PushSender } from './push-sender';

const DEFAULT_THROTTLING_DELAY_MS = 60_000;

const errorResponseSchema = z.object({
  error: z.object({
    message: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

export function buildFcmMessage(push: Push): object {
  switch (push.type) {
    case 'alert':
      return {
        data: push.data,
        android: {
          priority: 'HIGH',
          notification: {
            title: push.title,
            body: push.body,
            image: push.imageUrl,
            channel_id: push.channelId,
            tag: buildNotificationTag(push.data),
            notification_count: push.unreadCount,
          },
        },
      };
    case 'call':
      return {
        data: { messageType: 'incomingCall', incomingCall: JSON.stringify(push.incomingCall) },
        // A stored message could ring after the caller has cancelled. With a TTL of 0, FCM never stores one.
        android: { priority: 'HIGH', ttl: '0s' },
      };
    case 'chatRead':
      // expo-notifications passes `body` to the background task as dataString.
      return { data: { body: JSON.stringify(push.data) }, android: { priority: 'NORMAL' } };
  }
}

function classifyFailure(status: number, body: unknown, retryAfter: string | null): PushResult {
  const error = errorResponseSchema.safeParse(body).data?.error;
  const errorCode = error?.details.find((detail) => detail.errorCode)?.errorCode;
  if (errorCode === 'UNREGISTERED') return { status: 'invalidToken' };
  const reason = `FCM status ${status}: ${error?.message ?? 'no error message'}`;
  if (status === 400 || errorCode === 'SENDER_ID_MISMATCH') return { status: 'rejected', reason };
  const defaultDelayMs = status === 429 ? DEFAULT_THROTTLING_DELAY_MS : 0;
  return { status: 'retryable', reason, minRetryDelayMs: Number(retryAfter) * 1000 || defaultDelayMs };
}

export function createFcmClient(email: string, privateKey: string): JWT {
  return new JWT({
    email,
    key: privateKey,
    scopes: 'https://www.googleapis.com/auth/firebase.messaging',
    transporterOptions: { timeout: PUSH_REQUEST_TIMEOUT_MS },
  });
}

export function createFcmSender(client: JWT, projectId: string): PushSender {
  return {
    async sendPush({ token }, push) {
      const { status, data, headers } = await client.request<unknown>({
        method: 'POST',
        url: `https://fcm.googleapis.com/v1/projects/${projectId}/messages:send`,
        data: { message: { token, ...buildFcmMessage(push) } },
        validateStatus: () => true,
      });
      if (status === 200) return { status: 'sent' };
      // The client reuses an access token until its expiry_date, even with forceRefreshOnFailure.
      if (status === 401) client.setCredentials({ ...client.credentials, expiry_date: 1 });
      return classifyFailure(status, data, headers.get('retry-after'));
    },
  };
}
