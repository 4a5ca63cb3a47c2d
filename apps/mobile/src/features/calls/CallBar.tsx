import type { CallView } from '@messenger/client';
import { StatusBar } from 'expo-status-bar';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n/translate';
import { Gradient } from '../../ui/Gradient';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, palette, SCREEN_PADDING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useCallStatusText } from './use-call-status-text';

/** It names nobody, because it stays visible above the PIN lock and outside Hidden chats. */
export function CallBar({ view, onPress }: { view: CallView; onPress: () => void }): ReactNode {
  const { top } = useSafeAreaInsets();
  const statusText = useCallStatusText(view);
  return (
    // The negative margin makes the bar cover the top inset that the screen below it reserves.
    <Gradient style={{ paddingTop: top, marginBottom: -top }}>
      <StatusBar style="light" />
      <Touchable aria-label={t('calls.returnToCall')} onPress={onPress} style={styles.button}>
        <Phone size={16} color={palette.white} fill={palette.white} />
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={[styles.text, styles.title]}
        >
          {t('calls.returnToCall')}
        </Text>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.text}
        >
          {statusText}
        </Text>
      </Touchable>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_PADDING,
  },
  title: { flex: 1 },
  text: { flexShrink: 1, color: palette.white, fontVariant: ['tabular-nums'] },
});
