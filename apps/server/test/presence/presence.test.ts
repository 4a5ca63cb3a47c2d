import { randomUUID } from 'node:crypto';
import { chatEndpoints } from '@messenger/protocol';
import { Server } from 'socket.io';
import { describe, expect, it } from 'vitest';
import { EXPIRY_BATCH_SIZE, OFFLINE_DELAY_MS, presenceJobs } from '../../src/features/presence/jobs';
import { PresenceTracker } from '../../src/features/presence/presence-tracker';
import { createTestUser, createTitledChat, saveContact, setUpServer } from '../support';

const server = setUpServer();

async function createWatchedUser(lastSeenVisible = 'everyone') {
  const [user, watcher] = await Promise.all([
    createTestUser(server, { lastSeenVisible }),
    createTestUser(server),
  ]);
  const watcherConnection = await watcher.connectSocket();
  async function watchPresence() {
    return (await watcherConnection.emitEvent('watchPresence', { userIds: [user.id] })).presences[0];
  }
  return { user, watcher, watcherConnection, watchPresence };
}

async function connectDevice(user, handshake?) {
  const connection = await user.connectSocket(handshake);
  await server.runJobs();
  return connection;
}

async function disconnectDevice({ socket }) {
  const socketId = socket.id;
  socket.disconnect();
  await expect.poll(() => server.context.gateway.sockets.sockets.has(socketId)).toBe(false);
  await server.context.presenceTracker.flushChanges();
}

function moveToBackground(connection) {
  return connection.emitEvent('setForeground', { isForeground: false });
}

async function runJobsAfter(durationMs) {
  server.advanceClock(durationMs);
  await server.runJobs();
}

describe('presence status', () => {
  it.each([
    ['offline', []],
    ['offline', [{ isForeground: false }]],
    ['online', [{ deviceKind: 'phone' }]],
    ['desktop', [{ deviceKind: 'desktop' }]],
    ['online', [{ deviceKind: 'phone' }, { deviceKind: 'desktop' }]],
  ])('is %s with the connections %j', async (expectedStatus, handshakes) => {
    const { user, watchPresence } = await createWatchedUser();

    for (const handshake of handshakes) await connectDevice(user, handshake);

    expect((await watchPresence()).status).toBe(expectedStatus);
  });

  it('emits presenceChanged to a watcher when it changes', async () => {
    const { user, watcherConnection, watchPresence } = await createWatchedUser();
    await watchPresence();

    await connectDevice(user);

    expect(await watcherConnection.listEvents('presenceChanged')).toEqual([{ userId: user.id }]);
  });
});

describe.each([
  ['disconnects', disconnectDevice],
  ['moves to the background', moveToBackground],
])('a user whose phone %s', (_title, deactivateDevice) => {
  it.each([
    ['online', OFFLINE_DELAY_MS - 10_000],
    ['offline', OFFLINE_DELAY_MS],
  ])('is %s after %i ms', async (expectedStatus, durationMs) => {
    const { user, watchPresence } = await createWatchedUser();
    await deactivateDevice(await connectDevice(user));

    await runJobsAfter(durationMs);

    expect((await watchPresence()).status).toBe(expectedStatus);
  });

  it('has that time as lastSeenAt', async () => {
    const { user, watchPresence } = await createWatchedUser();
    const connection = await connectDevice(user);
    await runJobsAfter(60_000);
    const startTime = server.context.clock.now().getTime();
    await deactivateDevice(connection);
    const endTime = server.context.clock.now().getTime();

    await runJobsAfter(OFFLINE_DELAY_MS);

    expect((await watchPresence()).lastSeenAt).toSatisfy((time) => time >= startTime && time <= endTime);
  });

  it.each([
    ['online', 'phone'],
    ['desktop', 'desktop'],
  ])('is %s while another %s stays connected', async (expectedStatus, deviceKind) => {
    const { user, watchPresence } = await createWatchedUser();
    await connectDevice(user, { deviceKind });
    await deactivateDevice(await connectDevice(user));

    await runJobsAfter(OFFLINE_DELAY_MS);

    expect((await watchPresence()).status).toBe(expectedStatus);
  });
});

