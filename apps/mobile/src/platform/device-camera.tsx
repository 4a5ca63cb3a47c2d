import { Camera, CameraView } from 'expo-camera';
import { type ComponentType, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';

export interface CameraControls {
  /** Requires the mode `picture`. */
  takePhoto: () => Promise<{ uri: string; width: number; height: number }>;
  /** Requires the mode `video`. Resolves with the URI of a temporary file after stopRecording or maxDurationMs. */
  recordVideo: (maxDurationMs: number) => Promise<string>;
  stopRecording: () => void;
}

export interface CameraPreviewProps {
  facing: 'front' | 'back';
  mode: 'picture' | 'video';
  videoQuality: keyof typeof BITRATE_BY_QUALITY;
  /** Without it, an Android photo is 4:3 and includes what the preview crops. iOS crops a photo to the preview. */
  ratio?: '16:9';
  /** The flash for a photo, and the torch for a video. */
  isFlashOn?: boolean;
  /** controls is valid until the preview unmounts. */
  onReady: (controls: CameraControls) => void;
  onError: (error: unknown) => void;
}

export interface DeviceCamera {
  /** Unlike requestPermission, it never pauses the Android activity. */
  hasPermission: () => Promise<boolean>;
  /** A video also needs DeviceAudio.requestMicrophonePermission. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent, and holds the camera while it is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

const BITRATE_BY_QUALITY = { '480p': 1_000_000, '720p': 2_500_000, '1080p': 5_000_000 };
const PHOTO_QUALITY = 0.9;

function createControls(view: CameraView): CameraControls {
  return {
    takePhoto: () => view.takePictureAsync({ quality: PHOTO_QUALITY }),
    async recordVideo(maxDurationMs) {
      // iOS applies videoBitrate only with an explicit codec, and H.264 plays on every device.
      const video = await view.recordAsync({ maxDuration: Math.floor(maxDurationMs / 1000), codec: 'avc1' });
      if (!video) throw new Error('CameraView.recordAsync returned no file');
      return video.uri;
    },
    stopRecording: () => view.stopRecording(),
  };
}

function Preview({ isFlashOn = false, onReady, onError, ...props }: CameraPreviewProps): ReactNode {
  const viewRef = useRef<CameraView>(null);
  return (
    <CameraView
      {...props}
      ref={viewRef}
      mirror={props.facing === 'front'}
      flash={isFlashOn ? 'on' : 'off'}
      enableTorch={isFlashOn && props.mode === 'video'}
      videoBitrate={BITRATE_BY_QUALITY[props.videoQuality]}
      onCameraReady={() => {
        if (viewRef.current) onReady(createControls(viewRef.current));
      }}
      onMountError={({ message }) => onError(new Error(`CameraView failed to start: ${message}`))}
      style={StyleSheet.absoluteFill}
    />
  );
}

async function hasPermission(): Promise<boolean> {
  return (await Camera.getCameraPermissionsAsync()).granted;
}

async function requestPermission(): Promise<boolean> {
  return (await hasPermission()) || (await Camera.requestCameraPermissionsAsync()).granted;
}

export const nativeCamera: DeviceCamera = { hasPermission, requestPermission, Preview };
