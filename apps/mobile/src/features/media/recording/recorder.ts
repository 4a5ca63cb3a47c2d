import { type Clock, type DeviceFiles, Timer } from '@messenger/client';
import { BehaviorSubject, distinctUntilChanged, filter, firstValueFrom, map, Subject, takeUntil } from 'rxjs';
import type { DeviceAudio } from '../../../platform/device-audio';
import type { CameraControls, DeviceCamera } from '../../../platform/device-camera';
import { type Capture, startCircleCapture, startVoiceCapture } from './capture';
import { buildWaveform } from './waveform';

export const MIN_RECORDING_DURATION_MS = 700;
export const METERING_INTERVAL_MS = 100;

export type RecordingKind = 'voice' | 'circle';
/** `interrupt` keeps a voice recording as a draft, and drops a circle. */
export type StopReason = 'send' | 'cancel' | 'interrupt';

export interface RecorderState {
  phase: 'authorizing' | 'starting' | 'recording' | 'stopping';
  kind: RecordingKind;
  /** A locked recording continues after the button is released. */
  isLocked: boolean;
  durationMs: number;
  level: number;
}

export interface RecordedMedia {
  type: RecordingKind;
  uri: string;
  durationMs: number;
  waveform?: number[];
}

export type RecordingResult =
  | { type: 'completed' | 'draft'; media: RecordedMedia }
  | { type: 'denied'; permission: 'microphone' | 'camera' }
  | { type: 'cancelled' | 'tooShort' | 'circleInterrupted' };

interface RecorderDependencies {
  audio: DeviceAudio;
  camera: DeviceCamera;
  clock: Clock;
  files: Pick<DeviceFiles, 'deleteSource'>;
}

/** Returns why a recording is dropped, or null if it is kept. */
function getDropResult(kind: RecordingKind, durationMs: number, reason: StopReason): RecordingResult | null {
  if (reason === 'cancel') return { type: 'cancelled' };
  if (durationMs < MIN_RECORDING_DURATION_MS) return { type: reason === 'send' ? 'tooShort' : 'cancelled' };
  return reason === 'interrupt' && kind === 'circle' ? { type: 'circleInterrupted' } : null;
}

/** Runs one recording at a time. A stop may be requested in any phase, and the first request decides the result. */
export class Recorder {
  /** null while idle. */
  readonly state = new BehaviorSubject<RecorderState | null>(null);
  readonly isActive = this.state.pipe(map(Boolean), distinctUntilChanged());

  private readonly stopReason = new BehaviorSubject<StopReason | null>(null);
  private readonly stopRequested = this.stopReason.pipe(filter((reason) => reason !== null));
  private readonly cameraReady = new Subject<CameraControls>();
  private readonly meteringTimer: Timer;

  constructor(private readonly dependencies: RecorderDependencies) {
    this.meteringTimer = new Timer(dependencies.clock);
  }

  /** Resolves when the recording has ended. While another one runs, the result is `cancelled`. */
  async recordMedia(kind: RecordingKind): Promise<RecordingResult> {
    if (this.state.value) return { type: 'cancelled' };
    this.stopReason.next(null);
    this.state.next({ phase: 'authorizing', kind, isLocked: false, durationMs: 0, level: 0 });
    try {
      const permission = await this.findDeniedPermission(kind);
      if (permission) return { type: 'denied', permission };
      const capture = await this.startCapture(kind);
      if (!capture) return { type: this.stopReason.value === 'send' ? 'tooShort' : 'cancelled' };
      return await this.runCapture(kind, capture);
    } finally {
      this.state.next(null);
    }
  }

  /** A circle stays in the phase `starting` until its preview calls this. */
  attachCamera(camera: CameraControls): void {
    this.cameraReady.next(camera);
  }

  lockRecording(): void {
    if (!this.stopReason.value) this.updateState({ isLocked: true });
  }

  /** Stops the recording unless it is locked. */
  releaseButton(reason: StopReason): void {
    if (!this.state.value?.isLocked) this.stopRecording(reason);
  }

  stopRecording(reason: StopReason): void {
    if (!this.stopReason.value) this.stopReason.next(reason);
  }

  private updateState(changes: Partial<RecorderState>): void {
    if (this.state.value) this.state.next({ ...this.state.value, ...changes });
  }

  private async findDeniedPermission(kind: RecordingKind): Promise<'microphone' | 'camera' | null> {
    const { audio, camera } = this.dependencies;
    if (kind === 'circle' && !(await camera.requestPermission())) return 'camera';
    return (await audio.requestMicrophonePermission()) ? null : 'microphone';
  }

  /** Returns null if a stop is requested before the device is in use. */
  private async startCapture(kind: RecordingKind): Promise<Capture | null> {
    if (this.stopReason.value) return null;
    this.updateState({ phase: 'starting' });
    if (kind === 'voice') return startVoiceCapture(this.dependencies.audio);
    const camera = await firstValueFrom(this.cameraReady.pipe(takeUntil(this.stopRequested)), {
      defaultValue: null,
    });
    return camera && startCircleCapture(camera);
  }

  private async runCapture(kind: RecordingKind, capture: Capture): Promise<RecordingResult> {
    const { clock } = this.dependencies;
    const startedAt = clock.now();
    const getDurationMs = (): number => Math.min(clock.now() - startedAt, capture.maxDurationMs);
    const levels: number[] = [];
    const sampleLevel = (): void => {
      const { isInterrupted, level } = capture.getStatus();
      levels.push(level);
      this.updateState({ durationMs: getDurationMs(), level });
      if (isInterrupted) this.stopRecording('interrupt');
      else this.meteringTimer.scheduleCallback(METERING_INTERVAL_MS, sampleLevel);
    };

    this.updateState({ phase: 'recording' });
    this.meteringTimer.scheduleCallback(METERING_INTERVAL_MS, sampleLevel);
    const reason = await firstValueFrom(this.stopRequested);
    this.meteringTimer.cancel();
    const durationMs = getDurationMs();
    this.updateState({ phase: 'stopping', level: 0 });

    const dropResult = getDropResult(kind, durationMs, reason);
    if (dropResult) {
      await this.discardCapture(kind, capture);
      return dropResult;
    }
    const waveform = kind === 'voice' ? buildWaveform(levels) : undefined;
    const media = { type: kind, uri: await capture.stopRecording(), durationMs, waveform };
    return { type: reason === 'send' ? 'completed' : 'draft', media };
  }

  private async discardCapture(kind: RecordingKind, capture: Capture): Promise<void> {
    // A capture that is stopped before its first sample rejects, and leaves no file.
    const deletion = Promise.allSettled([capture.stopRecording().then(this.dependencies.files.deleteSource)]);
    // A camera can miss a stop that directly follows its start. Unmounting the preview stops it for certain.
    if (kind === 'voice') await deletion;
  }
}
