import {
  ApiError,
  type Call,
  type CallSignal,
  type EndCallRequest,
  type ErrorCode,
  RING_TIMEOUT_MS,
  type StartCallRequest,
  type User,
} from '@messenger/protocol';
import { BehaviorSubject } from 'rxjs';
import { NetworkError } from '../../api/errors';
import { Timer } from '../../clock';
import { openDirectChat } from '../chats/local-chats';
import type { CallContext, CallEndReason } from './call-dependencies';
import { CallNegotiation } from './call-negotiation';
import { findVisiblePeer } from './call-peer';
import type { CallStatus, CallView } from './call-view';
import { ConnectionMonitor } from './connection-monitor';

export const START_TIMEOUT_MS = 10_000;
/** Stops the ringing if the server's own timeout cannot reach the device. */
export const LOCAL_RING_TIMEOUT_MS = RING_TIMEOUT_MS + 5000;

interface CallSessionListener {
  onSyncNeeded: () => void;
  /** endRequest, if present, must be sent to the server. */
  onEnded: (endRequest?: EndCallRequest) => void;
  onDismissed: () => void;
}

/** One call on this device, from the first ring to its end. It is never reused. */
export class CallSession {
  readonly view = new BehaviorSubject<CallView>({
    status: { phase: 'ringing' },
    isAccepted: false,
    isMuted: false,
    isSpeakerOn: false,
  });
  serverCall: Call | null = null;
  isOutgoing = false;
  /** Set when an outgoing call is ready to be created on the server. */
  startRequest: StartCallRequest | null = null;

  private readonly negotiation: CallNegotiation;
  private readonly monitor: ConnectionMonitor;
  private readonly ringTimer: Timer;
  private hasMicrophone = false;
  private systemUiQueue = Promise.resolve();

  /** id names the call in the system UI. It differs from serverCall.id after two simultaneous calls have merged. */
  constructor(
    private readonly context: CallContext,
    readonly id: string,
    private readonly listener: CallSessionListener,
  ) {
    this.negotiation = new CallNegotiation(context.callTransport, {
      onLocalSignal: listener.onSyncNeeded,
      onConnectionChange: (isConnected) => this.handleConnectionChange(isConnected),
      onError: (error) => this.failCall(error),
    });
    this.monitor = new ConnectionMonitor(context.clock, {
      onRestartDue: () => this.createOfferAsCaller(),
      onTimeout: () => this.failCall(),
    });
    this.ringTimer = new Timer(context.clock);
    this.ringTimer.scheduleCallback(LOCAL_RING_TIMEOUT_MS, () => this.failCall());
  }

  get isEnded(): boolean {
    return this.status.phase === 'ended';
  }

  get localSignal(): CallSignal | null {
    return this.negotiation.localSignal;
  }

  private get status(): CallStatus {
    return this.view.value.status;
  }

  dialPeer(peer: User, clientId: string): void {
    this.isOutgoing = true;
    this.updateView({ isAccepted: true, peer });
    this.enqueueSystemUiStep(async () => {
      await openDirectChat(this.context, peer);
      const visiblePeer = await findVisiblePeer(this.context, peer.id);
      if (!visiblePeer) this.updateView({ isChatHidden: true });
      if (!(await this.openMicrophone())) return;
      await this.context.systemCallUi.showOutgoingCall(this.id, visiblePeer);
      if (this.isEnded) return;
      this.startRequest = { clientId, calleeId: peer.id };
      this.ringTimer.scheduleCallback(START_TIMEOUT_MS, () => this.failCall());
      this.listener.onSyncNeeded();
    });
  }

  answerCall(): void {
    if (this.isEnded || this.view.value.isAccepted) return;
    this.updateView({ isAccepted: true });
    this.startConnecting();
    this.openMicrophone().catch((error: unknown) => this.failCall(error));
  }

  /** Cancels, declines or ends the call. */
  hangUp(): void {
    this.endCall('ended', this.buildEndRequest(false));
  }

  /** A failure before the answer leaves the call ringing on the user's other devices. */
  failCall(error?: unknown): void {
    if (this.isEnded) return;
    if (error && !(error instanceof ApiError || error instanceof NetworkError)) {
      this.context.reportError(error);
    }
    const endRequest = this.view.value.isAccepted ? this.buildEndRequest(true) : undefined;
    this.endCall('failed', endRequest, error instanceof ApiError ? error.code : undefined);
  }

  dismissCall(): void {
    if (this.isEnded) this.listener.onDismissed();
  }

  setMuted(isMuted: boolean): void {
    this.applyMuted(isMuted);
    this.context.systemCallUi.setMuted(this.id, isMuted).catch(this.context.reportError);
  }

