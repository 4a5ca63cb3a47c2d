import { randomUUID } from 'node:crypto';
import {
  blockEndpoints,
  CALL_HEARTBEAT_TIMEOUT_MS,
  getDirectChatId,
  RING_TIMEOUT_MS,
} from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import {
  createDirectChat,
  createTestSession,
  createTestUser,
  deleteMessage,
  getChat,
  listMessages,
  setUpServer,
} from '../support';
import {
  createActiveCall,
  createRingingCall,
  endCall,
  ringUser,
  signalCall,
  startCall,
  syncCall,
} from '../support/test-calls';

const server = setUpServer();

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser(server)));
}

function blockUser(blocker, user) {
  return blocker.callEndpoint(blockEndpoints.blockUser, { params: { userId: user.id } });
}

async function fetchCallSummary(user, chatId) {
  return (await listMessages(user, chatId)).at(-1).call;
}

async function runJobsAfter(durationMs) {
  server.advanceClock(durationMs);
  await server.runJobs();
}

describe('starting a call', () => {
  it('creates the direct chat with a ringing message whose id is the call id', async () => {
    const [caller, callee] = await createUsers(2);

    const { call } = await startCall(caller, callee);

    expect(await listMessages(callee, getDirectChatId(caller.id, callee.id))).toMatchObject([
      { id: call.id, kind: 'call', senderId: caller.id, call: { state: 'ringing', calleeId: callee.id } },
    ]);
  });

  it('does not ring again when the request is repeated after the call', async () => {
    const [caller, callee] = await createUsers(2);
    const clientId = randomUUID();
    await endCall(callee, (await startCall(caller, callee, clientId)).call.id);

    expect((await startCall(caller, callee, clientId)).call.state).toBe('declined');
  });

  it('returns client_id_reused for the clientId of a text message', async () => {
    const { chatId, sender, recipient } = await createDirectChat(server);
    const { clientId } = await sender.sendMessage({ chatId });

    expect((await startCall(sender, recipient, clientId)).error.code).toBe('client_id_reused');
  });

  it('returns validation_failed when the callee is the caller', async () => {
    const user = await createTestUser(server);

    expect((await startCall(user, user)).error.code).toBe('validation_failed');
  });

  it('is busy when the callee is in another call', async () => {
    const { callee } = await createActiveCall(server);

    expect((await startCall(await createTestUser(server), callee)).call.state).toBe('busy');
  });

  it('rings for one of several simultaneous callers', async () => {
    const [callee, ...callers] = await createUsers(4);

    const responses = await Promise.all(callers.map((caller) => startCall(caller, callee)));

    expect(responses.map(({ call }) => call.state).sort()).toEqual(['busy', 'busy', 'ringing']);
  });

  it('returns already_in_call to another device of a party', async () => {
    const { caller } = await createActiveCall(server);

    const { error } = await startCall(await createTestSession(server, caller), await createTestUser(server));

    expect(error.code).toBe('already_in_call');
  });

  it('gives one call to two users who call each other at once', async () => {
    const [alice, bob] = await createUsers(2);

    const [first, second] = await Promise.all([startCall(alice, bob), startCall(bob, alice)]);

    expect(first.call.id).toBe(second.call.id);
  });
});

describe('timeouts', () => {
  it.each([
    [RING_TIMEOUT_MS - 5000, 'ringing'],
    [RING_TIMEOUT_MS, 'missed'],
  ])('leave an unanswered call after %i ms as %s', async (durationMs, expectedState) => {
    const { chatId, callee } = await createRingingCall(server);

    await runJobsAfter(durationMs);

    expect((await fetchCallSummary(callee, chatId)).state).toBe(expectedState);
  });

  it('refuse a late answer before the job has run', async () => {
    const { callId, callee } = await createRingingCall(server);
    server.advanceClock(RING_TIMEOUT_MS);

    expect((await signalCall(callee, callId)).call.state).toBe('missed');
  });

  it('free both users when neither sends a heartbeat', async () => {
    const { caller, callee } = await createActiveCall(server);

    await runJobsAfter(CALL_HEARTBEAT_TIMEOUT_MS);

    expect((await startCall(callee, caller)).call.state).toBe('ringing');
  });

  it('keep a call active while one party sends heartbeats', async () => {
    const { chatId, callId, callee } = await createActiveCall(server);

    await runJobsAfter(CALL_HEARTBEAT_TIMEOUT_MS * 0.75);
    await syncCall(callee, callId);
    await runJobsAfter(CALL_HEARTBEAT_TIMEOUT_MS * 0.75);

    expect((await fetchCallSummary(callee, chatId)).state).toBe('active');
  });
});

describe('a block', () => {
  it('refuses calls in both directions', async () => {
    const { sender, recipient } = await createDirectChat(server);
    await blockUser(recipient, sender);

    const responses = await Promise.all([startCall(sender, recipient), startCall(recipient, sender)]);

    expect(responses.map(({ error }) => error.code)).toEqual(['blocked', 'blocked']);
  });

  it.each([
    ['declined', createRingingCall],
    ['ended', createActiveCall],
  ])('closes an open call as %s', async (expectedState, createCall) => {
    const { chatId, caller, callee } = await createCall(server);

    await blockUser(callee, caller);
    await server.runJobs();

    expect((await fetchCallSummary(caller, chatId)).state).toBe(expectedState);
  });
});

describe("a call's message", () => {
  it('has the duration from the answer to the hang-up', async () => {
    const { chatId, callId, caller, callee } = await createRingingCall(server);
    server.advanceClock(20_000);
    await signalCall(callee, callId);
    server.advanceClock(60_000);

    await endCall(caller, callId);

    expect((await fetchCallSummary(callee, chatId)).durationMs).toBeCloseTo(60_000, -4);
  });

  it('counts as unread only if the call was missed', async () => {
    const { chatId, callId, caller, callee } = await createActiveCall(server);
    await endCall(caller, callId);
    await endCall(callee, await ringUser(caller, callee));
    await endCall(caller, await ringUser(caller, callee));
    await ringUser(caller, callee);

    expect((await getChat(callee, chatId)).unreadCount).toBe(1);
  });

  it('stays an unchanged tombstone when it is deleted during the call', async () => {
    const { chatId, callId, caller } = await createActiveCall(server);
    const tombstone = await deleteMessage(caller, { chatId, id: callId });

    await endCall(caller, callId);

    expect(await listMessages(caller, chatId)).toEqual([tombstone]);
  });
});
