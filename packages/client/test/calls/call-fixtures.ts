import { expect } from 'vitest';
import { enableCalls } from '../support/test-calls';
import { createDirectChat } from '../support/test-chats';

/** Waits until the latest call in the system call UI of party has expectedState. */
export async function expectSystemState(party, expectedState) {
  await expect.poll(() => party.systemUi.calls.at(-1)?.state).toBe(expectedState);
}

export async function createParties(server) {
  const { sender, recipient, chatId } = await createDirectChat(server);
  return { caller: enableCalls(sender), callee: enableCalls(recipient), chatId };
}

export async function createRingingCall(server) {
  const parties = await createParties(server);
  parties.caller.manager.startCall(parties.callee.device.account);
  await expectSystemState(parties.callee, 'ringing');
  return { ...parties, callId: parties.caller.session.id };
}

export async function createActiveCall(server) {
  const parties = await createRingingCall(server);
  parties.callee.session.answerCall();
  await Promise.all([parties.caller.waitForPhase('active'), parties.callee.waitForPhase('active')]);
  return parties;
}
