import {
  type Call,
  type CallClientEvents,
  callRequestSchema,
  endCallRequestSchema,
  signalCallRequestSchema,
  startCallRequestSchema,
} from '@messenger/protocol';
import type { ServerContext } from '../../context';
import { type EventHandlers, parseEventPayload } from '../../gateway/event-dispatch';
import type { Identity } from '../auth/tokens';
import { findOpenCall, locateOwnCall } from './call-queries';
import { applyHangUp, applyHeartbeat, applySignal } from './call-rules';
import { serializeCall } from './serialize-call';
import { startCall } from './start-call';
import { type CallTransition, updateCall } from './update-call';

export function createCallEventHandlers(context: ServerContext): EventHandlers<CallClientEvents> {
  async function updateOwnCall(
    sender: Identity,
    callId: string,
    transition: CallTransition,
  ): Promise<{ call: Call }> {
    const location = await locateOwnCall(context.database, sender.userId, callId);
    return { call: serializeCall(context, await updateCall(context, location, transition), sender) };
  }

  return {
    async startCall({ data: sender }, payload) {
      const call = await startCall(context, sender, parseEventPayload(startCallRequestSchema, payload));
      return { call: serializeCall(context, call, sender) };
    },

    signalCall({ data: sender }, payload) {
      const { callId, signal } = parseEventPayload(signalCallRequestSchema, payload);
      return updateOwnCall(sender, callId, (call, now) => applySignal(call, sender, signal, now));
    },

    endCall({ data: sender }, payload) {
      const { callId, hasFailed } = parseEventPayload(endCallRequestSchema, payload);
      return updateOwnCall(sender, callId, (call, now) => applyHangUp(call, sender, hasFailed, now));
    },

    syncCall({ data: sender }, payload) {
      const { callId } = parseEventPayload(callRequestSchema, payload);
      return updateOwnCall(sender, callId, (call, now) => applyHeartbeat(call, sender, now));
    },

    async findOpenCall({ data: sender }) {
      const call = await findOpenCall(context.database, sender.userId);
      return { call: call ? serializeCall(context, await updateCall(context, call), sender) : null };
    },
  };
}
