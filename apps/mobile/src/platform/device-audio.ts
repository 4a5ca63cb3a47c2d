import {
  type AudioMode,
  AudioModule,
  type AudioRecorder,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

export interface AudioRecording {
  /** isRecording becomes false when the system takes the microphone. levelDb is in dBFS, from -160 to 0. */
  getStatus: () => { isRecording: boolean; levelDb: number };
  /** Releases the microphone, restores the audio mode, and returns the URI of a temporary file. */
  stopRecording: () => Promise<string>;
}

export interface PlaybackOptions {
  positionMs: number;
  rate: number;
  onProgress: (positionMs: number) => void;
  /** The system paused the player, for example because another app took the audio focus. */
  onPause: () => void;
  onFinish: () => void;
  onError: (error: unknown) => void;
}

export interface AudioPlayback {
  seekTo: (positionMs: number) => void;
  setRate: (rate: number) => void;
  /**
   * Stops the sound and frees the native player. deactivatesSession lets other iOS apps resume their audio, and
   * would stop a player, a recording or a call that starts next.
   */
  releasePlayer: (options?: { deactivatesSession: boolean }) => void;
}

export interface DeviceAudio {
  requestMicrophonePermission: () => Promise<boolean>;
  startRecording: () => Promise<AudioRecording>;
  startPlayback: (uri: string, options: PlaybackOptions) => AudioPlayback;
}

const SILENCE_DB = -160;
const PROGRESS_INTERVAL_MS = 100;
// On iOS expo-video asynchronously resets the audio session to playback when a video stops, and emits no event for it.
const VIDEO_STOP_DELAY_MS = Platform.OS === 'ios' ? 150 : 0;

const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
};

// By default expo-audio deactivates the iOS audio session 100 ms after a pause or the end of a file. That stops a
// recording, and a player that is still starting.
const PLAYER_OPTIONS = { updateInterval: PROGRESS_INTERVAL_MS, keepAudioSessionActive: true };

// The native constructor reads the options of its platform from the top level.
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  ...RecordingPresets.HIGH_QUALITY[Platform.OS === 'ios' ? 'ios' : 'android'],
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

// On Android a request pauses the activity, which would interrupt the recording that is about to start.
async function requestMicrophonePermission(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).granted || (await requestRecordingPermissionsAsync()).granted;
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setAudioModeAsync(PLAYBACK_MODE);
}

async function startRecording(): Promise<AudioRecording> {
  await new Promise((resolve) => setTimeout(resolve, VIDEO_STOP_DELAY_MS));
  // useAudioRecorder releases its recorder on unmount, before the file of a draft could be finalized.
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  try {
    await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  return {
    getStatus() {
      const { isRecording, metering = SILENCE_DB } = recorder.getStatus();
      return { isRecording, levelDb: metering };
    },
    async stopRecording() {
      try {
        await recorder.stop();
        if (!recorder.uri) throw new Error('AudioRecorder.uri is empty after stop()');
        return recorder.uri;
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}

function startPlayback(uri: string, options: PlaybackOptions): AudioPlayback {
  const player = createAudioPlayer({ uri }, PLAYER_OPTIONS);
  let phase: 'loading' | 'starting' | 'playing' | 'released' = 'loading';

  // Without the two tolerances of 0, iOS may seek to any nearby position.
  function seekToPosition(positionMs: number): Promise<void> {
    return player.seekTo(positionMs / 1000, 0, 0);
  }

  async function playFromPosition(): Promise<void> {
    await setAudioModeAsync(PLAYBACK_MODE);
    if (phase !== 'released' && options.positionMs > 0) await seekToPosition(options.positionMs);
    if (phase !== 'released') player.play();
  }

  player.setPlaybackRate(options.rate);
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      options.onError(new Error(`audio playback failed: ${status.error}`));
    } else if (status.didJustFinish) {
      options.onFinish();
    } else if (phase === 'loading' && status.isLoaded) {
      phase = 'starting';
      playFromPosition().catch(options.onError);
    } else if (status.playing) {
      phase = 'playing';
      options.onProgress(status.currentTime * 1000);
    } else if (phase === 'playing' && status.timeControlStatus === 'paused' && !status.isBuffering) {
      // iOS can report the end as a pause before it reports didJustFinish.
      if ((status.duration - status.currentTime) * 1000 < PROGRESS_INTERVAL_MS) options.onFinish();
      else options.onPause();
    }
  });

  return {
    seekTo(positionMs) {
      seekToPosition(positionMs).catch(options.onError);
    },
    setRate: (rate) => player.setPlaybackRate(rate),
    releasePlayer(releaseOptions) {
      phase = 'released';
      subscription.remove();
      // On Android only pause() returns the audio focus to other apps.
      player.pause();
      // Android's module keeps a released player in its registry until remove().
      player.remove();
      player.release();
      if (Platform.OS === 'ios' && releaseOptions?.deactivatesSession) {
        // iOS reports an error if the session's output is still running.
        setIsAudioActiveAsync(false).catch(() => undefined);
      }
    },
  };
}

export const nativeAudio: DeviceAudio = { requestMicrophonePermission, startRecording, startPlayback };
