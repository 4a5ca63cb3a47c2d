import { randomUUID } from 'node:crypto';
import { buildSignal, ringUser } from '../../support/test-calls';
import { SIGNED_IN_USERS } from '../policies';

function createThirdPartyPolicy(result) {
  return {
    ...SIGNED_IN_USERS,
    nonMember: result,
    removedMember: result,
    subscriber: result,
    member: result,
    admin: result,
  };
}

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
    policy: createThirdPartyPolicy('ignored'),
    buildRequest: buildForeignCallRequest,
    hasEffect: ({ call }) => call !== null,
  },
  ...['signalCall', 'syncCall', 'endCall'].map((eventName) => ({
    eventName,
    variant: 'a call between two other users',
    policy: createThirdPartyPolicy('call_not_found'),
    buildRequest: buildForeignCallRequest,
  })),
];
