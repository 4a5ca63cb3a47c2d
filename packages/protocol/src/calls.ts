import { z } from 'zod';
import type { ErrorResponse } from './errors';
import { counterSchema, createTextSchema, idSchema } from './primitives';

export const RING_TIMEOUT_MS = 45_000;
/** An active call expires when neither party has sent syncCall for this long. */
export const CALL_HEARTBEAT_TIMEOUT_MS = 90_000;
export const MAX_CANDIDATE_COUNT = 64;
const MAX_CANDIDATE_LENGTH = 512;
const MAX_SDP_LENGTH = 16_384;

const callStateSchema = z.enum([
  'ringing',
  'active',
  'ended',
  'missed',
  'declined',
  'cancelled',
  'busy',
  'failed',
  'expired',
]);
export type CallState = z.infer<typeof callStateSchema>;

/** The final states in which the callee neither answered nor declined. Only these count as unread. */
export const MISSED_CALL_STATES: CallState[] = ['missed', 'cancelled', 'busy'];

export function isCallOpen({ state }: { state: CallState }): boolean {
  return state === 'ringing' || state === 'active';
}

export function isCallMissed(call: { state: CallState } | undefined): boolean {
  return call !== undefined && MISSED_CALL_STATES.includes(call.state);
}

/** The content of a message of kind `call`. The message's id is the call's id, and its sender is the caller. */
export const callSummarySchema = z.object({
  state: callStateSchema,
  calleeId: idSchema,
  durationMs: z.int().nonnegative().optional().describe('Present when state is ended or expired.'),
});
export type CallSummary = z.infer<typeof callSummarySchema>;

/** One party's complete negotiation state. A newer signal replaces an older one, so none has to be replayed. */
const callSignalSchema = z.object({
  /** The caller increments it for each ICE restart. An answer has the generation of its offer. */
  generation: counterSchema.positive(),
  sdp: createTextSchema(MAX_SDP_LENGTH).min(1),
  /** Append-only within a generation. */
  candidates: z.array(createTextSchema(MAX_CANDIDATE_LENGTH)).max(MAX_CANDIDATE_COUNT),
});
export type CallSignal = z.infer<typeof callSignalSchema>;

const iceServerSchema = z.object({ urls: z.array(z.string()), username: z.string(), credential: z.string() });
export type IceServer = z.infer<typeof iceServerSchema>;

/** A call as one session sees it. */
const callSchema = z.object({
  id: idSchema,
  callerId: idSchema,
  calleeId: idSchema,
  state: callStateSchema,
  /** Incremented by every change of the state or of a signal. */
  version: counterSchema,
  /** True for the session that started the call, and for the one that answered it. */
  isParticipant: z.boolean(),
  peerSignal: callSignalSchema.nullable(),
  iceServers: z.array(iceServerSchema),
});
export type Call = z.infer<typeof callSchema>;

export const callResponseSchema = z.object({ call: callSchema });
type CallResponse = z.infer<typeof callResponseSchema>;

export const openCallResponseSchema = z.object({ call: callSchema.nullable() });

export const startCallRequestSchema = z.object({ clientId: idSchema, calleeId: idSchema });
export type StartCallRequest = z.infer<typeof startCallRequestSchema>;

export const callRequestSchema = z.object({ callId: idSchema });
export const signalCallRequestSchema = callRequestSchema.extend({ signal: callSignalSchema });
export const endCallRequestSchema = callRequestSchema.extend({ hasFailed: z.boolean() });
export type EndCallRequest = z.infer<typeof endCallRequestSchema>;

type AcknowledgedEvent<Request, Response = CallResponse> = (
  request: Request,
  acknowledge: (response: Response | ErrorResponse) => void,
) => void;

/** Every event is idempotent. */
export interface CallClientEvents {
  /** If the callee is ringing the sender at that moment, the response is that call. */
  startCall: AcknowledgedEvent<StartCallRequest>;
  /** The first signal from a session of the callee answers the call. */
  signalCall: AcknowledgedEvent<z.infer<typeof signalCallRequestSchema>>;
  /** Cancels, declines or hangs up, depending on the call's state and the sender. */
  endCall: AcknowledgedEvent<EndCallRequest>;
  /** Returns the current state. From a participant it is also the heartbeat. */
  syncCall: AcknowledgedEvent<z.infer<typeof callRequestSchema>>;
  findOpenCall: AcknowledgedEvent<object, z.infer<typeof openCallResponseSchema>>;
}

export interface CallServerEvents {
  callUpdated: (event: CallResponse) => void;
}
