import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { afterAll, describe, expect, it } from 'vitest';
import { connectToRedis } from '../../src/cluster/redis-cluster';
import { invalidatePresence } from '../../src/features/presence/presence-queries';
import { PresenceTracker } from '../../src/features/presence/presence-tracker';
import { createGateway } from '../../src/gateway/gateway';
import { getPresenceRoom } from '../../src/gateway/rooms';
import { createLogger } from '../../src/logger';
import { connectSocket } from '../support';
import { startRedisServer } from '../support/redis-server';

// These gateways run in the test's process, so that a test decides which operations share a tick.
async function startGateway(redisUrl) {
  const cluster = await connectToRedis(redisUrl, createLogger('silent', process.stdout));
  const http = fastify().addHook('onClose', async () => cluster.close());
  const gateway = createGateway(http, cluster);
  gateway.on('connection', (socket) => socket.on('roundTrip', (acknowledge) => acknowledge()));
  const presenceTracker = new PresenceTracker({ gateway });
  return { http, gateway, presenceTracker, url: await http.listen({ host: '127.0.0.1', port: 0 }) };
}

const redisServer = await startRedisServer();
const nodes = [await startGateway(redisServer.url), await startGateway(redisServer.url)];
const { gateway } = nodes[0];

afterAll(async () => {
  await Promise.all(nodes.map((node) => node.http.close()));
  await redisServer.stopProcess();
});

/** Resolves when Redis has delivered the first node's earlier messages to both nodes. */
async function waitForRoundTrip() {
  for (const [source, target] of [nodes, nodes.toReversed()]) {
    source.gateway.serverSideEmit('marker');
    await new Promise((resolve) => target.gateway.sockets.once('marker', resolve));
  }
}

describe.each([
  ['the same node', nodes[0]],
  ['another node', nodes[1]],
])('a socket on %s', (_description, node) => {
  async function connectClient() {
    const connection = await connectSocket(node, '');
    return {
      connection,
      serverSocket: node.gateway.sockets.sockets.get(connection.socket.id),
      room: randomUUID(),
    };
  }

  it('receives an event that is emitted right after socketsJoin', async () => {
    const { connection, serverSocket, room } = await connectClient();

    gateway.to(serverSocket.id).socketsJoin(room);
    gateway.to(room).emit('chatChanged', {});

    await waitForRoundTrip();
    expect(await connection.listEvents('chatChanged')).toHaveLength(1);
  });

  it('misses an event that is emitted right after socketsLeave', async () => {
    const { connection, serverSocket, room } = await connectClient();
    serverSocket.join(room);

    gateway.to(serverSocket.id).socketsLeave(room);
    gateway.to(room).emit('chatChanged', {});

    await waitForRoundTrip();
    expect(await connection.listEvents('chatChanged')).toEqual([]);
  });

  it('keeps a presence subscription that it renews right after presenceChanged', async () => {
    const { connection, serverSocket } = await connectClient();
    const userId = randomUUID();
    serverSocket.join(getPresenceRoom(userId));
    serverSocket.onAnyOutgoing(() => queueMicrotask(() => serverSocket.join(getPresenceRoom(userId))));
    invalidatePresence(gateway, userId);
    await waitForRoundTrip();

    invalidatePresence(gateway, userId);

    await waitForRoundTrip();
    expect(await connection.listEvents('presenceChanged')).toHaveLength(2);
  });
});
