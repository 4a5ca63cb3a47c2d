import type { Config } from '../config';
import { createApnsProvider, createApnsSender } from './apns-sender';
import { createFcmClient, createFcmSender } from './fcm-sender';
import type { PushSender } from './push-sender';

interface ClosablePushSender extends PushSender {
  close: () => Promise<void>;
}

function createDisabledSender(serviceName: string): ClosablePushSender {
  return {
    sendPush: () => Promise.resolve({ status: 'rejected', reason: `${serviceName} is not configured` }),
    close: () => Promise.resolve(),
  };
}

function configureApns(config: Config): ClosablePushSender {
  const {
    APNS_PRIVATE_KEY: key,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_BUNDLE_ID: bundleId,
  } = config;
  if (!key || !keyId || !teamId || !bundleId) return createDisabledSender('APNs');
  const provider = createApnsProvider({
    token: { key: Buffer.from(key), keyId, teamId },
    production: config.APNS_ENVIRONMENT === 'production',
  });
  return { ...createApnsSender(provider, bundleId), close: () => provider.shutdown() };
}

function configureFcm({ FCM_PROJECT_ID, FCM_CLIENT_EMAIL, FCM_PRIVATE_KEY }: Config): PushSender {
  if (!FCM_PROJECT_ID || !FCM_CLIENT_EMAIL || !FCM_PRIVATE_KEY) return createDisabledSender('FCM');
  return createFcmSender(createFcmClient(FCM_CLIENT_EMAIL, FCM_PRIVATE_KEY), FCM_PROJECT_ID);
}

/** Routes each push to APNs or FCM by its token's type. */
export function createConfiguredPushSender(config: Config): ClosablePushSender {
  const apnsSender = configureApns(config);
  const fcmSender = configureFcm(config);
  return {
    sendPush: (token, push) => (token.type === 'fcm' ? fcmSender : apnsSender).sendPush(token, push),
    close: apnsSender.close,
  };
}
