import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { createThemedStyles } from './theme';

const MAX_SHOWN_COUNT = 999;

export function Badge({ count, isMuted = false }: { count: number; isMuted?: boolean }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isMuted && styles.muted]}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    paddingHorizontal: 6,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  muted: { backgroundColor: colors.secondaryText },
}));
