import { randomBytes } from 'node:crypto';
import { authEndpoints, chatEndpoints } from '@messenger/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PART_SIZE_BYTES } from '../../src/features/media/parts';
import { RATE_LIMITS } from '../../src/rate-limiter';
import {
  acquireChatLock,
  addMember,
  completeUpload,
  createDirectChat,
  createGroup,
  createHttpClient,
  createTestSession,
  createTestUser,
  downloadMedia,
  removeMember,
  sendMediaMessage,
  sendMessages,
  uploadParts,
  waitForBlockedQueries,
} from '../support';
import { createDeployment } from '../support/deployment';
import { startRedisServer } from '../support/redis-server';
import { startS3Server } from '../support/s3-server';
import { ringUser, signalCall } from '../support/test-calls';
import { connectToNode, waitForEvents } from './node-events';

let redisServer, s3Server, deployment, nodes;

beforeAll(async () => {
  redisServer = await startRedisServer();
  s3Server = await startS3Server();
  deployment = await createDeployment({
    ...s3Server.variables,
    REDIS_URL: redisServer.url,
    RATE_LIMIT_MULTIPLIER: '1',
  });
  nodes = await Promise.all([deployment.startNode(), deployment.startNode()]);
}, 120_000);

afterAll(async () => {
  await deployment?.close();
  await Promise.all([redisServer?.stopProcess(), s3Server?.close()]);
});

