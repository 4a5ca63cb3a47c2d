import type { CallEndReason, SystemCallEvent, SystemCallUi, VoipToken } from '@messenger/client';
import { RING_TIMEOUT_MS, type User } from '@messenger/protocol';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';
import { BehaviorSubject, type Observable, Subject } from 'rxjs';
import { getUserName } from '../features/users/user-display';
import { t } from '../i18n/translate';
import { runCallService } from './call-service';

const SYSTEM_END_REASONS: Record<CallEndReason, Calls.CallEndedReason> = {
  ended: 'remoteEnded',
  busy: 'remoteEnded',
  missed: 'unanswered',
  cancelled: 'unanswered',
  declined: 'declinedElsewhere',
  answeredElsewhere: 'answeredElsewhere',
  failed: 'failed',
  microphoneDenied: 'failed',
};

function buildParticipant(callId: string, peer: User | null): Calls.CallParticipant {
  return peer
    ? { id: peer.id, displayName: getUserName(peer) }
    : { id: callId, displayName: t('calls.unnamedPeer') };
}

/** The system names a call by a session id of its own, which this class maps to the call's id. */
export class NativeSystemCallUi implements SystemCallUi {
  readonly events = new Subject<SystemCallEvent>();
  // The library registers for VoIP pushes when the app starts.
  readonly voipToken = new BehaviorSubject<VoipToken | null>(Calls.getVoIPPushToken());

  private readonly callIdBySessionId = new Map<string, string>();
  private readonly hasCall = new BehaviorSubject(false);

  constructor(isForeground: Observable<boolean>) {
    if (Platform.OS === 'android') runCallService(this.hasCall, isForeground);
    this.addLiveListeners();
    this.trackActiveSession()
      .then(() => this.addQueuedListeners())
      .catch(console.error);
  }

  async showOutgoingCall(callId: string, peer: User | null): Promise<void> {
    this.trackSession(
      await Calls.startOutgoingCall(buildParticipant(callId, peer), { hasVideo: false }),
      callId,
    );
  }

  async showIncomingCall(callId: string, peer: User | null): Promise<boolean> {
    if (this.findSessionId(callId)) return true;
    const caller = buildParticipant(callId, peer);
    // The report is rejected under Do Not Disturb, and also when a push has just reported the same call.
    await Promise.allSettled([
      Calls.reportIncomingCall({ eventId: callId, serverCallId: callId, hasVideo: false, caller }),
    ]);
    await this.trackActiveSession();
    return this.findSessionId(callId) !== undefined;
  }

  async reportAnswered(callId: string): Promise<void> {
    const session = await Calls.getActiveCallSession();
    if (!session || session.id !== this.findSessionId(callId)) return;
    if (session.origin !== 'incoming') await Calls.reportOutgoingCallConnected(session.id);
    else if (session.status === 'ringing') await Calls.answerCall(session.id);
  }

  async reportEnded(callId: string, reason: CallEndReason): Promise<void> {
    const sessionId = this.findSessionId(callId);
    if (!sessionId) return;
    this.untrackSession(sessionId);
    await Calls.reportCallEnded(sessionId, SYSTEM_END_REASONS[reason]);
  }

  async setMuted(callId: string, isMuted: boolean): Promise<void> {
    const sessionId = this.findSessionId(callId);
    if (sessionId) await Calls.setMuted(sessionId, isMuted);
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    Calls.setAudioSessionPortOverride(isSpeakerOn);
  }

  private addLiveListeners(): void {
    Calls.addVoIPPushTokenUpdatedListener(({ token, type }) =>
      this.voipToken.next(token ? { token, type } : null),
    );
    Calls.addCallSessionAddedListener(({ session }) => this.trackIncomingSession(session));
    Calls.addCallEndedListener(({ id }) => this.handleSessionEnded(id, 'hungUp'));
    Calls.addCallSessionRemovedListener(({ id }) => this.handleSessionEnded(id, 'aborted'));
    Calls.addSetMutedActionListener(({ id, isMuted }) => {
      const callId = this.callIdBySessionId.get(id);
      if (callId) this.events.next({ type: 'muteChanged', callId, isMuted });
    });
    // A call cannot be held. Android requests a hold when the user answers another call.
    Calls.addSetHeldActionListener(({ id, isOnHold }) => {
      if (isOnHold) Calls.endCall(id).catch(console.error);
    });
    Calls.addAudioRouteChangedListener(({ currentRoute }) => {
      const isSpeakerOn = currentRoute.outputs.some(({ portType }) => portType === 'builtInSpeaker');
      this.events.next({ type: 'speakerChanged', isSpeakerOn });
    });
  }

  /** The library keeps the last event of these two kinds until it has a listener, so none is lost in a cold start. */
  private addQueuedListeners(): void {
    Calls.addIncomingCallReportedListener(({ id, meta }) => {
      const canStillRing = Date.now() - Date.parse(meta.timestamp) < RING_TIMEOUT_MS;
      if (meta.flushed && canStillRing && !this.callIdBySessionId.has(id)) {
        this.events.next({ type: 'declinedBeforeLaunch' });
      }
    });
    Calls.addCallAnsweredListener(({ id, requestId }) => {
      const callId = this.callIdBySessionId.get(id);
      if (!callId) return;
      // A player or a recording that stopped during the ringing has set the audio session to playback.
      Calls.prepareAudioSessionForCall(false);
      // CallKit activates the audio session only after this, so waiting for the connection would delay the audio.
      Calls.fulfillIncomingCallConnected(requestId).catch(console.error);
      this.events.next({ type: 'answered', callId });
    });
  }

  private async trackActiveSession(): Promise<void> {
    const session = await Calls.getActiveCallSession();
    if (session) this.trackIncomingSession(session);
  }

  private trackIncomingSession({ id, incomingCallEvent }: Calls.CallSession): void {
    if (!incomingCallEvent || this.callIdBySessionId.has(id)) return;
    const callId = incomingCallEvent.serverCallId;
    if (this.findSessionId(callId)) {
      // iOS reports every VoIP push, even for a call that the socket has already reported.
      Calls.reportCallEnded(id, 'answeredElsewhere').catch(console.error);
      return;
    }
    this.trackSession(id, callId);
    this.events.next({ type: 'reported', callId });
  }

  private handleSessionEnded(sessionId: string, type: 'hungUp' | 'aborted'): void {
    const callId = this.callIdBySessionId.get(sessionId);
    if (!callId) return;
    this.untrackSession(sessionId);
    this.events.next({ type, callId });
  }

  private trackSession(sessionId: string, callId: string): void {
    this.callIdBySessionId.set(sessionId, callId);
    this.hasCall.next(true);
  }

  private untrackSession(sessionId: string): void {
    this.callIdBySessionId.delete(sessionId);
    this.hasCall.next(this.callIdBySessionId.size > 0);
  }

  private findSessionId(callId: string): string | undefined {
    return [...this.callIdBySessionId].find(([, trackedCallId]) => trackedCallId === callId)?.[0];
  }
}
