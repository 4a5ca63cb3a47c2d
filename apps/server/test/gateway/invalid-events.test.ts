import { MAX_PAYLOAD_BYTES } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  buildSendRequest,
  connectSocket,
  createDirectChat,
  createTestUser,
  listMessages,
  setUpServer,
} from '../support';

const server = setUpServer();

describe('handshake', () => {
  it.each([undefined, '', 'not a token', 42, {}])(
    'is refused when accessToken is %j',
    async (accessToken) => {
      await expect(connectSocket(server, accessToken)).rejects.toMatchObject({
        data: { error: { code: 'invalid_access_token' } },
      });
    },
  );
});

describe.each(['sendMessage', 'typing'])('the payload of %s', (eventName) => {
  it.each([
    ['missing', []],
    ['null', [null]],
    ['a string', ['text']],
    ['an array', [[]]],
    ['binary', [Buffer.from([0, 255])]],
  ])('gets validation_failed when it is %s', async (_description, eventArguments) => {
    const connection = await (await createTestUser(server)).connectSocket();

    expect((await connection.emitEvent(eventName, ...eventArguments)).error.code).toBe('validation_failed');
  });
});

describe('the fields of sendMessage', () => {
  it.each([
    ['a malformed chatId', { chatId: 'chat' }],
    ['a missing clientId', { clientId: undefined }],
    ['an unknown kind', { kind: 'unknown' }],
    ['a numeric text', { text: 1 }],
    ['a binary text', { text: Buffer.from('Hello') }],
    ['a blank text', { text: ' \0\n' }],
    ['a text of 4,097 characters', { text: 'a'.repeat(4097) }],
  ])('get validation_failed for %s', async (_description, fields) => {
    const { chatId, sender } = await createDirectChat(server);

    await expect(sender.sendMessage({ chatId, ...fields })).rejects.toThrow('validation_failed');
  });

  it.each([
    ['NUL', 'a\0b', 'ab'],
    ['a lone surrogate', 'a\ud83d', 'a\ufffd'],
  ])('are sanitized when text contains %s', async (_description, text, expectedText) => {
    const { chatId, sender } = await createDirectChat(server);

    expect((await sender.sendMessage({ chatId, text })).text).toBe(expectedText);
  });
});

describe('an unknown event', () => {
  it.each(['unknown', 'constructor', '__proto__', 'error', 42])(
    'gets route_not_found when its name is %j',
    async (eventName) => {
      const user = await createTestUser(server);

      expect((await user.emitEvent(eventName, {})).error.code).toBe('route_not_found');
    },
  );
});

describe('an event without an acknowledgement callback', () => {
  it('is processed when it is valid', async () => {
    const { chatId, sender } = await createDirectChat(server);
    const { socket } = await sender.connectSocket();

    socket.emit('sendMessage', buildSendRequest({ chatId }));

    await expect.poll(() => listMessages(sender, chatId)).toHaveLength(1);
  });

  it.each(['sendMessage', 'typing', 'unknown'])(
    'leaves the socket usable when it is an invalid %s',
    async (eventName) => {
      const { chatId, sender } = await createDirectChat(server);
      const connection = await sender.connectSocket();

      connection.socket.emit(eventName, null);

      expect(await connection.emitEvent('typing', { chatId })).toEqual({});
    },
  );
});

describe('an invalid frame', () => {
  it.each([
    ['exceeds MAX_PAYLOAD_BYTES', `2["sendMessage","${'a'.repeat(MAX_PAYLOAD_BYTES)}"]`],
    ['has truncated JSON', '2["sendMessage",{'],
    ['has an object as its event name', '2[{"toString":1}]'],
    ['has an unknown packet type', '9'],
    ['is binary data without a header', Buffer.from([0, 255])],
  ])('closes only its own socket when it %s', async (_description, frame) => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const { socket } = await sender.connectSocket();
    const otherConnection = await recipient.connectSocket();

    socket.io.engine.write(frame);

    await expect.poll(() => socket.connected).toBe(false);
    expect(await otherConnection.emitEvent('typing', { chatId })).toEqual({});
  });
});
