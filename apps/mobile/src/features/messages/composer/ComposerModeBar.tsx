import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n/translate';
import { IconButton } from '../../../ui/IconButton';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { getUserName } from '../../users/user-display';
import { type ComposerMode, useChatControls } from '../chat-controls';
import { summarizeMessage } from '../message-summary';

/** Shows the message that is being replied to or edited. */
export function ComposerModeBar({ mode: { type, message } }: { mode: ComposerMode }): ReactNode {
  const { colors } = useTheme();
  const { setComposerMode } = useChatControls();
  const Icon = type === 'edit' ? Pencil : Reply;
  return (
    <View style={styles.bar}>
      <Icon size={22} color={colors.accent} />
      <View style={styles.labels}>
        <Text variant="label" color="accent" numberOfLines={1}>
          {type === 'edit'
            ? t('messages.editing')
            : t('messages.replyTo', { name: getUserName(message.userById[message.senderId]) })}
        </Text>
        <Text variant="footnote" color="secondaryText" numberOfLines={1}>
          {summarizeMessage(message)}
        </Text>
      </View>
      <IconButton
        icon={X}
        label={t('general.cancel')}
        color={colors.secondaryText}
        onPress={() => setComposerMode(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 14,
    paddingRight: 4,
    paddingTop: 4,
  },
  labels: { flex: 1 },
});
