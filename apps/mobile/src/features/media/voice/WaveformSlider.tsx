import { type ReactNode, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { MAX_AMPLITUDE, resamplePeaks } from '../recording/waveform';

const HEIGHT = 26;
const BAR_WIDTH = 3;
const BAR_SPACING = 5;
const TOUCH_PADDING = 9;
const SEEK_STEP_MS = 5000;

/** Returns one SVG path segment per bar. */
function buildBars(waveform: number[], width: number): string[] {
  return resamplePeaks(waveform, Math.floor(width / BAR_SPACING)).map((amplitude, index) => {
    const length = Math.max(1, (amplitude / MAX_AMPLITUDE) * (HEIGHT - BAR_WIDTH));
    return `M${index * BAR_SPACING + BAR_WIDTH / 2} ${(HEIGHT - length) / 2}v${length}`;
  });
}

interface WaveformSliderProps {
  waveform?: number[];
  positionMs: number;
  durationMs: number;
  color: string;
  onSeek: (positionMs: number) => void;
}

export function WaveformSlider({
  waveform = [],
  positionMs,
  durationMs,
  color,
  onSeek,
}: WaveformSliderProps): ReactNode {
  const [width, setWidth] = useState(0);
  const [dragX, setDragX] = useState<number | null>(null);
  const bars = buildBars(waveform, width);
  const playedWidth = dragX ?? (positionMs / Math.max(durationMs, 1)) * width;
  const playedBarCount = Math.max(0, Math.round(playedWidth / BAR_SPACING));

  function seekTo(targetMs: number): void {
    onSeek(Math.min(Math.max(0, targetMs), durationMs));
  }

  function seekToTouch({ x }: { x: number }, isCompleted: boolean): void {
    if (isCompleted) seekTo((x / width) * durationMs);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    seekTo(positionMs + (nativeEvent.actionName === 'increment' ? SEEK_STEP_MS : -SEEK_STEP_MS));
  }

  // The offset is below that of SwipeToReply, so this gesture activates first.
  const drag = Gesture.Pan()
    .withTestId('waveform-drag')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => setDragX(x))
    .onEnd(seekToTouch)
    .onFinalize(() => setDragX(null));
  const tap = Gesture.Tap().runOnJS(true).onEnd(seekToTouch);
  const stroke = { stroke: color, strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('recording.position')}
        aria-valuetext={t('recording.positionValue', {
          position: formatDuration(positionMs),
          duration: formatDuration(durationMs),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Svg width="100%" height={HEIGHT}>
          <Path {...stroke} d={bars.slice(0, playedBarCount).join('')} />
          <Path {...stroke} d={bars.slice(playedBarCount).join('')} strokeOpacity={0.4} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { paddingVertical: TOUCH_PADDING, marginVertical: -TOUCH_PADDING },
});
