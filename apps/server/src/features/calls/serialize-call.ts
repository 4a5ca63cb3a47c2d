import { type Call, isCallOpen } from '@messenger/protocol';
import type { ServerServices } from '../../context';
import { getSessionRoom, getUserRoom } from '../../gateway/rooms';
import type { ChatChange } from '../chats/chat-change';
import { isParticipant, isRingingFor } from './call-rules';
import { createIceServers } from './ice-servers';
import type { CallRow } from './tables';

/** Without sessionId, the viewer is any session of userId that is not a participant. */
interface Viewer {
  userId: string;
  sessionId?: string;
}

export function serializeCall(services: ServerServices, call: CallRow, { userId, sessionId }: Viewer): Call {
  const { id, callerId, calleeId, state, version } = call;
  const isViewerParticipant = sessionId !== undefined && isParticipant(call, sessionId);
  const canConnect = isRingingFor(call, userId) || (isViewerParticipant && isCallOpen(call));
  const peerSignal = userId === callerId ? call.answer : call.offer;
  return {
    id,
    callerId,
    calleeId,
    state,
    version,
    isParticipant: isViewerParticipant,
    peerSignal: canConnect ? peerSignal : null,
    iceServers: canConnect ? createIceServers(services, userId) : [],
  };
}

/** After the commit, sends call to the caller's session and to every session of the callee. */
export function broadcastCall(services: ServerServices, change: ChatChange, call: CallRow): void {
  const participants = [{ userId: call.callerId, sessionId: call.callerSessionId }];
  if (call.calleeSessionId) participants.push({ userId: call.calleeId, sessionId: call.calleeSessionId });

  change.afterCommit((gateway) => {
    for (const participant of participants) {
      gateway
        .to(getSessionRoom(participant.sessionId))
        .emit('callUpdated', { call: serializeCall(services, call, participant) });
    }
    gateway
      .to(getUserRoom(call.calleeId))
      .except(participants.map(({ sessionId }) => getSessionRoom(sessionId)))
      .emit('callUpdated', { call: serializeCall(services, call, { userId: call.calleeId }) });
  });
}
