import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n/translate';
import { IconButton } from './IconButton';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { createThemedStyles, SCREEN_PADDING, useTheme } from './theme';

/** Reports a connection problem. With onRetry, it is an error that does not resolve on its own. */
export function Banner({ text, onRetry }: { text: string; onRetry?: () => void }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="alert" aria-live="polite" style={styles.banner}>
      {onRetry ? (
        <CircleAlert size={16} color={colors.danger} />
      ) : (
        <WifiOff size={16} color={colors.secondaryText} />
      )}
      <Text
        variant="label"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
      {onRetry && <IconButton icon={RotateCw} label={t('general.retry')} onPress={onRetry} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 32,
    paddingHorizontal: SCREEN_PADDING,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1, paddingVertical: 4 },
}));
