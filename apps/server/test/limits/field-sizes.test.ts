import { randomUUID } from 'node:crypto';
import {
  authEndpoints,
  chatEndpoints,
  contactEndpoints,
  mediaEndpoints,
  memberEndpoints,
  messageEndpoints,
  notificationEndpoints,
  receiptEndpoints,
  storyEndpoints,
  userEndpoints,
} from '@messenger/protocol';
import { beforeAll, describe, expect, it } from 'vitest';
import { buildSendRequest, createTestUser, setUpServer } from '../support';
import { signalCall } from '../support/test-calls';

const server = setUpServer();
let user;
beforeAll(async () => {
  user = await createTestUser(server);
});

// Validation precedes every lookup, so the ids do not have to exist.
const chatId = randomUUID();
const createText = (length) => 'a'.repeat(length);
const createIds = (length) => Array.from({ length }, () => randomUUID());

// These return the response body or the acknowledgement.

async function sendBody(endpoint, body) {
  return (await user.sendRequest(endpoint, { params: { chatId, key: randomUUID() }, body })).body;
}

async function sendQuery(endpoint, querystring) {
  return (await user.sendRequest(endpoint, { params: { chatId }, querystring })).body;
}

const sendMessage = (fields) => user.emitEvent('sendMessage', buildSendRequest({ chatId, ...fields }));
const sendSignal = (fields) => signalCall(user, randomUUID(), fields);
const createChat = (fields) =>
  sendBody(chatEndpoints.createChat, { type: 'channel', title: 'Title', ...fields });
const startUpload = (fields) =>
  sendBody(mediaEndpoints.startUpload, { type: 'file', sizeBytes: 1, ...fields });
const matchPhones = (phones) => sendBody(contactEndpoints.matchPhoneNumbers, { phones });
const registerToken = (type, token) => sendBody(notificationEndpoints.registerPushToken, { type, token });

describe.each([
  ['message text', 4096, (size) => sendMessage({ text: createText(size) })],
  ['album', 10, (size) => sendMessage({ kind: 'album', attachmentKeys: createIds(size) })],
  ['display name', 64, (size) => sendBody(userEndpoints.updateAccount, { displayName: createText(size) })],
  ['chat title', 128, (size) => createChat({ title: createText(size) })],
  ['chat description', 512, (size) => createChat({ description: createText(size) })],
  ['list of initial members', 999, (size) => createChat({ memberIds: createIds(size) })],
  [
    'list of added members',
    1000,
    (size) => sendBody(memberEndpoints.addMembers, { userIds: createIds(size) }),
  ],
  ['user lookup', 200, (size) => sendBody(userEndpoints.listUsers, { userIds: createIds(size) })],
  ['presence request', 200, (size) => user.emitEvent('watchPresence', { userIds: createIds(size) })],
  ['search query', 128, (size) => sendQuery(userEndpoints.searchUsers, { query: createText(size) })],
  ['chat page', 200, (limit) => sendQuery(chatEndpoints.listChats, { limit })],
  ['history page', 200, (limit) => sendQuery(messageEndpoints.listMessages, { limit })],
  ['list of phone numbers', 1000, (size) => matchPhones(Array(size).fill('+12025550100'))],
  ['matched phone number', 24, (size) => matchPhones([createText(size)])],
  ['file name', 1024, (size) => startUpload({ fileName: createText(size) })],
  ['waveform', 48, (size) => startUpload({ waveform: Array(size).fill(0) })],
  ['session description', 16_384, (size) => sendSignal({ sdp: createText(size) })],
  ['list of ICE candidates', 64, (size) => sendSignal({ candidates: Array(size).fill('candidate') })],
  ['ICE candidate', 512, (size) => sendSignal({ candidates: [createText(size)] })],
  ['APNs token', 400, (size) => registerToken('apns', createText(size))],
  ['FCM token', 1024, (size) => registerToken('fcm', createText(size))],
  [
    'device name',
    128,
    (size) =>
      sendBody(authEndpoints.signInWithCode, {
        email: user.email,
        code: '123456',
        deviceName: createText(size),
      }),
  ],
  [
    'story audience',
    1000,
    (size) =>
      sendBody(storyEndpoints.postStory, {
        mediaKey: randomUUID(),
        audience: { type: 'selected', userIds: createIds(size) },
      }),
  ],
  [
    'list of sync cursors',
    100,
    (size) =>
      sendBody(messageEndpoints.syncMessages, { cursors: Array(size).fill({ chatId, afterVersion: 0 }) }),
  ],
  [
    'list of receipts',
    100,
    (size) =>
      sendBody(receiptEndpoints.updateReceipts, {
        receipts: Array(size).fill({ chatId, lastDeliveredSeq: 0, lastReadSeq: 0 }),
      }),
  ],
])('the %s', (_fieldName, maxSize, sendWithSize) => {
  it(`passes validation at size ${maxSize}`, async () => {
    const { error } = await sendWithSize(maxSize);

    expect(error?.code).not.toBeOneOf(['validation_failed', 'internal_error']);
  });

  it(`returns validation_failed at size ${maxSize + 1}`, async () => {
    const { error } = await sendWithSize(maxSize + 1);

    expect(error.code).toBe('validation_failed');
  });
});
