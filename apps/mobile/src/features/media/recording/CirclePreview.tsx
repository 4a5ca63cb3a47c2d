import { MAX_SHORT_VIDEO_DURATION_MS } from '@messenger/protocol';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { ProgressRing } from '../../../ui/ProgressRing';
import { palette } from '../../../ui/theme';
import type { Recorder } from './recorder';

const RING_SIZE = 288;
const RING_INSET = 10;

interface CirclePreviewProps {
  recorder: Recorder;
  durationMs: number;
}

/** The front camera, on a scrim that extends upward from the composer. */
export function CirclePreview({ recorder, durationMs }: CirclePreviewProps): ReactNode {
  const { camera, reportError, showToast } = useServices();
  const { height } = useWindowDimensions();

  function handleError(error: unknown): void {
    reportError(error);
    showToast(t('recording.cameraFailed'), 'error');
    recorder.stopRecording('cancel');
  }

  return (
    <View style={[styles.scrim, { height }]}>
      <View accessible role="img" aria-label={t('recording.cameraPreview')}>
        <ProgressRing
          progress={durationMs / MAX_SHORT_VIDEO_DURATION_MS}
          size={RING_SIZE}
          color={palette.white}
          strokeWidth={4}
        />
        <View style={styles.camera}>
          <camera.Preview
            facing="front"
            mode="video"
            videoQuality="480p"
            onReady={(controls) => recorder.attachCamera(controls)}
            onError={handleError}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 88,
    backgroundColor: palette.scrim,
  },
  camera: {
    position: 'absolute',
    inset: RING_INSET,
    borderRadius: RING_SIZE / 2,
    overflow: 'hidden',
    backgroundColor: palette.black,
  },
});
