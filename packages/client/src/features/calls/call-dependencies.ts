import type { CallState, IceServer, User } from '@messenger/protocol';
import type { Observable } from 'rxjs';
import type { ClientContext } from '../../client';

export interface CallConnectionListener {
  onCandidate: (candidate: string) => void;
  onConnectionChange: (isConnected: boolean) => void;
}

/** The audio link of one call. It sends nothing to the peer before createOffer or createAnswer. */
export interface CallConnection {
  /** Resolves to false if the permission is denied. */
  openMicrophone: () => Promise<boolean>;
  /** Must precede each createOffer and createAnswer. */
  setIceServers: (iceServers: IceServer[]) => void;
  /** Returns the SDP. Every offer after the first restarts ICE. */
  createOffer: () => Promise<string>;
  createAnswer: (offerSdp: string) => Promise<string>;
  acceptAnswer: (answerSdp: string) => Promise<void>;
  addCandidate: (candidate: string) => Promise<void>;
  setMuted: (isMuted: boolean) => void;
  /** Also releases the microphone, even if openMicrophone has not resolved yet. */
  close: () => void;
}

export interface CallTransport {
  createConnection: (listener: CallConnectionListener) => CallConnection;
}

export type CallEndReason =
  Exclude<CallState, 'ringing' | 'active' | 'expired'> | 'answeredElsewhere' | 'microphoneDenied';

export type SystemCallEvent =
  /** `reported`: the system shows an incoming call, usually from a push. `aborted`: the system gave it up. */
  | { type: 'reported' | 'answered' | 'hungUp' | 'aborted'; callId: string }
  | { type: 'muteChanged'; callId: string; isMuted: boolean }
  | { type: 'speakerChanged'; isSpeakerOn: boolean }
  /** The user declined a pushed call before the app's code ran. The system no longer knows the call's id. */
  | { type: 'declinedBeforeLaunch' };

export interface VoipToken {
  type: 'APNS_VOIP' | 'FCM';
  token: string;
}

/** CallKit or Android Telecom. It owns the audio session, the ringtone with its vibration, and the ringback tone. */
export interface SystemCallUi {
  /** Emits the current token on subscription, and null while there is none. */
  voipToken: Observable<VoipToken | null>;
  events: Observable<SystemCallEvent>;
  /** A peer of null must not be named. */
  showOutgoingCall: (callId: string, peer: User | null) => Promise<void>;
  /** Does nothing if a push has reported the call. Resolves to false if the system refuses to ring. */
  showIncomingCall: (callId: string, peer: User | null) => Promise<boolean>;
  reportAnswered: (callId: string) => Promise<void>;
  /** Does nothing if the system does not show the call. */
  reportEnded: (callId: string, reason: CallEndReason) => Promise<void>;
  setMuted: (callId: string, isMuted: boolean) => Promise<void>;
  setSpeakerOn: (isSpeakerOn: boolean) => void;
}

export interface CallDependencies {
  callTransport: CallTransport;
  systemCallUi: SystemCallUi;
}

export type CallContext = ClientContext & CallDependencies;
