import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useServices } from '../../../shell/app-services';
import { palette } from '../../../ui/theme';

const MAX_GAP = 4;
const MAX_TOTAL_GAP = 80;

interface StoryProgressProps {
  index: number;
  storyCount: number;
  durationMs: number;
  isRunning: boolean;
  /** Called when isRunning has been true for a total of durationMs. */
  onEnd?: () => void;
}

export function StoryProgress({
  index,
  storyCount,
  durationMs,
  isRunning,
  onEnd,
}: StoryProgressProps): ReactNode {
  const { clock } = useServices();
  const elapsedMsRef = useRef(0);
  const progress = useSharedValue(0);
  const activeStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const handleEnd = useEffectEvent(() => onEnd?.());

  useEffect(() => {
    if (!isRunning) return;
    const startedAt = clock.now();
    const remainingMs = Math.max(0, durationMs - elapsedMsRef.current);
    // The bar shows the remaining time, so reduced motion must not skip it to its end.
    progress.set(
      withTiming(1, { duration: remainingMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never }),
    );
    const cancelTimer = clock.startTimer(remainingMs, () => handleEnd());
    return () => {
      cancelTimer();
      cancelAnimation(progress);
      elapsedMsRef.current += clock.now() - startedAt;
    };
  }, [isRunning, durationMs, clock, progress]);

  return (
    <View style={[styles.bars, { gap: Math.min(MAX_GAP, MAX_TOTAL_GAP / storyCount) }]}>
      {Array.from({ length: storyCount }, (_value, barIndex) => (
        <View key={barIndex} style={styles.bar}>
          <View style={[styles.fill, barIndex >= index && styles.track]} />
          {barIndex === index && <Animated.View style={[styles.fill, activeStyle]} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', paddingHorizontal: 10, paddingTop: 10 },
  bar: { flex: 1, height: 3, borderRadius: 1.5, overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0, backgroundColor: palette.white, transformOrigin: 'left' },
  track: { opacity: 0.38 },
});
