import type { PushSender } from '../src/adapters/push-sender';

export const loggingPushSender: PushSender = {
  sendPush({ type }, push) {
    console.log(`Push through ${type}: ${JSON.stringify(push)}`);
    return Promise.resolve({ status: 'sent' });
  },
};
