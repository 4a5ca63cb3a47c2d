import type { CallConnection, CallConnectionListener, CallTransport } from '@messenger/client';
import type { IceServer } from '@messenger/protocol';
import { z } from 'zod';

/** What differs between implementations of the standard WebRTC API. */
export interface WebRtcPlatform {
  /** The returned connection plays the audio that it receives. */
  createPeerConnection: (configuration: RTCConfiguration) => RTCPeerConnection;
  releaseStream: (stream: MediaStream) => void;
}

const permissionErrorSchema = z.object({ name: z.enum(['SecurityError', 'NotAllowedError']) });

class WebRtcConnection implements CallConnection {
  private peerConnection?: RTCPeerConnection;
  private microphone?: MediaStream;
  private isMuted = false;
  private isClosed = false;

  constructor(
    private readonly platform: WebRtcPlatform,
    private readonly listener: CallConnectionListener,
  ) {}

  async openMicrophone(): Promise<boolean> {
    try {
      this.microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    } catch (error) {
      if (permissionErrorSchema.safeParse(error).success) return false;
      throw error;
    }
    if (this.isClosed) this.releaseMicrophone();
    this.setMuted(this.isMuted);
    return true;
  }

  setIceServers(iceServers: IceServer[]): void {
    // The pool gathers candidates while the call rings. That contacts only the STUN and TURN servers.
    const configuration: RTCConfiguration = {
      iceServers,
      iceCandidatePoolSize: 1,
      bundlePolicy: 'max-bundle',
    };
    if (this.peerConnection) this.peerConnection.setConfiguration(configuration);
    else this.peerConnection = this.createPeerConnection(configuration);
  }

  async createOffer(): Promise<string> {
    const peerConnection = this.attachMicrophone();
    const iceRestart = peerConnection.localDescription !== null;
    return this.setLocalDescription(await peerConnection.createOffer({ iceRestart }));
  }

  async createAnswer(offerSdp: string): Promise<string> {
    const peerConnection = this.attachMicrophone();
    await peerConnection.setRemoteDescription({ type: 'offer', sdp: offerSdp });
    return this.setLocalDescription(await peerConnection.createAnswer());
  }

  acceptAnswer(answerSdp: string): Promise<void> {
    return this.getPeerConnection().setRemoteDescription({ type: 'answer', sdp: answerSdp });
  }

  addCandidate(candidate: string): Promise<void> {
    return this.getPeerConnection().addIceCandidate({ candidate, sdpMLineIndex: 0 });
  }

  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    for (const track of this.microphone?.getAudioTracks() ?? []) track.enabled = !isMuted;
  }

  close(): void {
    this.isClosed = true;
    this.peerConnection?.close();
    this.releaseMicrophone();
  }

  private createPeerConnection(configuration: RTCConfiguration): RTCPeerConnection {
    const peerConnection = this.platform.createPeerConnection(configuration);
    peerConnection.addEventListener('icecandidate', ({ candidate }) => {
      if (candidate?.candidate) this.listener.onCandidate(candidate.candidate);
    });
    peerConnection.addEventListener('connectionstatechange', () =>
      this.listener.onConnectionChange(peerConnection.connectionState === 'connected'),
    );
    return peerConnection;
  }

  private getPeerConnection(): RTCPeerConnection {
    if (!this.peerConnection) throw new Error('setIceServers must be called before negotiation');
    return this.peerConnection;
  }

  private attachMicrophone(): RTCPeerConnection {
    const peerConnection = this.getPeerConnection();
    if (this.microphone && peerConnection.getSenders().length === 0) {
      for (const track of this.microphone.getAudioTracks()) peerConnection.addTrack(track, this.microphone);
    }
    return peerConnection;
  }

  private async setLocalDescription(description: RTCSessionDescriptionInit): Promise<string> {
    if (!description.sdp) throw new Error(`the local ${description.type} has no sdp`);
    await this.getPeerConnection().setLocalDescription(description);
    return description.sdp;
  }

  private releaseMicrophone(): void {
    if (this.microphone) this.platform.releaseStream(this.microphone);
    this.microphone = undefined;
  }
}

export function createWebRtcTransport(platform: WebRtcPlatform): CallTransport {
  return { createConnection: (listener) => new WebRtcConnection(platform, listener) };
}
