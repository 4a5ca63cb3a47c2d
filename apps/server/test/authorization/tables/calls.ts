import { randomUUID } from 'node:crypto';
import { buildSignal, ringUser } from '../../support/test-calls';
import { createSignedInPolicy, SIGNED_IN_USERS } from '../policies';

async function buildForeignCallRequest({ owner, otherMember }) {
  return { callId: await ringUser(owner, otherMember), signal: buildSignal(), hasFailed: false };
}

export const callRows = [
  {
    eventName: 'startCall',
    policy: SIGNED_IN_USERS,
    buildRequest: ({ owner }) => ({ clientId: randomUUID(), calleeId: owner.id }),
  },
  {
    eventName: 'findOpenCall',
    policy: createSignedInPolicy('ignored'),
    buildRequest: buildForeignCallRequest,
    hasEffect: ({ call }) => call !== null,
  },
  ...['signalCall', 'syncCall', 'endCall'].map((eventName) => ({
    eventName,
    variant: 'a call between two other users',
    policy: createSignedInPolicy('call_not_found'),
    buildRequest: buildForeignCallRequest,
  })),
];
