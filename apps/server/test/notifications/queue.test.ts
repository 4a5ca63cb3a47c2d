import { authEndpoints, notificationEndpoints, RING_TIMEOUT_MS } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { lockChat, runChatChange } from '../../src/features/chats/chat-change';
import { addMessage } from '../../src/features/messages/add-message';
import {
  claimJobs,
  createMessageJobs,
  getPushRetryDelayMs,
  insertJobs,
  JOB_LEASE_MS,
  MAX_PUSH_ATTEMPT_COUNT,
  MEMBER_PAGE_SIZE,
} from '../../src/features/notifications/push-queue';
import {
  createChannel,
  createTestSession,
  createTestUser,
  setUpServer,
  updateChatSettings,
} from '../support';
import { endCall, ringUser } from '../support/test-calls';
import { buildPushToken, createNotifiedChat, flushPushes, registerToken } from '../support/test-pushes';

const server = setUpServer({}, { pollsPushQueue: true });
const RETRYABLE = { status: 'retryable', reason: 'status 503' };

/** Sends a message, and returns every push to token so far. */
async function pushMessage({ chatId, sender, token }) {
  await sender.sendMessage({ chatId });
  return flushPushes(server, token);
}

async function waitForRetryJob(chatId) {
  const query = server.context.database
    .selectFrom('pushJobs')
    .selectAll()
    .where('chatId', '=', chatId)
    .where('sessionId', 'is not', null);
  await expect.poll(() => server.runJobs().then(() => query.execute())).toHaveLength(1);
  return query.executeTakeFirst();
}

describe('a token', () => {
  it('is deleted with its session', async () => {
    const fixture = await createNotifiedChat(server);
    const { refreshToken } = fixture.recipient;

    await fixture.recipient.callEndpoint(authEndpoints.signOut, { body: { refreshToken } });

    expect(await pushMessage(fixture)).toEqual([]);
  });

  it('leaves its account when another account registers it', async () => {
    const fixture = await createNotifiedChat(server);

    await registerToken(await createTestUser(server), { type: 'apns', token: fixture.token });

    expect(await pushMessage(fixture)).toEqual([]);
  });

  it("is replaced by the session's next token", async () => {
    const fixture = await createNotifiedChat(server);

    await registerToken(fixture.recipient);

    expect(await pushMessage(fixture)).toEqual([]);
  });

  it('is deleted when the push service reports it as invalid', async () => {
    const fixture = await createNotifiedChat(server);
    server.pushSender.prepareResults(fixture.token, { status: 'invalidToken' });

    await pushMessage(fixture);

    expect(await pushMessage(fixture)).toHaveLength(1);
  });

  it('is refused if it could change the APNs request path', async () => {
    const user = await createTestUser(server);
    const body = { type: 'apns', token: '../../1/apps/example/channels' };

    expect((await user.sendRequest(notificationEndpoints.registerPushToken, { body })).status).toBe(422);
  });
});

