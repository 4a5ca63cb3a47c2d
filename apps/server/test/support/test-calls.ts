import { randomUUID } from 'node:crypto';
import { createDirectChat } from './test-chats';

export function buildSignal(fields = {}) {
  return { generation: 1, sdp: 'v=0', candidates: [], ...fields };
}

// These return the acknowledgement: `{ call }` or `{ error }`.

export function startCall(caller, callee, clientId = randomUUID()) {
  return caller.emitEvent('startCall', { clientId, calleeId: callee.id });
}

export function signalCall(user, callId, signalFields = {}) {
  return user.emitEvent('signalCall', { callId, signal: buildSignal(signalFields) });
}

export function endCall(user, callId, hasFailed = false) {
  return user.emitEvent('endCall', { callId, hasFailed });
}

export async function syncCall(user, callId) {
  return (await user.emitEvent('syncCall', { callId })).call;
}

/** Returns the id of a ringing call that has its offer. */
export async function ringUser(caller, callee) {
  const { call } = await startCall(caller, callee);
  await signalCall(caller, call.id, { sdp: 'offer' });
  return call.id;
}

export async function createRingingCall(server) {
  const { chatId, sender: caller, recipient: callee } = await createDirectChat(server);
  return { chatId, caller, callee, callId: await ringUser(caller, callee) };
}

export async function createActiveCall(server) {
  const fixture = await createRingingCall(server);
  await signalCall(fixture.callee, fixture.callId, { sdp: 'answer' });
  return fixture;
}
