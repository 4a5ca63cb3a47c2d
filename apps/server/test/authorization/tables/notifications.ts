import { randomUUID } from 'node:crypto';
import { notificationEndpoints } from '@messenger/protocol';
import { SIGNED_IN_USERS } from '../policies';

export const notificationRows = [
  {
    endpoint: notificationEndpoints.registerPushToken,
    policy: SIGNED_IN_USERS,
    buildRequest: () => ({ body: { type: 'fcm', token: randomUUID() } }),
  },
];
