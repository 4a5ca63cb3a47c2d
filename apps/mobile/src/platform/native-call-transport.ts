import { MediaStream as NativeMediaStream, registerGlobals } from '@livekit/react-native-webrtc';
import type { CallTransport } from '@messenger/client';
import { createWebRtcTransport } from './webrtc-transport';

export function createNativeCallTransport(): CallTransport {
  registerGlobals();
  return createWebRtcTransport({
    createPeerConnection: (configuration) => new RTCPeerConnection(configuration),
    // track.stop() only disables a native track. release() frees it.
    releaseStream(stream) {
      if (stream instanceof NativeMediaStream) stream.release();
    },
  });
}
