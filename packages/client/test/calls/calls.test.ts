import { describe, expect, it } from 'vitest';
import { updateChatSettings } from '../../src';
import { LOCAL_RING_TIMEOUT_MS, START_TIMEOUT_MS } from '../../src/features/calls/call-session';
import { expectChat, waitForFirstSync } from '../support/device-state';
import { setUpServer } from '../support/set-up-server';
import { enableCalls } from '../support/test-calls';
import { fetchServerMessages, sendTexts } from '../support/test-chats';
import { createSecondDevice, createSignedInDevice } from '../support/test-device';
import { createActiveCall, createParties, createRingingCall, expectSystemState } from './call-fixtures';

const server = await setUpServer();

describe('a ringing call', () => {
  it('has the offer ready, with no microphone or description on the callee', async () => {
    const { callee } = await createRingingCall(server);

    await expect.poll(() => callee.session.serverCall.peerSignal?.candidates).toHaveLength(1);

    expect(callee.transport.connection).toMatchObject({
      hasMicrophone: false,
      localSdp: undefined,
      peerSdp: undefined,
    });
  });

  it('names a caller who has no chat with the callee yet', async () => {
    const devices = await Promise.all([createSignedInDevice(server, 'Alice'), createSignedInDevice(server)]);
    const [caller, callee] = devices.map(enableCalls);

    caller.manager.startCall(callee.device.account);

    await expect.poll(() => callee.systemUi.calls[0]?.peer.displayName).toBe('Alice');
  });

  it.each(['caller', 'callee'])(
    'is unnamed in the system UI of a %s who has hidden the chat',
    async (role) => {
      const parties = await createParties(server);
      await updateChatSettings(parties[role].device.client, parties.chatId, { isHidden: true });

      parties.caller.manager.startCall(parties.callee.device.account);

      await expect.poll(() => parties[role].systemUi.calls[0]?.peer).toBeNull();
    },
  );

  it.each([
    ['answeredElsewhere', ({ callee }) => callee.session.answerCall()],
    ['declined', ({ callee }) => callee.session.hangUp()],
    ['cancelled', ({ caller }) => caller.session.hangUp()],
  ])("stops on the callee's second device as %s", async (expectedState, runAction) => {
    const parties = await createRingingCall(server);
    const tablet = enableCalls(await createSecondDevice(server, parties.callee.device));
    await expectSystemState(tablet, 'ringing');

    runAction(parties);

    await expectSystemState(tablet, expectedState);
    expect(tablet.session).toBeNull();
  });

  it('stops by itself on a callee that has lost the network', async () => {
    const { callee } = await createRingingCall(server);
    callee.device.disableNetwork();

    callee.device.clock.advanceClock(LOCAL_RING_TIMEOUT_MS);

    expect(callee.session).toBeNull();
  });

  it('is not shown when the system refuses to ring', async () => {
    const { caller, callee } = await createParties(server);
    callee.systemUi.isDoNotDisturbOn = true;

    caller.manager.startCall(callee.device.account);

    await expect.poll(() => callee.transport.connection?.isClosed).toBe(true);
    expect(callee.session).toBeNull();
  });
});

describe('starting a call', () => {
  it('connects two users who call each other at once in one call', async () => {
    const { caller, callee, chatId } = await createParties(server);

    caller.manager.startCall(callee.device.account);
    callee.manager.startCall(caller.device.account);

    await Promise.all([caller.waitForPhase('active'), callee.waitForPhase('active')]);
    expect(await fetchServerMessages(caller.device, chatId)).toHaveLength(1);
  });

  it('rings again directly after a hang-up', async () => {
    const { caller, callee } = await createActiveCall(server);

    caller.session.hangUp();
    caller.manager.startCall(callee.device.account);

    await expectSystemState(callee, 'ringing');
  });

  it('fails when the server is unreachable', async () => {
    const { caller, callee } = await createParties(server);
    caller.device.disableNetwork();
    caller.manager.startCall(callee.device.account);
    await expectSystemState(caller, 'dialing');

    caller.device.clock.advanceClock(START_TIMEOUT_MS);

    await expectSystemState(caller, 'failed');
  });

  it('sends nothing when the microphone is denied', async () => {
    const { caller, callee, chatId } = await createParties(server);
    caller.transport.isMicrophoneAllowed = false;

    caller.manager.startCall(callee.device.account);

    expect((await caller.waitForPhase('ended')).reason).toBe('microphoneDenied');
    expect(await fetchServerMessages(caller.device, chatId)).toEqual([]);
  });
});

describe('the system UI', () => {
  it('mutes the microphone', async () => {
    const { callee, callId } = await createActiveCall(server);

    callee.systemUi.events.next({ type: 'muteChanged', callId, isMuted: true });

    expect(callee.transport.connection.isMuted).toBe(true);
  });

  it("releases the peer's microphone with a hang-up", async () => {
    const { caller, callee, callId } = await createActiveCall(server);

    callee.systemUi.events.next({ type: 'hungUp', callId });

    await expect.poll(() => caller.transport.connection.hasMicrophone).toBe(false);
  });
});

describe('the unread count', () => {
  it('includes a missed call', async () => {
    const { caller, callee, chatId } = await createRingingCall(server);

    caller.session.hangUp();

    await expectChat(callee.device, chatId, { unreadCount: 1 });
  });

  it('leaves out an answered call', async () => {
    const { caller, callee, chatId } = await createActiveCall(server);

    await sendTexts(caller.device, chatId, ['The address']);

    await expectChat(callee.device, chatId, { lastSeq: 2, unreadCount: 1 });
  });
});

it('never rings for a call that it finds in the history', async () => {
  const { caller, callee, chatId } = await createRingingCall(server);
  caller.session.hangUp();
  await expectSystemState(callee, 'cancelled');

  const tablet = enableCalls(await createSecondDevice(server, callee.device));
  await waitForFirstSync(tablet.device);

  await expectChat(tablet.device, chatId, { lastMessage: { kind: 'call' } });
  expect(tablet.transport.connection).toBeUndefined();
});
