import { randomUUID } from 'node:crypto';
import { BehaviorSubject, Subject } from 'rxjs';
import type { CallConnection, CallTransport, SystemCallEvent, SystemCallUi } from '../../src';

const connectionBySdp = new Map<string, FakeCallConnection>();

/** Connects once both sides hold each other's current description and candidate. Throws on an out-of-order step. */
class FakeCallConnection implements CallConnection {
  localSdp;
  peerSdp;
  peerCandidates = [];
  offerCount = 0;
  hasMicrophone = false;
  isMuted = false;
  isClosed = false;

  constructor(
    private readonly transport: FakeCallTransport,
    private readonly listener,
  ) {}

  async openMicrophone() {
    this.hasMicrophone = this.transport.isMicrophoneAllowed && !this.isClosed;
    return this.transport.isMicrophoneAllowed;
  }

  setIceServers() {
    if (this.isClosed) throw new Error('setIceServers was called after close');
  }

  async createOffer() {
    this.offerCount += 1;
    this.setPeerSdp(undefined);
    return this.createDescription();
  }

  async createAnswer(offerSdp) {
    this.setPeerSdp(offerSdp);
    return this.createDescription();
  }

  async acceptAnswer(answerSdp) {
    if (!this.localSdp || this.peerSdp) throw new Error('acceptAnswer was called without a pending offer');
    this.setPeerSdp(answerSdp);
  }

  async addCandidate(candidate) {
    if (!candidate.startsWith(`${this.peerSdp} `) || this.peerCandidates.includes(candidate)) {
      throw new Error(`candidate "${candidate}" is repeated or does not belong to ${this.peerSdp}`);
    }
    this.peerCandidates.push(candidate);
    const peer = connectionBySdp.get(this.peerSdp);
    if (peer && this.canReach(peer) && peer.canReach(this)) this.setConnected(true);
  }

  setMuted(isMuted) {
    this.isMuted = isMuted;
  }

  close() {
    this.isClosed = true;
    this.hasMicrophone = false;
  }

  /** Reports the change on both sides. */
  setConnected(isConnected) {
    for (const { listener } of [this, connectionBySdp.get(this.peerSdp)]) {
      listener.onConnectionChange(isConnected);
    }
  }

  private canReach(peer) {
    return (
      this.transport.hasRoute &&
      !this.isClosed &&
      this.peerSdp === peer.localSdp &&
      this.peerCandidates.length > 0
    );
  }

  private setPeerSdp(sdp) {
    this.peerSdp = sdp;
    this.peerCandidates = [];
  }

  private createDescription() {
    const sdp = randomUUID();
    this.localSdp = sdp;
    connectionBySdp.set(sdp, this);
    setTimeout(() => this.localSdp === sdp && this.listener.onCandidate(`${sdp} host`));
    return sdp;
  }
}

export class FakeCallTransport implements CallTransport {
  isMicrophoneAllowed = true;
  /** While false, no negotiation results in a connection. */
  hasRoute = true;
  /** The connection of the latest call. */
  connection: FakeCallConnection;

  createConnection(listener) {
    this.connection = new FakeCallConnection(this, listener);
    return this.connection;
  }
}

export class FakeSystemCallUi implements SystemCallUi {
  readonly voipToken = new BehaviorSubject(null);
  readonly events = new Subject<SystemCallEvent>();
  /** Every call shown so far. state is 'dialing', 'ringing', 'answered' or the end reason. */
  readonly calls = [];
  isDoNotDisturbOn = false;
  isSpeakerOn = false;

  async showOutgoingCall(callId, peer) {
    this.calls.push({ callId, peer, state: 'dialing' });
  }

  async showIncomingCall(callId, peer) {
    if (this.isDoNotDisturbOn) return false;
    if (!this.calls.some((call) => call.callId === callId)) {
      this.calls.push({ callId, peer, state: 'ringing' });
    }
    return true;
  }

  async reportAnswered(callId) {
    this.updateCall(callId, { state: 'answered' });
  }

  async reportEnded(callId, reason) {
    this.updateCall(callId, { state: reason });
  }

  async setMuted(callId, isMuted) {
    this.updateCall(callId, { isMuted });
  }

  setSpeakerOn(isSpeakerOn) {
    this.isSpeakerOn = isSpeakerOn;
  }

  receivePush(callId) {
    this.calls.push({ callId, state: 'ringing' });
    this.events.next({ type: 'reported', callId });
  }

  private updateCall(callId, changes) {
    Object.assign(this.calls.findLast((call) => call.callId === callId) ?? {}, changes);
  }
}
