import type { LocalMedia } from '@messenger/client';
import Images from 'lucide-react-native/icons/images';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { concat, defer, filter, switchMap } from 'rxjs';
import { t } from '../../../i18n/translate';
import { useServices } from '../../../shell/app-services';
import { useIsScreenVisible } from '../../../shell/use-is-screen-visible';
import { useRunAction } from '../../../shell/use-run-action';
import { useObservable } from '../../../store/use-observable';
import { navigateBack } from '../../../ui/Header';
import { IconButton } from '../../../ui/IconButton';
import { PermissionNotice } from '../../../ui/PermissionNotice';
import { Text } from '../../../ui/Text';
import { MIN_TOUCH_SIZE, palette, SCREEN_PADDING } from '../../../ui/theme';
import { useRunOutsideCall } from '../../calls/use-run-outside-call';
import { StoryFrame } from '../StoryScreen';
import { pickStoryMedia } from './pick-story-media';
import { ShutterButton } from './ShutterButton';
import { useStoryCapture } from './use-story-capture';

/** Requests the permission once, and reads it again on each return from the system's settings. */
function useIsCameraPermitted(): boolean | undefined {
  const { camera, isForeground } = useServices();
  const results = useMemo(() => {
    const foregroundResults = isForeground.pipe(filter(Boolean), switchMap(camera.hasPermission));
    return concat(defer(camera.requestPermission), foregroundResults);
  }, [camera, isForeground]);
  return useObservable(results);
}

export function StoryCamera({ onCapture }: { onCapture: (media: LocalMedia[]) => void }): ReactNode {
  const services = useServices();
  const { camera, reportError, showToast } = services;
  const runAction = useRunAction();
  const runOutsideCall = useRunOutsideCall();
  const isScreenVisible = useIsScreenVisible();
  const isPermitted = useIsCameraPermitted();
  const capture = useStoryCapture(onCapture);
  const [facing, setFacing] = useState<'front' | 'back'>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const buttonProps = { color: palette.white, style: styles.button, disabled: capture.status !== 'idle' };

  function handleError(error: unknown): void {
    reportError(error);
    showToast(t('recording.cameraFailed'), 'error');
    capture.stopVideo();
  }

  return (
    <>
      <StoryFrame>
        {isPermitted === false && (
          <ScrollView bounces={false} contentContainerStyle={styles.notice}>
            <PermissionNotice permission="camera" />
          </ScrollView>
        )}
        {isPermitted && isScreenVisible && (
          // On iOS a CameraView reports that it is ready only once, so each mode gets a new view.
          <camera.Preview
            key={capture.mode}
            mode={capture.mode}
            facing={facing}
            ratio="16:9"
            videoQuality="720p"
            isFlashOn={isFlashOn}
            onReady={capture.attachCamera}
            onError={handleError}
          />
        )}
        <View style={styles.header}>
          <IconButton {...buttonProps} icon={X} label={t('general.close')} onPress={navigateBack} />
          {isPermitted && (
            <IconButton
              {...buttonProps}
              icon={isFlashOn ? Zap : ZapOff}
              label={t(isFlashOn ? 'stories.camera.turnFlashOff' : 'stories.camera.turnFlashOn')}
              onPress={() => setIsFlashOn(!isFlashOn)}
            />
          )}
        </View>
      </StoryFrame>
      <View style={styles.controls}>
        <IconButton
          {...buttonProps}
          icon={Images}
          label={t('stories.camera.gallery')}
          onPress={() => runAction(pickStoryMedia(services).then(onCapture))}
        />
        {isPermitted && (
          <>
            <ShutterButton
              isRecording={capture.status === 'recording'}
              onTakePhoto={capture.takePhoto}
              onStartVideo={() => runOutsideCall(capture.startVideo)}
              onStopVideo={capture.stopVideo}
            />
            <IconButton
              {...buttonProps}
              icon={SwitchCamera}
              label={t('stories.camera.flip')}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </>
        )}
      </View>
      <Text variant="footnote" color="secondaryText" style={styles.hint}>
        {isPermitted !== false && t('stories.camera.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1 },
  header: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  button: { borderRadius: MIN_TOUCH_SIZE / 2, backgroundColor: palette.scrim },
  controls: { height: 100, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  hint: { textAlign: 'center', paddingHorizontal: SCREEN_PADDING, paddingBottom: 10 },
});
