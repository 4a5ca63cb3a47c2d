import { isCallOpen } from '@messenger/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  applyBlock,
  applyHangUp,
  applyHeartbeat,
  applySignal,
  applyTimeouts,
} from '../../src/features/calls/call-rules';

const START_TIME = new Date(0);
const CALLER = { userId: 'caller', sessionId: 'caller phone' };
const RINGING_CALL = {
  state: 'ringing',
  callerId: CALLER.userId,
  callerSessionId: CALLER.sessionId,
  calleeId: 'callee',
  calleeSessionId: null,
  offer: null,
  answer: null,
  startedAt: START_TIME,
  heartbeatAt: START_TIME,
};

const signalArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 2 }), fc.nat(3))
  .map(([generation, candidateCount]) => ({
    generation,
    sdp: `sdp ${generation}`,
    candidates: ['host', 'reflexive', 'relay'].slice(0, candidateCount),
  }));
const senderArbitrary = fc.constantFrom(
  CALLER,
  { userId: 'callee', sessionId: 'callee phone' },
  { userId: 'callee', sessionId: 'callee tablet' },
);
const transitionArbitrary = fc.oneof(
  {
    weight: 12,
    arbitrary: fc.tuple(senderArbitrary, signalArbitrary).map(
      ([sender, signal]) =>
        (call, now) =>
          applySignal(call, sender, signal, now),
    ),
  },
  fc.tuple(senderArbitrary, fc.boolean()).map(
    ([sender, hasFailed]) =>
      (call, now) =>
        applyHangUp(call, sender, hasFailed, now),
  ),
  senderArbitrary.map((sender) => (call, now) => applyHeartbeat(call, sender, now)),
  fc.constantFrom(applyTimeouts, applyBlock),
);

/** Calls checkStep(previousCall, nextCall) for each transition of random histories, 10 s apart. */
function checkHistories(checkStep) {
  fc.assert(
    fc.property(fc.array(transitionArbitrary, { minLength: 12 }), (transitions) => {
      let call = RINGING_CALL;
      for (const [index, transition] of transitions.entries()) {
        const nextCall = transition(call, new Date(index * 10_000));
        checkStep(call, nextCall);
        call = nextCall;
      }
    }),
  );
}

it('never changes a closed call', () => {
  checkHistories((call, nextCall) => expect(isCallOpen(call) || nextCall === call).toBe(true));
});

it('never replaces the session that answered', () => {
  checkHistories((call, nextCall) =>
    expect([null, nextCall.calleeSessionId]).toContain(call.calleeSessionId),
  );
});

it('stores the same offer when signals are reordered or repeated', () => {
  const applyOffers = (signals) =>
    signals.reduce((call, signal) => applySignal(call, CALLER, signal, START_TIME), RINGING_CALL);

  fc.assert(
    fc.property(fc.array(signalArbitrary), (signals) => {
      expect(applyOffers([...signals, ...signals].reverse())).toEqual(applyOffers(signals));
    }),
  );
});
