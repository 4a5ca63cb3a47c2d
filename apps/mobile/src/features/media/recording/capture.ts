import { MAX_SHORT_VIDEO_DURATION_MS } from '@messenger/protocol';
import type { DeviceAudio } from '../../../platform/device-audio';
import type { CameraControls } from '../../../platform/device-camera';
import { normalizeLevel } from './waveform';

/** The running microphone or camera. */
export interface Capture {
  maxDurationMs: number;
  /** level is from 0 to 1. */
  getStatus: () => { isInterrupted: boolean; level: number };
  /** Resolves with the URI of a temporary file. */
  stopRecording: () => Promise<string>;
}

export async function startVoiceCapture(audio: DeviceAudio): Promise<Capture> {
  const recording = await audio.startRecording();
  return {
    maxDurationMs: Infinity,
    getStatus() {
      const { isRecording, levelDb } = recording.getStatus();
      return { isInterrupted: !isRecording, level: normalizeLevel(levelDb) };
    },
    stopRecording: recording.stopRecording,
  };
}

/** The camera stops by itself at maxDurationMs. The video then waits until the user sends or cancels it. */
export function startCircleCapture(camera: CameraControls): Capture {
  let hasFailed = false;
  const uri = camera.recordVideo(MAX_SHORT_VIDEO_DURATION_MS);
  uri.catch(() => (hasFailed = true));
  return {
    maxDurationMs: MAX_SHORT_VIDEO_DURATION_MS,
    getStatus: () => ({ isInterrupted: hasFailed, level: 0 }),
    stopRecording() {
      camera.stopRecording();
      return uri;
    },
  };
}
