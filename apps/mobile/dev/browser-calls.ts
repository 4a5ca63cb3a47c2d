import type { SystemCallUi } from '@messenger/client';
import { Asset } from 'expo-asset';
import { NEVER, of } from 'rxjs';
import ringback from '../assets/sounds/ringback.wav';
import ringtone from '../assets/sounds/ringtone.wav';
import { createWebRtcTransport } from '../src/platform/webrtc-transport';

// A computer has no earpiece, so the speaker button changes the volume.
const EARPIECE_VOLUME = 0.6;

const voicePlayer = Object.assign(new Audio(), { autoplay: true, volume: EARPIECE_VOLUME });
const tonePlayer = Object.assign(new Audio(), { autoplay: true, loop: true });

function playTone(assetId: number): Promise<void> {
  tonePlayer.src = Asset.fromModule(assetId).uri;
  return Promise.resolve();
}

function stopTone(): Promise<void> {
  tonePlayer.pause();
  return Promise.resolve();
}

export const browserCallTransport = createWebRtcTransport({
  createPeerConnection(configuration) {
    const peerConnection = new RTCPeerConnection(configuration);
    peerConnection.addEventListener('track', ({ track }) => {
      voicePlayer.srcObject = new MediaStream([track]);
    });
    return peerConnection;
  },
  releaseStream(stream) {
    for (const track of stream.getTracks()) track.stop();
  },
});

/** A browser has no system call UI, so this only plays the tones. */
export const browserCallUi: SystemCallUi = {
  voipToken: of(null),
  events: NEVER,
  showOutgoingCall: () => playTone(ringback),
  showIncomingCall: () => playTone(ringtone).then(() => true),
  reportAnswered: stopTone,
  reportEnded: stopTone,
  setMuted: () => Promise.resolve(),
  setSpeakerOn(isSpeakerOn) {
    voicePlayer.volume = isSpeakerOn ? 1 : EARPIECE_VOLUME;
  },
};
