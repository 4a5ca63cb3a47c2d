import {
  CALL_HEARTBEAT_TIMEOUT_MS,
  type CallSignal,
  type CallState,
  type CallSummary,
  isCallOpen,
  RING_TIMEOUT_MS,
} from '@messenger/protocol';
import type { Identity } from '../auth/tokens';
import type { CallRow } from './tables';

// Each apply function returns the next state of a call, or the same object if nothing changes.

export function isParticipant(call: CallRow, sessionId: string): boolean {
  return sessionId === call.callerSessionId || sessionId === call.calleeSessionId;
}

export function isRingingFor(call: CallRow, userId: string): boolean {
  return call.state === 'ringing' && userId === call.calleeId;
}

/** The signals hold the parties' network addresses, so they are not kept. */
export function closeCall(call: CallRow, state: CallState, endedAt: Date): CallRow {
  return { ...call, state, endedAt, offer: null, answer: null };
}

function isNewerSignal(signal: CallSignal, storedSignal: CallSignal | null): boolean {
  if (!storedSignal) return true;
  if (signal.generation !== storedSignal.generation) return signal.generation > storedSignal.generation;
  return signal.candidates.length > storedSignal.candidates.length;
}

export function applySignal(call: CallRow, sender: Identity, signal: CallSignal, now: Date): CallRow {
  if (!isCallOpen(call)) return call;
  if (sender.sessionId === call.callerSessionId) {
    return isNewerSignal(signal, call.offer) ? { ...call, offer: signal } : call;
  }
  if (signal.generation !== call.offer?.generation || !isNewerSignal(signal, call.answer)) return call;
  if (isRingingFor(call, sender.userId)) {
    const calleeSessionId = sender.sessionId;
    return { ...call, state: 'active', calleeSessionId, answer: signal, answeredAt: now, heartbeatAt: now };
  }
  return sender.sessionId === call.calleeSessionId ? { ...call, answer: signal } : call;
}

export function applyHangUp(call: CallRow, sender: Identity, hasFailed: boolean, now: Date): CallRow {
  if (isRingingFor(call, sender.userId)) return closeCall(call, hasFailed ? 'failed' : 'declined', now);
  if (!isCallOpen(call) || !isParticipant(call, sender.sessionId)) return call;
  if (call.state === 'ringing') return closeCall(call, 'cancelled', now);
  return closeCall(call, hasFailed ? 'failed' : 'ended', now);
}

export function applyHeartbeat(call: CallRow, sender: Identity, now: Date): CallRow {
  return call.state === 'active' && isParticipant(call, sender.sessionId)
    ? { ...call, heartbeatAt: now }
    : call;
}

export function applyTimeouts(call: CallRow, now: Date): CallRow {
  if (call.state === 'ringing' && now.getTime() - call.startedAt.getTime() >= RING_TIMEOUT_MS) {
    return closeCall(call, 'missed', now);
  }
  if (call.state === 'active' && now.getTime() - call.heartbeatAt.getTime() >= CALL_HEARTBEAT_TIMEOUT_MS) {
    return closeCall(call, 'expired', call.heartbeatAt);
  }
  return call;
}

export function applyBlock(call: CallRow, now: Date): CallRow {
  if (!isCallOpen(call)) return call;
  return closeCall(call, call.state === 'ringing' ? 'declined' : 'ended', now);
}

export function summarizeCall({ state, calleeId, answeredAt, endedAt }: CallRow): CallSummary {
  if (state === 'failed' || !answeredAt || !endedAt) return { state, calleeId };
  // The two times can come from the clocks of different nodes.
  return { state, calleeId, durationMs: Math.max(0, endedAt.getTime() - answeredAt.getTime()) };
}