describe('a node', () => {
  /** Returns the context of a node whose jobs run only when the test runs them. */
  function createSecondNode() {
    const services = { ...server.context, gateway: new Server() };
    services.cluster.attachGateway(services.gateway);
    return { ...services, presenceTracker: new PresenceTracker(services) };
  }

  function trackConnection({ presenceTracker }, user) {
    const data = { userId: user.id, sessionId: randomUUID(), deviceKind: 'phone' };
    return presenceTracker.setForeground({ id: randomUUID(), connected: true, data }, true);
  }

  it('leaves no one online after it crashes', async () => {
    const { user, watchPresence } = await createWatchedUser();
    const node = createSecondNode();
    for (const job of presenceJobs) await job.runJob(node);
    await trackConnection(node, user);
    expect((await watchPresence()).status).toBe('online');

    await runJobsAfter(OFFLINE_DELAY_MS);

    expect((await watchPresence()).status).toBe('offline');
  });

  it('leaves no one online when it crashes before its first heartbeat', async () => {
    const { user, watchPresence } = await createWatchedUser();
    await trackConnection(createSecondNode(), user);

    await runJobsAfter(OFFLINE_DELAY_MS);

    expect((await watchPresence()).status).toBe('offline');
  });

  it('expires more than one batch of connections in one run', async () => {
    const { user, watchPresence } = await createWatchedUser();
    const connection = await connectDevice(user);
    await server.context.databasePool.query(
      `insert into connections (id, node_id, user_id, session_id, device_kind, left_at)
      select id || copy_index, node_id, user_id, session_id, device_kind, $2
      from connections, generate_series(1, $3) copy_index where user_id = $1`,
      [user.id, server.context.clock.now(), 3 * EXPIRY_BATCH_SIZE],
    );
    await disconnectDevice(connection);

    await runJobsAfter(OFFLINE_DELAY_MS);

    expect((await watchPresence()).status).toBe('offline');
  });

  it('restores its connections after another node has expired them', async () => {
    const { user, watchPresence } = await createWatchedUser();
    await connectDevice(user);
    server.advanceClock(OFFLINE_DELAY_MS);
    for (const job of presenceJobs) await job.runJob(createSecondNode());

    await server.runJobs();

    await expect.poll(watchPresence).toMatchObject({ status: 'online' });
  });
});

describe('presence privacy', () => {
  it('shows lastSeenAt to a saved contact by default', async () => {
    const { user, watcher, watchPresence } = await createWatchedUser('contacts');
    await saveContact(user, watcher);
    await connectDevice(user);

    expect((await watchPresence()).lastSeenAt).toEqual(expect.any(Number));
  });

  it('shows only the status to a member of a group in which the user has written', async () => {
    const { user, watcher, watchPresence } = await createWatchedUser('contacts');
    const chat = await createTitledChat(watcher, 'group', [user]);
    await user.sendMessage({ chatId: chat.id });
    await connectDevice(user);

    expect(await watchPresence()).toEqual({ userId: user.id, status: 'online' });
  });

  it.each([{ type: 'direct' }, { type: 'group', title: 'Group' }] as const)(
    'reveals nothing to a stranger who creates a $type chat with the user',
    async (fields) => {
      const { user, watcher, watchPresence } = await createWatchedUser('contacts');
      const body = { ...fields, memberIds: [user.id] };

      const { chat } = await watcher.callEndpoint(chatEndpoints.createChat, { body });
      await watcher.sendMessage({ chatId: chat.id });

      expect(await watchPresence()).toBeUndefined();
    },
  );

  it('reveals nothing to a saved contact when lastSeenVisible is nobody', async () => {
    const { user, watcher, watcherConnection, watchPresence } = await createWatchedUser('nobody');
    await saveContact(user, watcher);

    const presence = await watchPresence();
    await connectDevice(user);

    expect(presence).toBeUndefined();
    expect(await watcherConnection.listEvents('presenceChanged')).toEqual([]);
  });
});
