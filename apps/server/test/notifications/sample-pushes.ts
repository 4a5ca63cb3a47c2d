import { generateKeyPairSync, randomUUID } from 'node:crypto';

const id = randomUUID();

export const ALERT_PUSH = {
  type: 'alert',
  title: 'Alice',
  body: 'Photo',
  imageUrl: 'https://chat.example.com/thumbnail',
  channelId: 'messages',
  badgeCount: 3,
  unreadCount: 2,
  data: { topic: 'messages', chatId: id },
};

export const CALL_PUSH = {
  type: 'call',
  incomingCall: { eventId: id, serverCallId: id, hasVideo: false, caller: { id, displayName: 'Alice' } },
};

export const CHAT_READ_PUSH = { type: 'chatRead', data: { readChatId: id, badgeCount: 0 } };

export function generateKeys(type) {
  const { privateKey, publicKey } = generateKeyPairSync(type, { namedCurve: 'P-256', modulusLength: 2048 });
  return { publicKey, privateKeyPem: privateKey.export({ type: 'pkcs8', format: 'pem' }) };
}
