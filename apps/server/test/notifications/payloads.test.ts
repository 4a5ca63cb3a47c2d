import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildApnsPayload } from '../../src/adapters/apns-sender';
import { createConfiguredPushSender } from '../../src/adapters/configured-push-sender';
import { buildFcmMessage } from '../../src/adapters/fcm-sender';
import { parseConfig } from '../../src/config';
import { buildPush } from '../../src/features/notifications/build-push';
import { ALERT_PUSH, generateKeys } from './sample-pushes';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/example',
  TOKEN_SECRET: 'test-secret-that-has-32-characters',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'codes@example.com',
  PUBLIC_URL: 'https://example.com/'.padEnd(200, 'a'),
};

it('keeps a payload within 4,096 bytes for any text and names', async () => {
  const services = { config: parseConfig(ENVIRONMENT), clock: { now: () => new Date() } };
  const id = randomUUID();
  const longTexts = fc
    .oneof(fc.constantFrom('\u0001', '"', '👨‍👩‍👧‍👦'), fc.string({ unit: 'binary', minLength: 1 }))
    .map((text) => text.repeat(1000));
  const jobTypes = fc.constantFrom('messages', 'incomingCall', 'missedCall', 'gameTurn');

  await fc.assert(
    fc.asyncProperty(longTexts, jobTypes, async (text, type) => {
      const push = await buildPush(services, {
        type,
        chatId: id,
        chatType: 'group',
        chatTitle: text,
        senderName: text,
        showsPreviews: true,
        badgeCount: 2 ** 31,
        unreadCount: 2 ** 31,
        message: { id, senderId: id, text, attachments: [{ key: id, placeholder: '' }] },
      });

      for (const payload of [buildApnsPayload(push), buildFcmMessage(push)]) {
        expect(Buffer.byteLength(JSON.stringify(payload))).toBeLessThanOrEqual(4096);
      }
    }),
  );
});

describe('the configuration', () => {
  const { privateKeyPem } = generateKeys('ec');
  const apnsEnvironment = {
    ...ENVIRONMENT,
    APNS_PRIVATE_KEY: privateKeyPem.replaceAll('\n', '\\n'),
    APNS_KEY_ID: 'KEY',
    APNS_TEAM_ID: 'TEAM',
    APNS_BUNDLE_ID: 'app.example',
  };

  it('accepts a private key with escaped line breaks', () => {
    expect(parseConfig(apnsEnvironment).APNS_PRIVATE_KEY).toBe(privateKeyPem);
  });

  it.each([
    ['APNS_KEY_ID', ''],
    ['PUBLIC_URL', ''],
    ['APNS_PRIVATE_KEY', 'key.p8'],
    ['FCM_PROJECT_ID', 'without-credentials'],
  ])('refuses %s="%s"', (name, value) => {
    expect(() => parseConfig({ ...apnsEnvironment, [name]: value })).toThrow(name);
  });

  it.each([
    ['apns', 'APNs is not configured'],
    ['fcm', 'FCM is not configured'],
  ])('rejects a push through %s without credentials', async (type, reason) => {
    const sender = createConfiguredPushSender(parseConfig(ENVIRONMENT));

    expect(await sender.sendPush({ type, token: 'abc123' }, ALERT_PUSH)).toEqual({
      status: 'rejected',
      reason,
    });
  });
});
