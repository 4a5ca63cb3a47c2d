import Monitor from 'lucide-react-native/icons/monitor';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n/translate';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { usePresence } from './use-presence';

/** The online dot or monitor icon, in the bottom right corner of its parent. */
export function PresenceMarker({ userId }: { userId: string | null }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const status = usePresence(userId)?.status ?? 'offline';
  if (status === 'offline') return null;
  return (
    <View role="img" aria-label={t(`presence.${status}`)} style={styles.marker}>
      {status === 'desktop' ? (
        <Monitor size={13} color={colors.success} strokeWidth={3} />
      ) : (
        <View style={styles.dot} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    padding: 3,
    borderRadius: 10,
    backgroundColor: colors.background,
  },
  dot: { width: 11, height: 11, borderRadius: 6, backgroundColor: colors.success },
}));