describe.each([
  ['the same node', 0],
  ['another node', 1],
])('a socket on %s', (_description, nodeIndex) => {
  async function listEvents(connection, eventName) {
    await waitForEvents(nodes[0], nodes[nodeIndex]);
    return connection.listEvents(eventName);
  }

  it('receives each message once, in order', async () => {
    const { chatId, sender, recipient } = await createDirectChat(nodes[0]);
    const connection = await connectToNode(nodes[nodeIndex], recipient);

    const messages = await sendMessages(sender, chatId, 20);

    expect(await listEvents(connection, 'messageAdded')).toEqual(messages.map((message) => ({ message })));
  });

  it('receives the messages of a group that its user is added to', async () => {
    const { chatId, owner } = await createGroup(nodes[0]);
    const user = await createTestUser(nodes[0]);
    const connection = await connectToNode(nodes[nodeIndex], user);
    await addMember(owner, chatId, user);

    const message = await owner.sendMessage({ chatId });

    expect(await listEvents(connection, 'messageAdded')).toContainEqual({ message });
  });

  it('receives no message after the removal of its user', async () => {
    const { chatId, owner, member } = await createGroup(nodes[0]);
    const connection = await connectToNode(nodes[nodeIndex], member);
    await removeMember(owner, chatId, member);

    const message = await owner.sendMessage({ chatId });

    expect(await listEvents(connection, 'messageAdded')).not.toContainEqual({ message });
  });

  it('is told that its chat was deleted', async () => {
    const { chatId, owner, member } = await createGroup(nodes[0]);
    const connection = await connectToNode(nodes[nodeIndex], member);

    await owner.callEndpoint(chatEndpoints.deleteChat, { params: { chatId } });

    expect(await listEvents(connection, 'chatChanged')).toContainEqual({ chatId });
  });

  it('is disconnected when its session is revoked', async () => {
    const user = await createTestUser(nodes[0]);
    const { socket } = await connectToNode(nodes[nodeIndex], user);

    await user.callEndpoint(authEndpoints.signOut, { body: { refreshToken: user.refreshToken } });

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('is told that a watched user came online', async () => {
    const user = await createTestUser(nodes[0], { lastSeenVisible: 'everyone' });
    const watcher = await connectToNode(nodes[nodeIndex], await createTestUser(nodes[0]));
    await watcher.emitEvent('watchPresence', { userIds: [user.id] });

    await user.connectSocket({ isForeground: true });

    await expect.poll(() => watcher.listEvents('presenceChanged')).toEqual([{ userId: user.id }]);
  });

  it('reads the presence of a connected user', async () => {
    const user = await createTestUser(nodes[0], { lastSeenVisible: 'everyone' });
    const watcher = await connectToNode(nodes[nodeIndex], await createTestUser(nodes[0]));

    await user.connectSocket({ isForeground: true });

    await expect
      .poll(() => watcher.emitEvent('watchPresence', { userIds: [user.id] }))
      .toMatchObject({ presences: [{ status: 'online' }] });
  });
});

describe('a call between two nodes', () => {
  async function createRingingCall() {
    const { chatId, sender: caller, recipient } = await createDirectChat(nodes[0]);
    const callee = await createTestSession(nodes[1], recipient);
    const [callerConnection, calleeConnection] = [await caller.connectSocket(), await callee.connectSocket()];
    return { chatId, callee, callerConnection, calleeConnection, callId: await ringUser(caller, callee) };
  }

  async function getLatestCall(connection) {
    return (await connection.listEvents('callUpdated')).at(-1)?.call;
  }

  it('rings the callee', async () => {
    const { callId, calleeConnection } = await createRingingCall();

    await expect.poll(() => getLatestCall(calleeConnection)).toMatchObject({ id: callId, state: 'ringing' });
  });

  it('relays the answer to the caller', async () => {
    const { callId, callee, callerConnection } = await createRingingCall();

    await signalCall(callee, callId, { sdp: 'answer' });

    await expect.poll(() => getLatestCall(callerConnection)).toMatchObject({ peerSignal: { sdp: 'answer' } });
  });

  it('is closed once when the timeout jobs of both nodes select it', async () => {
    const { chatId, callId } = await createRingingCall();
    const { database } = nodes[0].context;
    const callQuery = database.selectFrom('calls').select(['version', 'endedAt']).where('id', '=', callId);
    const { version } = await callQuery.executeTakeFirstOrThrow();
    const { releaseLock } = await acquireChatLock(nodes[0], chatId);
    await database
      .updateTable('calls')
      .set({ startedAt: new Date(0) })
      .where('id', '=', callId)
      .execute();
    await waitForBlockedQueries(nodes[0], nodes.length);

    await releaseLock();

    // This lock is granted after both jobs have released theirs.
    await acquireChatLock(nodes[0], chatId);
    expect(await callQuery.executeTakeFirstOrThrow()).toEqual({
      version: version + 1,
      endedAt: expect.any(Date),
    });
  });
});

describe('media', () => {
  it('is served by another node than the one that processed it', async () => {
    const { chatId, sender, recipient } = await createDirectChat(nodes[0]);
    const { key } = await sendMediaMessage(sender, chatId);

    const downloads = await Promise.all(nodes.map((node) => downloadMedia(node, recipient, key)));

    expect(downloads[1]).toMatchObject({ status: 200, content: downloads[0].content });
  });

  it('is completed by another node than the one that received its parts', async () => {
    const user = await createTestUser(nodes[0]);
    const content = randomBytes(PART_SIZE_BYTES + 1000);
    const key = await uploadParts(user, { type: 'file', content });

    await completeUpload(createHttpClient(nodes[1], user.accessToken), key);

    expect(content.equals((await downloadMedia(nodes[1], user, key)).content)).toBe(true);
  });
});

it('counts a rate limit across nodes', async () => {
  const { email } = await createTestUser(nodes[0]);
  const allowedCount = RATE_LIMITS.codeRequestPerEmail.points;

  const statuses = [];
  while (statuses.length <= allowedCount) {
    const client = createHttpClient(nodes[statuses.length % nodes.length]);
    const response = await client.sendRequest(authEndpoints.requestCode, {
      body: { email, purpose: 'signIn' },
    });
    statuses.push(response.status);
  }

  expect(statuses.indexOf(429)).toBe(allowedCount);
});

it('exits with code 0 on SIGTERM', async () => {
  const node = await deployment.startNode();

  expect(await node.stopProcess('SIGTERM')).toBe(0);
});
