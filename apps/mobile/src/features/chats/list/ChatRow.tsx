import type { ChatView } from '@messenger/client';
import { dequal } from 'dequal';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatListTime } from '../../../i18n/format-time';
import { t } from '../../../i18n/translate';
import { useRelativeTime } from '../../../i18n/use-relative-time';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { LabeledIcon } from '../../../ui/LabeledIcon';
import { useOverlay } from '../../../ui/OverlayProvider';
import { Text } from '../../../ui/Text';
import { createThemedStyles, SCREEN_PADDING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { StatusIcon } from '../../messages/bubble/StatusIcon';
import { PresenceMarker } from '../../presence/PresenceMarker';
import { getChatAvatar } from '../chat-display';
import { ChatMenu } from './ChatMenu';
import { ChatPreview } from './ChatPreview';

export const CHAT_ROW_HEIGHT = 76;

export const ChatRow = memo(function ChatRow({ chat }: { chat: ChatView }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { showOverlay } = useOverlay();
  const avatar = getChatAvatar(chat);
  const message = chat.previewMessage;
  const time = useRelativeTime((now) => (message ? formatListTime(message.createdAt, now) : ''));

  return (
    <Touchable
      feedback="highlight"
      onPress={() => router.navigate(`/chats/${chat.id}`)}
      longPressAction={{ label: t('chats.options'), onPress: () => showOverlay(<ChatMenu chat={chat} />) }}
      style={styles.row}
    >
      <View>
        <Avatar subject={avatar} size={54} />
        <PresenceMarker userId={chat.peerId} />
      </View>
      <View style={styles.body}>
        <View style={styles.line}>
          <Text variant="headline" numberOfLines={1} style={styles.title}>
            {avatar.name}
          </Text>
          {chat.settings.isMuted && <LabeledIcon icon={BellOff} label={t('chats.muted')} />}
          <View style={styles.spacer} />
          {message?.status && (
            <StatusIcon
              status={message.status}
              color={message.status === 'failed' ? colors.danger : colors.secondaryText}
              readColor={colors.accent}
            />
          )}
          <Text variant="footnote" color="secondaryText">
            {time}
          </Text>
        </View>
        <View style={styles.line}>
          <ChatPreview chat={chat} />
          {chat.settings.isPinned && <LabeledIcon icon={Pin} label={t('chats.pinned')} />}
          {chat.unreadCount > 0 && (
            <View aria-label={t('chats.unread', { count: chat.unreadCount })}>
              <Badge count={chat.unreadCount} isMuted={chat.settings.isMuted} />
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
}, dequal);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingLeft: SCREEN_PADDING },
  body: {
    flex: 1,
    justifyContent: 'center',
    gap: 3,
    minHeight: CHAT_ROW_HEIGHT,
    paddingVertical: 8,
    paddingRight: SCREEN_PADDING,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 22 },
  title: { flexShrink: 1 },
  spacer: { flexGrow: 1 },
}));
