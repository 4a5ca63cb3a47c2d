import type { ErrorCode, User } from '@messenger/protocol';
import type { CallEndReason } from './call-dependencies';

export type CallStatus =
  | { phase: 'ringing' | 'connecting' }
  | { phase: 'active' | 'reconnecting'; connectedAt: number }
  | { phase: 'ended'; reason: CallEndReason; errorCode?: ErrorCode };

/** A call as the call screen shows it. */
export interface CallView {
  status: CallStatus;
  /** False for an incoming call that the user has not answered. */
  isAccepted: boolean;
  /** True for an outgoing call in a hidden chat. */
  isChatHidden?: boolean;
  /** undefined until it is loaded, and null for an incoming call from a hidden chat. */
  peer?: User | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
}
