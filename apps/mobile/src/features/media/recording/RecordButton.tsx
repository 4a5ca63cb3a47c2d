import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { playHapticImpact } from '../../../ui/haptics';
import { MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';
import type { Recorder, RecordingKind, StopReason } from './recorder';

export const CANCEL_DISTANCE = 110;
const LOCK_DISTANCE = 70;
export const ICON_BY_KIND = { voice: Mic, circle: Video };
export const NO_DRAG = { x: 0, y: 0 };
const HOLD_DELAY_MS = 200;

/** How far the held button is dragged to the left and up. Both values are at most 0. */
export type DragOffset = SharedValue<typeof NO_DRAG>;

interface RecordButtonProps {
  recorder: Recorder;
  kind: RecordingKind;
  dragOffset: DragOffset;
  onStart: () => void;
  onChangeKind: (kind: RecordingKind) => void;
}

export function RecordButton({
  recorder,
  kind,
  dragOffset,
  onStart,
  onChangeKind,
}: RecordButtonProps): ReactNode {
  const { colors } = useTheme();
  const isPressed = useSharedValue(false);
  const hasReachedThreshold = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({ opacity: isPressed.get() ? 0.6 : 1 }));
  const otherKind = kind === 'voice' ? 'circle' : 'voice';
  const Icon = ICON_BY_KIND[kind];

  function lockRecording(): void {
    playHapticImpact();
    recorder.lockRecording();
  }

  function releaseButton(reason: StopReason): void {
    recorder.releaseButton(reason);
  }

  function startLockedRecording(): void {
    onStart();
    recorder.lockRecording();
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') startLockedRecording();
    else onChangeKind(otherKind);
  }

  const hold = Gesture.Pan()
    .withTestId('record-hold')
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onBegin(() => isPressed.set(true))
    .onStart(() => scheduleOnRN(onStart))
    .onUpdate(({ translationX, translationY }) => {
      if (hasReachedThreshold.get()) return;
      const isCancelled = translationX <= -CANCEL_DISTANCE;
      if (isCancelled || translationY <= -LOCK_DISTANCE) {
        hasReachedThreshold.set(true);
        dragOffset.set(NO_DRAG);
        if (isCancelled) scheduleOnRN(releaseButton, 'cancel');
        else scheduleOnRN(lockRecording);
      } else {
        dragOffset.set({ x: Math.min(0, translationX), y: Math.min(0, translationY) });
      }
    })
    .onEnd((_event, isCompleted) => scheduleOnRN(releaseButton, isCompleted ? 'send' : 'interrupt'))
    .onFinalize(() => {
      isPressed.set(false);
      hasReachedThreshold.set(false);
      dragOffset.set(NO_DRAG);
    });
  const tap = Gesture.Tap()
    .withTestId('record-tap')
    .onStart(() => scheduleOnRN(onChangeKind, otherKind));

  return (
    <GestureDetector gesture={Gesture.Exclusive(hold, tap)}>
      <Animated.View
        accessible
        role="button"
        aria-label={t(`recording.record.${kind}`)}
        accessibilityActions={[
          { name: 'activate' },
          { name: 'switch', label: t(`recording.switchTo.${otherKind}`) },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityTap={startLockedRecording}
        style={[styles.button, pressedStyle]}
      >
        <Icon size={24} color={colors.secondaryText} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
