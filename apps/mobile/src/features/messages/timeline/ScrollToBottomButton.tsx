import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../../i18n/translate';
import { Badge } from '../../../ui/Badge';
import { IconButton } from '../../../ui/IconButton';
import { createThemedStyles, FLOATING_SHADOW } from '../../../ui/theme';

export function ScrollToBottomButton({
  newMessageCount,
  bottomInset,
  onPress,
}: {
  newMessageCount: number;
  bottomInset: number;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.container, { marginBottom: bottomInset }]}>
      <IconButton
        icon={ChevronDown}
        label={t('messages.scrollToBottom')}
        onPress={onPress}
        style={styles.button}
      />
      <View style={styles.badge}>
        <Badge count={newMessageCount} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', right: 12, bottom: 12, alignItems: 'center' },
  button: { borderRadius: 22, backgroundColor: colors.incomingBubble, boxShadow: FLOATING_SHADOW },
  badge: { position: 'absolute', top: -13, pointerEvents: 'none' },
}));
