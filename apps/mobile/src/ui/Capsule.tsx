import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { MAX_COMPACT_FONT_SCALE, Text } from './Text';
import { createThemedStyles, FLOATING_SHADOW, MIN_TOUCH_SIZE, useTheme } from './theme';
import { Touchable } from './Touchable';

interface CapsuleProps {
  icon: LucideIcon;
  title: string;
  text: string;
  onPress: () => void;
}

/** A notice at the top of a chat. */
export function Capsule({ icon: Icon, title, text, onPress }: CapsuleProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable feedback="dim" onPress={onPress} style={styles.capsule}>
      <Icon size={17} color={colors.accent} />
      <Text
        variant="label"
        color="accent"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <Text
        variant="footnote"
        color="secondaryText"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: 10,
    marginTop: 8,
    paddingHorizontal: 14,
    borderRadius: 22,
    backgroundColor: colors.incomingBubble,
    boxShadow: FLOATING_SHADOW,
  },
  title: { maxWidth: '60%' },
  text: { flex: 1, textAlign: 'left' },
}));
