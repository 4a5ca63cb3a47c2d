import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { t } from '../../../i18n/translate';
import { Gradient } from '../../../ui/Gradient';
import { createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, palette, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { type DragOffset, ICON_BY_KIND } from './RecordButton';
import { METERING_INTERVAL_MS, type Recorder, type RecorderState } from './recorder';

const DISC_SIZE = 64;

interface RecordingControlsProps {
  recorder: Recorder;
  state: RecorderState;
  dragOffset: DragOffset;
}

/** The enlarged button with the live level, and above it the lock hint or the stop button. */
export function RecordingControls({ recorder, state, dragOffset }: RecordingControlsProps): ReactNode {
  const { kind, isLocked, level } = state;
  const styles = useStyles();
  const { colors } = useTheme();
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dragOffset.get().x }, { translateY: dragOffset.get().y }],
  }));
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(1.15 + level * 0.55, { duration: METERING_INTERVAL_MS }) }],
  }));
  const Icon = isLocked ? ArrowUp : ICON_BY_KIND[kind];
  const disc = (
    <Gradient style={styles.disc}>
      <Icon size={28} color={palette.white} />
    </Gradient>
  );

  return (
    <Animated.View style={[styles.controls, dragStyle]}>
      {!isLocked && (
        <View style={styles.capsule}>
          <LockOpen size={18} color={colors.secondaryText} />
          <ChevronUp size={18} color={colors.secondaryText} />
        </View>
      )}
      {isLocked && kind === 'voice' && (
        <Touchable
          aria-label={t('recording.stop')}
          onPress={() => recorder.stopRecording('interrupt')}
          style={styles.capsule}
        >
          <Square size={16} color={colors.danger} fill={colors.danger} />
        </Touchable>
      )}
      <View>
        <Animated.View style={[styles.level, levelStyle]} />
        {isLocked ? (
          <Touchable aria-label={t('recording.send')} onPress={() => recorder.stopRecording('send')}>
            {disc}
          </Touchable>
        ) : (
          disc
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  controls: { position: 'absolute', right: 6, bottom: 4, alignItems: 'center', gap: 28 },
  capsule: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  level: { position: 'absolute', inset: 0, borderRadius: DISC_SIZE / 2, backgroundColor: colors.highlight },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
