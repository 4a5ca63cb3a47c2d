import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { expectChat } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { enableCalls } from '../support/test-calls';
import { createDirectChat } from '../support/test-chats';
import { createActiveCall, createParties, createRingingCall, expectSystemState } from './call-fixtures';

const server = await setUpServer();

/** A push has launched the callee's app, whose socket stays disconnected until enableNetwork. */
async function createPushedCall() {
  const { sender, recipient, chatId } = await createDirectChat(server);
  const caller = enableCalls(sender);
  recipient.disableNetwork();
  caller.manager.startCall(recipient.account);
  await expect.poll(() => caller.session.serverCall).not.toBeNull();
  await recipient.restartClient();
  return { caller, callee: enableCalls(recipient), chatId, callId: caller.session.id };
}

it('connects a call that was answered before the socket connected', async () => {
  const { caller, callee, callId } = await createPushedCall();
  callee.systemUi.receivePush(callId);
  callee.systemUi.events.next({ type: 'answered', callId });

  callee.device.enableNetwork();

  await expect(caller.waitForPhase('active')).resolves.toBeDefined();
});

it('sends a decline that preceded the socket', async () => {
  const { caller, callee, callId } = await createPushedCall();
  callee.systemUi.receivePush(callId);
  callee.systemUi.events.next({ type: 'hungUp', callId });

  callee.device.enableNetwork();

  await expectSystemState(caller, 'declined');
});

it('sends a decline that preceded the launch, without ringing again', async () => {
  const { caller, callee } = await createPushedCall();
  callee.systemUi.events.next({ type: 'declinedBeforeLaunch' });

  callee.device.enableNetwork();

  await expectSystemState(caller, 'declined');
  expect(callee.systemUi.calls).toEqual([]);
});

it('stops a late push as soon as the server responds', async () => {
  const { caller, callee, chatId, callId } = await createPushedCall();
  caller.session.hangUp();
  await expectChat(caller.device, chatId, { lastMessage: { call: { state: 'cancelled' } } });
  callee.device.enableNetwork();

  callee.systemUi.receivePush(callId);

  await expectSystemState(callee, 'cancelled');
});

it('stops a late push without the server when the device saw the call end', async () => {
  const { caller, callee, callId } = await createRingingCall(server);
  caller.session.hangUp();
  await expectSystemState(callee, 'cancelled');
  callee.device.disableNetwork();

  callee.systemUi.receivePush(callId);

  await expectSystemState(callee, 'ended');
});

it('stops a push for a call that the server does not know', async () => {
  const { callee } = await createParties(server);

  callee.systemUi.receivePush(randomUUID());

  await expectSystemState(callee, 'failed');
});

it('keeps the current call when a push reports another one', async () => {
  const { callee } = await createActiveCall(server);

  callee.systemUi.receivePush(randomUUID());

  expect(callee.systemUi.calls.map((call) => call.state)).toEqual(['answered', 'ended']);
});
