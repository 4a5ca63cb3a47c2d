import { describe, expect, it, onTestFinished } from 'vitest';
import { FLOOD_PACKET_COUNT, MAX_BACKLOG_LENGTH } from '../../src/gateway/connection-limits';
import { getChatRoom } from '../../src/gateway/rooms';
import { RATE_LIMITS } from '../../src/rate-limiter';
import { createDirectChat, setUpServer } from '../support';

const LARGE_PAYLOAD = 'x'.repeat(512 * 1024);

const server = setUpServer({ RATE_LIMIT_MULTIPLIER: '1' });

async function connectMembers() {
  const { chatId, sender, recipient } = await createDirectChat(server);
  const [connection, otherConnection] = [await recipient.connectSocket(), await sender.connectSocket()];
  const serverSocket = server.context.gateway.sockets.sockets.get(connection.socket.id);
  return { chatId, sender, connection, otherConnection, serverSocket };
}

describe('a client that stops reading', () => {
  // The operating system's buffers fill before the backlog grows.
  const EVENT_COUNT = (3 * MAX_BACKLOG_LENGTH) / LARGE_PAYLOAD.length;

  async function fillBacklog() {
    const { chatId, connection, otherConnection, serverSocket } = await connectMembers();
    const webSocket = connection.socket.io.engine.transport.ws;
    webSocket.pause();
    onTestFinished(() => webSocket.terminate());
    for (let index = 0; index < EVENT_COUNT; index++) {
      server.context.gateway.to(getChatRoom(chatId)).emit('largeEvent', LARGE_PAYLOAD);
      await new Promise((resolve) => otherConnection.socket.once('largeEvent', resolve));
    }
    return { otherConnection, serverSocket };
  }

  it('is disconnected', async () => {
    const { serverSocket } = await fillBacklog();

    expect(serverSocket.connected).toBe(false);
  });

  it('does not block the events of another member', async () => {
    const { otherConnection } = await fillBacklog();

    expect((await otherConnection.listEvents('largeEvent')).length).toBe(EVENT_COUNT);
  });
});

describe('a client that floods events', () => {
  function emitEvents({ socket }, eventCount, payload) {
    for (let index = 0; index < eventCount; index++) socket.emit('typing', payload);
  }

  it.each([
    ['small', FLOOD_PACKET_COUNT, {}],
    ['large', 50, LARGE_PAYLOAD],
  ])('is disconnected when the events are %s', async (_size, eventCount, payload) => {
    const { connection } = await connectMembers();

    emitEvents(connection, eventCount, payload);

    await expect.poll(() => connection.socket.connected).toBe(false);
  });

  it('does not block the messages of another member', async () => {
    const { chatId, sender, connection } = await connectMembers();

    emitEvents(connection, FLOOD_PACKET_COUNT, { chatId });

    expect(await sender.sendMessage({ chatId })).toMatchObject({ seq: 1 });
  });

  it('keeps its connection at twice the rate limit', async () => {
    const { connection } = await connectMembers();

    emitEvents(connection, 2 * RATE_LIMITS.socketEventPerSession.points, {});

    expect(await connection.emitEvent('typing', {})).toMatchObject({ error: { code: 'rate_limited' } });
  });
});
