import { MAX_SHORT_VIDEO_DURATION_MS } from '@messenger/protocol';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { formatDuration } from '../../../i18n/format-media';
import { t } from '../../../i18n/translate';
import { useSubjectValue } from '../../../store/use-observable';
import { KeepAwake } from '../../../ui/KeepAwake';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { CirclePreview } from './CirclePreview';
import { CANCEL_DISTANCE, type DragOffset } from './RecordButton';
import type { Recorder } from './recorder';
import { RecordingControls } from './RecordingControls';

function SlideHint({ dragOffset }: { dragOffset: DragOffset }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 + dragOffset.get().x / CANCEL_DISTANCE,
    transform: [{ translateX: dragOffset.get().x / 3 }],
  }));
  return (
    <Animated.View style={[styles.center, dragStyle]}>
      <ChevronLeft size={18} color={colors.secondaryText} />
      <Text
        variant="subhead"
        color="secondaryText"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.hint}
      >
        {t('recording.slideToCancel')}
      </Text>
    </Animated.View>
  );
}

interface RecordingPanelProps {
  recorder: Recorder;
  dragOffset: DragOffset;
}

/** Covers the composer during a recording. Only this subtree renders on each metering sample. */
export function RecordingPanel({ recorder, dragOffset }: RecordingPanelProps): ReactNode {
  const styles = useStyles();
  const state = useSubjectValue(recorder.state);
  if (!state) return null;

  const isCircle = state.kind === 'circle';
  const isAtLimit = isCircle && state.durationMs >= MAX_SHORT_VIDEO_DURATION_MS;
  return (
    <>
      <KeepAwake />
      {isCircle && state.phase !== 'authorizing' && (
        <CirclePreview recorder={recorder} durationMs={state.durationMs} />
      )}
      <View style={styles.panel}>
        {!isAtLimit && <View style={styles.dot} />}
        <Text role="timer" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.timer}>
          {isAtLimit
            ? t('recording.limitReached')
            : formatDuration(Math.floor(state.durationMs / 1000) * 1000)}
        </Text>
        {state.isLocked ? (
          <Touchable
            aria-label={t('recording.cancelRecording')}
            onPress={() => recorder.stopRecording('cancel')}
            style={styles.center}
          >
            <Text variant="headline" color="accent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {t('recording.cancel')}
            </Text>
          </Touchable>
        ) : (
          <SlideHint dragOffset={dragOffset} />
        )}
      </View>
      <RecordingControls recorder={recorder} state={state} dragOffset={dragOffset} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 18, paddingRight: 80 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.danger },
  timer: { fontVariant: ['tabular-nums'] },
  center: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  hint: { flexShrink: 1 },
}));
