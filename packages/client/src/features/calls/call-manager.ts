import {
  type Call,
  callResponseSchema,
  type CallSignal,
  type EndCallRequest,
  getMessageId,
  isCallOpen,
  openCallResponseSchema,
  RING_TIMEOUT_MS,
  type User,
} from '@messenger/protocol';
import { BehaviorSubject } from 'rxjs';
import { hasErrorCode, isTransientError } from '../../api/errors';
import { BackgroundTask } from '../../background-task';
import { Timer } from '../../clock';
import type { CallContext, SystemCallEvent } from './call-dependencies';
import { CallSession } from './call-session';

export const HEARTBEAT_INTERVAL_MS = 15_000;

/** Connects the device's one call to the server and to the system call UI. Requests are sent one at a time. */
export class CallManager {
  /** An ended call stays until it is dismissed, unless the user never accepted it. */
  readonly currentCall = new BehaviorSubject<CallSession | null>(null);

  private readonly syncTask: BackgroundTask;
  private readonly heartbeatTimer: Timer;
  private readonly unsentEndRequests = new Set<EndCallRequest>();
  /** The calls that must not ring again, whatever the server or a push reports later. */
  private readonly endedCallIds = new Set<string>();
  private sentSignal: CallSignal | null = null;
  /** Until this time, the call that the server reports as ringing was declined before the launch. */
  private declineUntil = 0;

  constructor(private readonly context: CallContext) {
    const { gateway, systemCallUi, lifetime } = context;
    this.syncTask = new BackgroundTask(context, lifetime, () => this.syncWithServer());
    this.heartbeatTimer = new Timer(context.clock);
    gateway.addEventListener('callUpdated', callResponseSchema, ({ call }) => this.handleServerCall(call));
    lifetime.add(systemCallUi.events.subscribe((event) => this.handleSystemEvent(event)));
    lifetime.add(
      gateway.connected.subscribe(() => {
        this.liveCall?.handleSocketConnected();
        this.syncTask.requestRun();
      }),
    );
    lifetime.add(() => {
      this.liveCall?.failCall();
      for (const request of this.unsentEndRequests) gateway.emitEvent('endCall', request);
    });
  }

  private get liveCall(): CallSession | null {
    const session = this.currentCall.value;
    return session && !session.isEnded ? session : null;
  }

  /** Returns false, and starts nothing, during another call. */
  startCall(peer: User): boolean {
    if (this.liveCall) return false;
    const clientId = this.context.createUuid();
    this.createSession(getMessageId(this.context.userId, clientId)).dialPeer(peer, clientId);
    return true;
  }

  private createSession(callId: string): CallSession {
    const session: CallSession = new CallSession(this.context, callId, {
      onSyncNeeded: () => this.syncTask.requestRun(),
      onEnded: (endRequest) => {
        this.endedCallIds.add(session.serverCall?.id ?? callId);
        if (endRequest) this.unsentEndRequests.add(endRequest);
        if (!session.view.value.isAccepted) session.dismissCall();
        this.heartbeatTimer.cancel();
        this.syncTask.requestRun();
      },
      onDismissed: () => {
        if (this.currentCall.value === session) this.currentCall.next(null);
      },
    });
    this.currentCall.next(session);
    this.scheduleHeartbeat();
    return session;
  }

  private scheduleHeartbeat(): void {
    this.heartbeatTimer.scheduleCallback(HEARTBEAT_INTERVAL_MS, () => {
      this.scheduleHeartbeat();
      this.syncTask.requestRun();
    });
  }

  private handleServerCall(call: Call): void {
    const session = this.liveCall;
    if (session) {
      if (call.id === (session.serverCall?.id ?? session.id)) session.applyServerCall(call);
      return;
    }
    const isIncoming = call.state === 'ringing' && call.calleeId === this.context.userId;
    if (!isIncoming || this.endedCallIds.has(call.id)) return;
    if (this.context.clock.now() < this.declineUntil) {
      this.endWithoutSession({ callId: call.id, hasFailed: false });
    } else this.createSession(call.id).applyServerCall(call);
  }

  private endWithoutSession(request: EndCallRequest): void {
    this.endedCallIds.add(request.callId);
    this.unsentEndRequests.add(request);
    this.syncTask.requestRun();
  }

  private handleSystemEvent(event: SystemCallEvent): void {
    const session = 'callId' in event && event.callId !== this.liveCall?.id ? null : this.liveCall;
    switch (event.type) {
      case 'reported':
        if (!session) this.handlePushedCall(event.callId);
        return;
      case 'answered':
        return session?.answerCall();
      case 'hungUp':
        return session?.hangUp();
      case 'aborted':
        return session?.failCall();
      case 'muteChanged':
        return session?.applyMuted(event.isMuted);
      case 'speakerChanged':
        return session?.applySpeakerOn(event.isSpeakerOn);
      case 'declinedBeforeLaunch':
        this.declineUntil = this.context.clock.now() + RING_TIMEOUT_MS;
    }
  }

  private handlePushedCall(callId: string): void {
    const { gateway, systemCallUi, reportError } = this.context;
    if (this.liveCall || this.endedCallIds.has(callId)) {
      systemCallUi.reportEnded(callId, 'ended').catch(reportError);
      return;
    }
    this.createSession(callId);
    // The socket of a suspended app can be dead without having closed.
    gateway.reconnect();
  }

  private async syncWithServer(): Promise<void> {
    if (!this.context.gateway.isConnected()) return;
    await this.sendEndRequests();
    const session = this.liveCall;
    if (!session) return this.fetchOpenCall();
    try {
      await this.syncSession(session);
    } catch (error) {
      const isStartRefused = !session.serverCall && hasErrorCode(error, 'rate_limited');
      if (isTransientError(error) && !isStartRefused) throw error;
      session.failCall(error);
    }
  }

  private async sendEndRequests(): Promise<void> {
    for (const request of this.unsentEndRequests) {
      try {
        await this.context.gateway.sendRequest('endCall', request, callResponseSchema);
      } catch (error) {
        if (isTransientError(error)) throw error;
        if (!hasErrorCode(error, 'call_not_found')) this.context.reportError(error);
      }
      this.unsentEndRequests.delete(request);
    }
  }

  private async syncSession(session: CallSession): Promise<void> {
    const { gateway } = this.context;
    const { serverCall, startRequest, localSignal: signal } = session;
    const callId = serverCall?.id ?? session.id;
    if (!serverCall && session.isOutgoing) {
      if (!startRequest) return;
      const { call } = await gateway.sendRequest('startCall', startRequest, callResponseSchema);
      session.applyServerCall(call);
      // The events of the peer's simultaneous call were ignored until now.
      if (call.id !== session.id) this.syncTask.requestRun();
    } else if (signal && signal !== this.sentSignal) {
      const { call } = await gateway.sendRequest('signalCall', { callId, signal }, callResponseSchema);
      this.sentSignal = signal;
      session.applyServerCall(call);
    } else {
      const { call } = await gateway.sendRequest('syncCall', { callId }, callResponseSchema);
      session.applyServerCall(call);
    }
  }

  /** Finds a call that began while the socket was down, or that an earlier launch left open. */
  private async fetchOpenCall(): Promise<void> {
    const { call } = await this.context.gateway.sendRequest('findOpenCall', {}, openCallResponseSchema);
    if (call?.isParticipant && isCallOpen(call)) this.endWithoutSession({ callId: call.id, hasFailed: true });
    else if (call) this.handleServerCall(call);
    this.declineUntil = 0;
  }
}
