import type { CallView } from '@messenger/client';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n/translate';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, palette, SCREEN_PADDING } from '../../ui/theme';
import { TopBar } from '../../ui/TopBar';
import { Touchable } from '../../ui/Touchable';
import { useCallStatusText } from './use-call-status-text';

/** It names nobody, because it stays visible above the PIN lock and outside Hidden chats. */
export function CallBar({ view, onPress }: { view: CallView; onPress: () => void }): ReactNode {
  const statusText = useCallStatusText(view);
  return (
    <TopBar>
      <Touchable
        aria-label={t('calls.returnToCall')}
        aria-valuetext={statusText}
        onPress={onPress}
        style={styles.button}
      >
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
    </TopBar>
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
