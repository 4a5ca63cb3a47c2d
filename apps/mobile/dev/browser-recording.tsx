import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { type AudioRecording, type DeviceAudio, nativeAudio } from '../src/platform/device-audio';
import {
  type CameraControls,
  type CameraPreviewProps,
  type DeviceCamera,
  nativeCamera,
} from '../src/platform/device-camera';

const SILENCE_AMPLITUDE = 1e-8;

/** Starts recorder, and resolves with the object URL of its output when it stops. */
function recordToUrl(recorder: MediaRecorder): Promise<string> {
  return new Promise((resolve, reject) => {
    recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
    recorder.onerror = reject;
    recorder.start();
  });
}

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function startRecording(): Promise<AudioRecording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const url = recordToUrl(recorder);
  return {
    getStatus() {
      const samples = new Float32Array(analyser.fftSize);
      analyser.getFloatTimeDomainData(samples);
      const levelDb = 20 * Math.log10(Math.max(SILENCE_AMPLITUDE, ...samples));
      return { isRecording: recorder.state === 'recording', levelDb };
    },
    async stopRecording() {
      recorder.stop();
      stopStream(stream);
      await context.close();
      return url;
    },
  };
}

function createControls(video: HTMLVideoElement, stream: MediaStream): CameraControls {
  const recorder = new MediaRecorder(stream);
  return {
    async takePhoto() {
      const { videoWidth: width, videoHeight: height } = video;
      const canvas = new OffscreenCanvas(width, height);
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      return { uri: URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' })), width, height };
    },
    recordVideo(maxDurationMs) {
      const timeout = setTimeout(() => recorder.stop(), maxDurationMs);
      return recordToUrl(recorder).finally(() => clearTimeout(timeout));
    },
    stopRecording: () => recorder.stop(),
  };
}

function Preview({ facing, mode, onReady, onError }: CameraPreviewProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const handleReady = useEffectEvent(onReady);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({
      audio: mode === 'video',
      video: { facingMode: facing === 'front' ? 'user' : 'environment' },
    });
    function showStream(stream: MediaStream): void {
      const video = videoRef.current;
      if (!video) return;
      video.srcObject = stream;
      video.onloadeddata = () => handleReady(createControls(video, stream));
    }
    request.then(showStream, (error: unknown) => handleError(error));
    return () => void request.then(stopStream, console.error);
  }, [facing, mode]);

  return <video ref={videoRef} autoPlay muted style={VIDEO_STYLE} />;
}

const VIDEO_STYLE = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

/** In a browser expo-audio plays and asks for the permission, but exports no AudioRecorder class. */
export const browserAudio: DeviceAudio = { ...nativeAudio, startRecording };

/** In a browser expo-camera records no video. */
export const browserCamera: DeviceCamera = { ...nativeCamera, Preview };