describe('the queue', () => {
  it.each([RETRYABLE, new Error('connection reset')])(
    'retries only the device that got %o',
    async (result) => {
      const { chatId, sender, recipient, token } = await createNotifiedChat(server);
      const otherToken = await registerToken(await createTestSession(server, recipient));
      server.pushSender.prepareResults(token, result);
      await sender.sendMessage({ chatId });
      await waitForRetryJob(chatId);

      server.advanceClock(getPushRetryDelayMs(1));

      expect(await flushPushes(server, token)).toHaveLength(2);
      expect(server.pushSender.listPushes(otherToken)).toHaveLength(1);
    },
  );

  it('delays a retry for as long as the push service asks', async () => {
    const { chatId, sender, token } = await createNotifiedChat(server);
    server.pushSender.prepareResults(token, { ...RETRYABLE, minRetryDelayMs: 60_000 });
    const { createdAt } = await sender.sendMessage({ chatId });

    const { dueAt } = await waitForRetryJob(chatId);
    server.advanceClock(60_000);

    expect(dueAt - createdAt).toBeGreaterThanOrEqual(60_000);
  });

  it('does not retry after the last attempt', async () => {
    const { chatId, recipient, token } = await createNotifiedChat(server);
    server.pushSender.prepareResults(token, RETRYABLE);
    const job = { type: 'gameTurn', chatId, userId: recipient.id, dueAt: server.context.clock.now() };

    await insertJobs(server.context.database, [{ ...job, attemptCount: MAX_PUSH_ATTEMPT_COUNT - 1 }]);

    expect(await flushPushes(server, token)).toHaveLength(1);
  });

  it('sends once when several nodes run the jobs together', async () => {
    const { chatId, sender, token } = await createNotifiedChat(server);
    await sender.sendMessage({ chatId });

    await Promise.all(Array.from({ length: 4 }, () => flushPushes(server, token)));

    expect(server.pushSender.listPushes(token)).toHaveLength(1);
  });

  it('runs a job again after the lease of a crashed node', async () => {
    const { chatId, recipient, token } = await createNotifiedChat(server);
    // Only the crashed node, whose clock is ahead, finds the job due.
    const now = new Date(server.context.clock.now().getTime() + 30_000);
    const crashedNode = { ...server.context, clock: { now: () => now } };
    await insertJobs(server.context.database, [
      { type: 'gameTurn', chatId, userId: recipient.id, dueAt: now },
    ]);
    expect(await claimJobs(crashedNode, 'notifications')).toHaveLength(1);

    server.advanceClock(30_000 + JOB_LEASE_MS);

    expect(await flushPushes(server, token)).toHaveLength(1);
  });

  it('pushes a message whose transaction was open while the job ran', async () => {
    const { chatId, sender, token } = await createNotifiedChat(server);
    await sender.sendMessage({ chatId });

    await runChatChange(server.context, chatId, async (change) => {
      await lockChat(change);
      await addMessage(change, sender.id, { kind: 'text', text: 'Second', details: {} });
      await createMessageJobs(server.context);
    });

    expect((await flushPushes(server, token)).at(-1).body).toBe('Second');
  });

  it("accepts a message while the chat's previous push is in progress", async () => {
    const { chatId, sender, token } = await createNotifiedChat(server);
    let finishPush;
    server.pushSender.prepareResults(token, new Promise((resolve) => (finishPush = resolve)));
    const pushes = pushMessage({ chatId, sender, token });
    await expect.poll(() => server.pushSender.listPushes(token)).toHaveLength(1);

    await sender.sendMessage({ chatId, text: 'Second' });
    finishPush({ status: 'sent' });

    expect(await pushes).toMatchObject([{ body: 'Hello' }, { body: 'Second' }]);
  });

  it('reaches each subscriber of a channel of several pages once', async () => {
    const { chatId, owner } = await createChannel(server);
    const { rows } = await server.context.databasePool.query(
      `with subscribers as (insert into users (created_at) select now() from generate_series(1, $2) returning id),
      joined as (
        insert into memberships (chat_id, user_id, role, joined_at)
        select $1, id, 'subscriber', now() from subscribers
      ),
      devices as (
        insert into sessions (user_id, created_at, refreshed_at) select id, now(), now() from subscribers returning id
      )
      insert into push_tokens select id, 'fcm', id from devices returning token`,
      [chatId, 2 * MEMBER_PAGE_SIZE],
    );

    await pushMessage({ chatId, sender: owner });

    expect(new Set(rows.map(({ token }) => server.pushSender.listPushes(token).length))).toEqual(
      new Set([1]),
    );
  });
});

describe('a call', () => {
  it.each([
    ['apnsVoip', 1],
    ['fcm', 1],
    ['apns', 0],
  ])('rings a token of type %s %i times', async (type, expectedCount) => {
    const { sender, recipient } = await createNotifiedChat(server);
    const token = await registerToken(recipient, buildPushToken(type));

    const serverCallId = await ringUser(sender, recipient);

    const expectedPush = { incomingCall: { serverCallId, caller: { displayName: 'Test User' } } };
    expect(await flushPushes(server, token)).toMatchObject(Array(expectedCount).fill(expectedPush));
  });

  it('does not identify the caller of a hidden chat', async () => {
    const { chatId, sender, recipient } = await createNotifiedChat(server);
    const token = await registerToken(recipient, buildPushToken('apnsVoip'));
    await updateChatSettings(recipient, chatId, { isHidden: true });

    const callId = await ringUser(sender, recipient);

    const [{ incomingCall }] = await flushPushes(server, token);
    expect(incomingCall.caller).toEqual({ id: callId, displayName: 'Voice call' });
  });

  it('is not pushed to a callee who muted the chat', async () => {
    const { chatId, sender, recipient } = await createNotifiedChat(server);
    const token = await registerToken(recipient, buildPushToken('apnsVoip'));
    await updateChatSettings(recipient, chatId, { isMuted: true });

    await ringUser(sender, recipient);

    expect(await flushPushes(server, token)).toEqual([]);
  });

  it('is not retried after the caller cancels', async () => {
    const { chatId, sender, recipient } = await createNotifiedChat(server);
    const token = await registerToken(recipient, buildPushToken('apnsVoip'));
    server.pushSender.prepareResults(token, { ...RETRYABLE, minRetryDelayMs: 20_000 });
    const callId = await ringUser(sender, recipient);
    await waitForRetryJob(chatId);

    await endCall(sender, callId);
    server.advanceClock(20_000);

    expect(await flushPushes(server, token)).toHaveLength(1);
  });

  it('gives one ordinary notification when it is missed', async () => {
    const { sender, recipient, token } = await createNotifiedChat(server);
    await ringUser(sender, recipient);

    server.advanceClock(RING_TIMEOUT_MS);
    await server.runJobs();

    expect(await flushPushes(server, token)).toMatchObject([
      { body: 'Missed call', channelId: 'calls', badgeCount: 1 },
    ]);
  });
});