  applyMuted(isMuted: boolean): void {
    this.negotiation.connection.setMuted(isMuted);
    this.updateView({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.applySpeakerOn(isSpeakerOn);
    this.context.systemCallUi.setSpeakerOn(isSpeakerOn);
  }

  applySpeakerOn(isSpeakerOn: boolean): void {
    this.updateView({ isSpeakerOn });
  }

  /** An offer that was created without a network has no usable candidates. */
  handleSocketConnected(): void {
    this.monitor.requestRestart();
  }

  applyServerCall(call: Call): void {
    const previousCall = this.serverCall;
    if (this.isEnded || call.version < (previousCall?.version ?? 0)) return;
    this.serverCall = call;
    if (call.state === 'expired') {
      // The server has lost both parties, but their audio does not pass through it.
      if (this.status.phase !== 'active') this.endCall('failed');
    } else if (call.state !== 'ringing' && call.state !== 'active') {
      this.endCall(call.state);
    } else if (call.state === 'active' && !call.isParticipant) {
      this.endCall('answeredElsewhere');
    } else {
      if (!previousCall) this.startRinging(call);
      if (call.state === 'active' && this.status.phase === 'ringing') this.startConnecting();
      this.applyPeerSignal();
    }
  }

  private startRinging(call: Call): void {
    if (this.status.phase === 'ringing') {
      this.ringTimer.scheduleCallback(LOCAL_RING_TIMEOUT_MS, () => this.failCall());
    }
    this.negotiation.connection.setIceServers(call.iceServers);
    this.createOfferAsCaller();
    if (this.isOutgoing) return;
    this.enqueueSystemUiStep(async () => {
      const peer = await findVisiblePeer(this.context, call.callerId);
      this.updateView({ peer });
      if (!this.isEnded && !(await this.context.systemCallUi.showIncomingCall(this.id, peer))) {
        this.failCall();
      }
    });
  }

  private startConnecting(): void {
    this.ringTimer.cancel();
    this.monitor.start();
    this.updateView({ status: { phase: 'connecting' } });
    this.enqueueSystemUiStep(() => this.context.systemCallUi.reportAnswered(this.id));
  }

  /** Resolves to false if the call cannot continue. */
  private async openMicrophone(): Promise<boolean> {
    this.hasMicrophone = await this.negotiation.connection.openMicrophone();
    if (!this.hasMicrophone) this.endCall('microphoneDenied');
    this.applyPeerSignal();
    return !this.isEnded;
  }

  private createOfferAsCaller(): void {
    if (this.serverCall?.callerId === this.context.userId) {
      this.negotiation.createOffer(this.serverCall.iceServers);
    }
  }

  private applyPeerSignal(): void {
    const call = this.serverCall;
    if (!call?.peerSignal || !this.hasMicrophone) return;
    if (call.callerId === this.context.userId) this.negotiation.acceptAnswer(call.peerSignal);
    else this.negotiation.createAnswer(call.peerSignal, call.iceServers);
    // Candidates start connectivity checks, so they wait until this device has won the answer.
    if (call.isParticipant) this.negotiation.addCandidates(call.peerSignal);
  }

  private handleConnectionChange(isConnected: boolean): void {
    const { status } = this;
    if (isConnected && (status.phase === 'connecting' || status.phase === 'reconnecting')) {
      const connectedAt = 'connectedAt' in status ? status.connectedAt : this.context.clock.now();
      this.monitor.stop();
      this.updateView({ status: { phase: 'active', connectedAt } });
    } else if (!isConnected && this.serverCall?.state === 'expired') {
      this.endCall('ended');
    } else if (!isConnected && status.phase === 'active') {
      this.updateView({ status: { ...status, phase: 'reconnecting' } });
      this.monitor.start();
      // A change of network also breaks the socket without closing it. The new socket triggers an ICE restart.
      this.context.gateway.reconnect();
    }
  }

  private buildEndRequest(hasFailed: boolean): EndCallRequest {
    return { callId: this.serverCall?.id ?? this.id, hasFailed };
  }

  private endCall(reason: CallEndReason, endRequest?: EndCallRequest, errorCode?: ErrorCode): void {
    if (this.isEnded) return;
    this.updateView({ status: { phase: 'ended', reason, errorCode } });
    this.ringTimer.cancel();
    this.monitor.stop();
    this.negotiation.close();
    const { systemCallUi, reportError } = this.context;
    this.enqueueSystemUiStep(() => systemCallUi.reportEnded(this.id, reason).catch(reportError));
    this.listener.onEnded(endRequest);
  }

  /** Steps run in order, so a call that ends while the system is still adding it is also removed. */
  private enqueueSystemUiStep(runStep: () => Promise<void>): void {
    this.systemUiQueue = this.systemUiQueue.then(runStep).catch((error: unknown) => this.failCall(error));
  }

  private updateView(changes: Partial<CallView>): void {
    this.view.next({ ...this.view.value, ...changes });
  }
}
