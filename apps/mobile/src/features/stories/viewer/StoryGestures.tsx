import type { ReactNode } from 'react';
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../i18n/translate';
import { navigateBack } from '../../../ui/Header';
import { STORY_STEPS, type StoryStep } from './story-navigation';

const MAX_TAP_DURATION_MS = 250;
const MAX_TAP_DISTANCE = 12;
const AUTHOR_SWIPE_DISTANCE = 60;
const CLOSE_SWIPE_DISTANCE = 100;

interface StoryGesturesProps {
  label: string;
  /** Receives the distance of a downward drag. */
  dragOffset: SharedValue<number>;
  isHeld: boolean;
  onHeldChange: (isHeld: boolean) => void;
  onStep: (step: StoryStep) => void;
}

export function StoryGestures({
  label,
  dragOffset,
  isHeld,
  onHeldChange,
  onStep,
}: StoryGesturesProps): ReactNode {
  const { width } = useWindowDimensions();

  const tap = Gesture.Tap()
    .withTestId('story-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onEnd(({ x }) => scheduleOnRN(onStep, x < width / 3 ? 'previousStory' : 'nextStory'));

  // A pan begins when the finger touches down and finalizes when it lifts, so it also detects a hold.
  const pan = Gesture.Pan()
    .withTestId('story-pan')
    .minDistance(MAX_TAP_DISTANCE)
    .onBegin(() => scheduleOnRN(onHeldChange, true))
    .onUpdate(({ translationX, translationY }) =>
      dragOffset.set(Math.max(0, translationY - Math.abs(translationX))),
    )
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (!isCompleted) return;
      if (Math.abs(translationX) > Math.max(AUTHOR_SWIPE_DISTANCE, Math.abs(translationY))) {
        scheduleOnRN(onStep, translationX < 0 ? 'nextAuthor' : 'previousAuthor');
      } else if (translationY > CLOSE_SWIPE_DISTANCE) {
        scheduleOnRN(navigateBack);
      }
    })
    .onFinalize(() => {
      dragOffset.set(withTiming(0));
      scheduleOnRN(onHeldChange, false);
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = STORY_STEPS.find((name) => name === nativeEvent.actionName);
    if (step) onStep(step);
    else onHeldChange(!isHeld);
  }

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pan, tap)}>
      <View
        accessible
        role="img"
        aria-label={label}
        accessibilityActions={[
          { name: 'togglePause', label: t(isHeld ? 'stories.resume' : 'stories.pause') },
          ...STORY_STEPS.map((name) => ({ name, label: t(`stories.steps.${name}`) })),
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityEscape={navigateBack}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
