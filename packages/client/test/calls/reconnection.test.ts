import { CALL_HEARTBEAT_TIMEOUT_MS } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { HEARTBEAT_INTERVAL_MS } from '../../src/features/calls/call-manager';
import { CONNECTION_TIMEOUT_MS, ICE_RESTART_INTERVAL_MS } from '../../src/features/calls/connection-monitor';
import { expectChat } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { enableCalls } from '../support/test-calls';
import { createActiveCall, createRingingCall, expectSystemState } from './call-fixtures';

const server = await setUpServer();

describe('after a change of network', () => {
  it('reconnects by an ICE restart without resetting the timer', async () => {
    const { caller } = await createActiveCall(server);
    const expectedStatus = caller.session.view.value.status;
    caller.device.clock.advanceClock(5000);

    caller.transport.connection.setConnected(false);

    expect(await caller.waitForPhase('active')).toEqual(expectedStatus);
    expect(caller.transport.connection.offerCount).toBe(2);
  });

  it('repeats an ICE restart that finds no route', async () => {
    const { caller } = await createActiveCall(server);
    caller.transport.hasRoute = false;
    caller.transport.connection.setConnected(false);
    await expect.poll(() => caller.transport.connection.offerCount).toBe(2);

    caller.transport.hasRoute = true;
    caller.device.clock.advanceClock(ICE_RESTART_INTERVAL_MS);

    await caller.waitForPhase('active');
    expect(caller.transport.connection.offerCount).toBe(3);
  });

  it('keeps reconnecting for up to 30 s without a route', async () => {
    const { caller } = await createActiveCall(server);
    caller.transport.hasRoute = false;
    caller.transport.connection.setConnected(false);

    caller.device.clock.advanceClock(CONNECTION_TIMEOUT_MS - 1);

    expect(caller.session.view.value.status.phase).toBe('reconnecting');
  });

  it('fails on both sides after 30 s without a route', async () => {
    const { caller, callee } = await createActiveCall(server);
    caller.transport.hasRoute = false;
    caller.transport.connection.setConnected(false);

    caller.device.clock.advanceClock(CONNECTION_TIMEOUT_MS);

    await expectSystemState(callee, 'failed');
  });
});

describe('a dropped socket', () => {
  it('receives the answer after it reconnects', async () => {
    const { caller, callee, chatId } = await createRingingCall(server);
    await expect.poll(() => callee.session.serverCall.peerSignal).not.toBeNull();
    caller.device.disableNetwork();
    callee.session.answerCall();
    await expectChat(callee.device, chatId, { lastMessage: { call: { state: 'active' } } });

    caller.device.enableNetwork();

    await expect(caller.waitForPhase('active')).resolves.toBeDefined();
  });

  it('sends a hang-up after it reconnects', async () => {
    const { caller, callee } = await createActiveCall(server);
    caller.device.disableNetwork();
    caller.session.hangUp();

    caller.device.enableNetwork();

    await expectSystemState(callee, 'ended');
  });

  it('does not end a call whose audio flows, even after the server has expired it', async () => {
    const { caller, callee } = await createActiveCall(server);
    for (const { device } of [caller, callee]) {
      device.disableNetwork();
      device.clock.advanceClock(2 * CALL_HEARTBEAT_TIMEOUT_MS);
    }
    server.advanceClock(2 * CALL_HEARTBEAT_TIMEOUT_MS);

    caller.device.enableNetwork();

    await expect.poll(() => caller.session.serverCall.state).toBe('expired');
    expect(caller.session.view.value.status.phase).toBe('active');
  });
});

it('renews the heartbeat of an active call', async () => {
  const { caller, callId } = await createActiveCall(server);
  const query = server.context.database.selectFrom('calls').select('heartbeatAt').where('id', '=', callId);
  server.advanceClock(HEARTBEAT_INTERVAL_MS);
  const startTime = server.context.clock.now();

  caller.device.clock.advanceClock(HEARTBEAT_INTERVAL_MS);

  await expect.poll(async () => (await query.executeTakeFirst()).heartbeatAt >= startTime).toBe(true);
});

it('ends the call that a crashed launch left open', async () => {
  const { caller, callee } = await createActiveCall(server);
  caller.device.disableNetwork();
  await caller.device.restartClient();

  enableCalls(caller.device);
  caller.device.enableNetwork();

  await expectSystemState(callee, 'failed');
});
