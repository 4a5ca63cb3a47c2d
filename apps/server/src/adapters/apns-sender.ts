import apn, { type Provider, type ProviderOptions, type ResponseFailure } from '@parse/node-apn';
import { type Push, PUSH_REQUEST_TIMEOUT_MS, type PushResult, type PushSender } from './push-sender';

const PERMANENT_FAILURE_STATUSES = [400, 404, 405, 413];

/** expo-notifications reads custom data from the payload's `body` key. */
export function buildApnsPayload(push: Push): object {
  switch (push.type) {
    case 'alert':
      return {
        aps: {
          alert: { title: push.title, body: push.body },
          badge: push.badgeCount,
          sound: 'default',
          'thread-id': push.data.chatId,
          'mutable-content': push.imageUrl ? 1 : 0,
        },
        body: push.data,
        imageUrl: push.imageUrl,
      };
    case 'call':
      return { incomingCall: push.incomingCall };
    case 'chatRead':
      return { aps: { 'content-available': 1 }, body: push.data };
  }
}

function getDeliveryOptions(push: Push, bundleId: string): object {
  switch (push.type) {
    case 'alert':
      return { pushType: 'alert', topic: bundleId };
    case 'call':
      // iOS rings for every VoIP push. With an expiry of 0, APNs never stores one for later delivery.
      return { pushType: 'voip', topic: `${bundleId}.voip`, expiry: 0 };
    case 'chatRead':
      return { pushType: 'background', topic: bundleId, priority: 5 };
  }
}

function classifyFailure({ status = 0, response, error }: ResponseFailure): PushResult {
  if (status === 410 || response?.reason === 'BadDeviceToken') return { status: 'invalidToken' };
  const reason = `APNs status ${status}: ${response?.reason ?? String(error)}`;
  const isPermanent = PERMANENT_FAILURE_STATUSES.includes(status) && response?.reason !== 'IdleTimeout';
  return { status: isPermanent ? 'rejected' : 'retryable', reason };
}

/** The library's own retries have no delay, so they are disabled in favor of the queue's. */
export function createApnsProvider(options: ProviderOptions): Provider {
  return new apn.Provider({ ...options, connectionRetryLimit: 0, requestTimeout: PUSH_REQUEST_TIMEOUT_MS });
}

export function createApnsSender(provider: Provider, bundleId: string): PushSender {
  return {
    async sendPush({ token }, push) {
      const notification = new apn.Notification({
        ...getDeliveryOptions(push, bundleId),
        rawPayload: buildApnsPayload(push),
      });
      const [failure] = (await provider.send(notification, token)).failed;
      return failure ? classifyFailure(failure) : { status: 'sent' };
    },
  };
}
