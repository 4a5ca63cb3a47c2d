import { authEndpoints } from '@messenger/protocol';
import { Redis } from 'ioredis';
import { afterAll, afterEach, beforeEach, describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../../src/rate-limiter';
import { createDirectChat, createGroup, createTestSession, createTestUser, removeMember } from '../support';
import { findFreePorts } from '../support/child-process';
import { createDeployment } from '../support/deployment';
import { startRedisServer } from '../support/redis-server';
import { connectToNode, waitForEvents } from './node-events';

const deployment = await createDeployment({ RATE_LIMIT_MULTIPLIER: '1' });
let redisServer, metricsPorts, nodes;

beforeEach(async () => {
  redisServer = await startRedisServer();
  metricsPorts = await findFreePorts(2);
  nodes = await Promise.all(
    metricsPorts.map((port) => deployment.startNode({ REDIS_URL: redisServer.url, METRICS_PORT: port })),
  );
});
afterEach(() => Promise.all([redisServer, ...nodes].map((service) => service.stopProcess('SIGKILL'))));
afterAll(() => deployment.close());

async function sendRedisCommand(...commandArguments) {
  const client = new Redis(redisServer.url);
  await client.call(...commandArguments);
  client.disconnect();
}

function waitForLogLine(node, text) {
  return expect.poll(() => node.outputLines.join('\n'), { timeout: 20_000 }).toContain(text);
}

async function isConnectedToRedis(metricsPort) {
  const response = await fetch(`http://127.0.0.1:${metricsPort}/metrics`);
  return /^messenger_cluster_connected 1$/m.test(await response.text());
}

async function isMessageDelivered(sender, chatId, connection) {
  const { id } = await sender.sendMessage({ chatId });
  return (await connection.listEvents('messageAdded')).some(({ message }) => message.id === id);
}

// Each fault returns the function that ends it.

async function killRedis() {
  await redisServer.stopProcess('SIGKILL');
  return async () => {
    redisServer = await startRedisServer(redisServer.port);
  };
}

async function denyPublishing() {
  await sendRedisCommand('acl', 'setuser', 'default', '-publish');
  return () => sendRedisCommand('acl', 'setuser', 'default', '+publish');
}

describe('while Redis is down, a node', () => {
  it('delivers messages between its own sockets', async () => {
    const { chatId, sender, recipient } = await createDirectChat(nodes[0]);
    const connection = await recipient.connectSocket();
    await killRedis();

    const message = await sender.sendMessage({ chatId });

    expect(await connection.listEvents('messageAdded')).toEqual([{ message }]);
  });

  it('disconnects a session that another node revoked', async () => {
    const user = await createTestUser(nodes[0]);
    const { socket } = await connectToNode(nodes[1], user);
    await killRedis();

    await user.callEndpoint(authEndpoints.signOut, { body: { refreshToken: user.refreshToken } });

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('stops the messages to a member whom another node removed', async () => {
    const { chatId, owner, member } = await createGroup(nodes[0]);
    const connection = await connectToNode(nodes[1], member);
    const sender = await createTestSession(nodes[1], owner);
    await killRedis();

    await removeMember(owner, chatId, member);

    await expect.poll(() => isMessageDelivered(sender, chatId, connection)).toBe(false);
  });

  it('still enforces rate limits', async () => {
    const user = await createTestUser(nodes[0]);
    const request = { body: { email: user.email, purpose: 'signIn' } };
    await killRedis();
    for (let count = 0; count < RATE_LIMITS.codeRequestPerEmail.points; count++) {
      await user.callEndpoint(authEndpoints.requestCode, request);
    }

    const response = await user.sendRequest(authEndpoints.requestCode, request);

    expect(response.errorCode).toBe('rate_limited');
  });

  it('exits with code 0 on SIGTERM', async () => {
    await killRedis();

    expect(await nodes[0].stopProcess('SIGTERM')).toBe(0);
  });

  it('refuses to start', async () => {
    await killRedis();

    await expect(deployment.startNode({ REDIS_URL: redisServer.url })).rejects.toThrow('correct REDIS_URL');
  });
});

it.each([
  ['was down', killRedis],
  ['refused to publish', denyPublishing],
])('makes a client that missed an event reconnect after Redis %s', async (_description, startFault) => {
  const { chatId, owner, member } = await createGroup(nodes[0]);
  const { socket } = await connectToNode(nodes[1], member);
  const disconnectReason = new Promise((resolve) => socket.once('disconnect', resolve));
  const endFault = await startFault();
  await removeMember(owner, chatId, member);

  await endFault();

  expect(await disconnectReason).toBe('transport close');
});

it('closes the connections of a node whose subscriber alone was disconnected', async () => {
  const { socket } = await (await createTestUser(nodes[1])).connectSocket();

  await sendRedisCommand('client', 'kill', 'type', 'pubsub');

  await expect.poll(() => socket.connected).toBe(false);
});

describe('when Redis stops responding', () => {
  it('acknowledges a message before any timeout', async () => {
    const { chatId, sender } = await createDirectChat(nodes[0]);
    redisServer.child.kill('SIGSTOP');

    await sender.sendMessage({ chatId });

    expect(nodes[0].outputLines.join('\n')).not.toContain('Redis');
  });

  it('carries events between the nodes once it responds again', async () => {
    redisServer.child.kill('SIGSTOP');
    for (const node of nodes) await waitForLogLine(node, 'Redis connection failed: Error: Command timed out');

    redisServer.child.kill('SIGCONT');

    for (const node of nodes) await waitForLogLine(node, 'after a Redis outage');
    await expect.poll(() => Promise.all(metricsPorts.map(isConnectedToRedis))).toEqual([true, true]);
    await waitForEvents(nodes[0], nodes[1]);
  });
});
