import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../i18n/format-time';
import { t } from '../../../i18n/translate';
import { useRelativeTime } from '../../../i18n/use-relative-time';
import { Text } from '../../../ui/Text';
import { createThemedStyles, palette } from '../../../ui/theme';

export function TimelineChip({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.chip}>
      <Text variant="footnote" style={styles.chipText}>
        {text}
      </Text>
    </View>
  );
}

export function DateSeparator({ timestamp }: { timestamp: number }): ReactNode {
  return <TimelineChip text={useRelativeTime((now) => formatDay(timestamp, now))} />;
}

export function UnreadDivider(): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" variant="label" color="accent" style={styles.divider}>
      {t('messages.unreadDivider')}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    alignSelf: 'center',
    maxWidth: '86%',
    marginTop: 8,
    marginBottom: 2,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: colors.chip,
  },
  chipText: { color: palette.white, textAlign: 'center' },
  divider: {
    marginTop: 8,
    marginBottom: 2,
    paddingVertical: 5,
    textAlign: 'center',
    backgroundColor: colors.incomingBubble,
  },
}));
