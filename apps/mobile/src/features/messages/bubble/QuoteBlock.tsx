import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { BubbleButton } from './BubbleButton';
import type { BubbleColors } from './use-bubble-colors';

interface QuoteBlockProps {
  title: string;
  text: string;
  colors: BubbleColors;
  thumbnail?: ReactNode;
  onPress?: () => void;
}

export function QuoteBlock({ title, text, colors, thumbnail, onPress }: QuoteBlockProps): ReactNode {
  return (
    <BubbleButton
      role={onPress ? 'button' : 'none'}
      onPress={onPress}
      style={[styles.block, { borderLeftColor: colors.accent, backgroundColor: colors.accentTint }]}
    >
      {thumbnail}
      <View style={styles.labels}>
        <Text variant="label" numberOfLines={1} style={{ color: colors.accent }}>
          {title}
        </Text>
        <Text variant="footnote" numberOfLines={1} style={{ color: colors.text }}>
          {text}
        </Text>
      </View>
    </BubbleButton>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 44,
    marginVertical: 3,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderLeftWidth: 3,
    borderRadius: 7,
  },
  labels: { flexShrink: 1 },
});
