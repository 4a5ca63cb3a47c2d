import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../../i18n/format-media';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { palette } from '../../../ui/theme';

/** A label in the top left corner of a video. */
export function DurationBadge({
  icon: Icon,
  durationMs = 0,
}: {
  icon: LucideIcon;
  durationMs?: number;
}): ReactNode {
  return (
    <View style={styles.badge}>
      <Icon size={12} color={palette.white} />
      <Text variant="caption" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
        {formatDuration(durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 6,
    left: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: palette.scrim,
  },
  text: { color: palette.white, fontVariant: ['tabular-nums'] },
});
