import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
      <View style={styles.labels}>
        <Text variant="label" color="accent" numberOfLines={1} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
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
      </View>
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
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingVertical: 4,
  },
  // The text wraps below the title when less than flexBasis remains beside it.
  text: { flexGrow: 1, flexBasis: 160, textAlign: 'left' },
}));
