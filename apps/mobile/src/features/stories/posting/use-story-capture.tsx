import type { LocalMedia } from '@messenger/client';
import { MAX_SHORT_VIDEO_DURATION_MS } from '@messenger/protocol';
import { useRef, useState } from 'react';
import type { CameraControls, CameraPreviewProps } from '../../../platform/device-camera';
import { useServices } from '../../../shell/app-services';
import { useRunAction } from '../../../shell/use-run-action';
import { useOverlay } from '../../../ui/OverlayProvider';
import { PermissionSheet } from '../../../ui/PermissionNotice';
import { acquireAudioOutput } from '../../media/exclusive-playback';

type CaptureStatus = 'idle' | 'takingPhoto' | 'startingVideo' | 'recording';

interface StoryCapture {
  status: CaptureStatus;
  mode: CameraPreviewProps['mode'];
  attachCamera: (controls: CameraControls) => void;
  takePhoto: () => void;
  startVideo: () => void;
  stopVideo: () => void;
}

/** A video starts in two steps: the preview changes its mode, and recording begins when it is ready again. */
export function useStoryCapture(onCapture: (media: LocalMedia[]) => void): StoryCapture {
  const { audio } = useServices();
  const { showOverlay } = useOverlay();
  const runAction = useRunAction();
  const controlsRef = useRef<CameraControls>(null);
  const isVideoRequestedRef = useRef(false);
  const [status, setStatus] = useState<CaptureStatus>('idle');

  /** A change of mode replaces the preview, which invalidates its controls. */
  function changeMode(nextStatus: 'idle' | 'startingVideo'): void {
    controlsRef.current = null;
    setStatus(nextStatus);
  }

  async function takePhoto(): Promise<void> {
    if (!controlsRef.current || status !== 'idle') return;
    setStatus('takingPhoto');
    const { uri } = await controlsRef.current.takePhoto().finally(() => setStatus('idle'));
    onCapture([{ type: 'photo', uri }]);
  }

  async function requestVideo(): Promise<void> {
    if (!(await audio.requestMicrophonePermission())) {
      showOverlay(<PermissionSheet permission="microphone" />);
    } else if (isVideoRequestedRef.current) changeMode('startingVideo');
  }

  async function recordVideo(controls: CameraControls): Promise<void> {
    isVideoRequestedRef.current = false;
    const releaseAudioOutput = acquireAudioOutput(() => controls.stopRecording());
    setStatus('recording');
    const uri = await controls.recordVideo(MAX_SHORT_VIDEO_DURATION_MS).finally(() => {
      releaseAudioOutput();
      changeMode('idle');
    });
    onCapture([{ type: 'video', uri }]);
  }

  return {
    status,
    mode: status === 'startingVideo' || status === 'recording' ? 'video' : 'picture',
    attachCamera(controls) {
      controlsRef.current = controls;
      if (status === 'startingVideo' && isVideoRequestedRef.current) runAction(recordVideo(controls));
    },
    takePhoto: () => runAction(takePhoto()),
    startVideo() {
      if (status !== 'idle') return;
      isVideoRequestedRef.current = true;
      runAction(requestVideo());
    },
    stopVideo() {
      if (status === 'startingVideo' && isVideoRequestedRef.current) changeMode('idle');
      else if (status === 'startingVideo' || status === 'recording') controlsRef.current?.stopRecording();
      isVideoRequestedRef.current = false;
    },
  };
}
