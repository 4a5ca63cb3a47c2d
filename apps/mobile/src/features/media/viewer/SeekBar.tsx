import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { MIN_TOUCH_SIZE, palette } from '../../../ui/theme';
import type { PlaybackProgress } from './buffering';

const STEP_SECONDS = 5;
const THUMB_SIZE = 14;

interface SeekBarProps {
  progress: PlaybackProgress;
  onSeek: (positionSeconds: number) => void;
}

export function SeekBar({
  progress: { positionSeconds, bufferedSeconds, durationSeconds },
  onSeek,
}: SeekBarProps): ReactNode {
  const [width, setWidth] = useState(1);
  const isDragging = useSharedValue(false);
  const thumbX = useSharedValue(0);
  const pointsPerSecond = durationSeconds > 0 ? width / durationSeconds : 0;
  const playedStyle = useAnimatedStyle(() => ({ width: clamp(thumbX.get(), 0, width) }));

  useEffect(() => {
    if (!isDragging.get()) thumbX.set(positionSeconds * pointsPerSecond);
  }, [isDragging, thumbX, positionSeconds, pointsPerSecond]);

  function seekToTouch({ x }: { x: number }): void {
    'worklet';
    thumbX.set(x);
    scheduleOnRN(onSeek, (x / width) * durationSeconds);
  }

  const drag = Gesture.Pan()
    .minDistance(1)
    .onStart(() => isDragging.set(true))
    .onUpdate(({ x }) => thumbX.set(x))
    .onEnd(seekToTouch)
    .onFinalize(() => isDragging.set(false));

  return (
    <GestureDetector gesture={Gesture.Race(drag, Gesture.Tap().onEnd(seekToTouch))}>
      <View
        accessible
        role="slider"
        aria-label={t('media.seek')}
        aria-valuetext={formatDuration(positionSeconds * 1000)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(positionSeconds + (nativeEvent.actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.container}
      >
        <View style={styles.track}>
          <View style={[styles.buffered, { width: clamp(bufferedSeconds * pointsPerSecond, 0, width) }]} />
          <Animated.View style={[styles.played, playedStyle]}>
            <View style={styles.thumb} />
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: 4, borderRadius: 2, backgroundColor: palette.whiteTint },
  buffered: { position: 'absolute', height: 4, borderRadius: 2, backgroundColor: palette.whiteTint },
  played: { height: 4, borderRadius: 2, justifyContent: 'center', backgroundColor: palette.white },
  thumb: {
    position: 'absolute',
    right: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.white,
  },
});
