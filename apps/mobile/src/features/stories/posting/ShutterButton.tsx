import { MAX_SHORT_VIDEO_DURATION_MS } from '@messenger/protocol';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { interval, map } from 'rxjs';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';
import { ProgressRing } from '../../../ui/ProgressRing';
import { palette } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const SHUTTER_SIZE = 76;
const RING_PROPS = { size: SHUTTER_SIZE, color: palette.white, strokeWidth: 4 };
const PROGRESS_INTERVAL_MS = 100;
/** The finger can move this far from the button without ending the recording. */
const PRESS_RETENTION_OFFSET = 300;

function RecordingRing(): ReactNode {
  const { clock } = useServices();
  const durations = useMemo(() => {
    const startedAt = clock.now();
    return interval(PROGRESS_INTERVAL_MS).pipe(map(() => clock.now() - startedAt));
  }, [clock]);
  const durationMs = useObservable(durations) ?? 0;
  return <ProgressRing {...RING_PROPS} progress={durationMs / MAX_SHORT_VIDEO_DURATION_MS} />;
}

interface ShutterButtonProps {
  isRecording: boolean;
  onTakePhoto: () => void;
  onStartVideo: () => void;
  onStopVideo: () => void;
}

export function ShutterButton({
  isRecording,
  onTakePhoto,
  onStartVideo,
  onStopVideo,
}: ShutterButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={t(isRecording ? 'stories.camera.stopRecording' : 'stories.camera.takePhoto')}
      feedback="dim"
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      longPressAction={{ label: t('stories.camera.recordVideo'), onPress: onStartVideo }}
      onPress={isRecording ? onStopVideo : onTakePhoto}
      onPressOut={onStopVideo}
      style={styles.button}
    >
      {isRecording ? <RecordingRing /> : <View style={styles.outline} />}
      <View style={[styles.disc, isRecording && styles.recordingDisc]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The children change during a press, so none of them may be the touch target.
  button: { width: SHUTTER_SIZE, height: SHUTTER_SIZE, pointerEvents: 'box-only' },
  outline: { flex: 1, borderRadius: SHUTTER_SIZE / 2, borderWidth: 4, borderColor: palette.white },
  disc: { position: 'absolute', inset: 8, borderRadius: SHUTTER_SIZE / 2, backgroundColor: palette.white },
  recordingDisc: { backgroundColor: palette.red },
});
