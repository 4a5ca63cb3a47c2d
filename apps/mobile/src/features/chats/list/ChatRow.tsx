import type { ChatView } from '@messenger/client';
import { dequal } from 'dequal';
import { router } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Pin from 'lucide-react-native/icons/pin';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatListTime } from '../../../i18n/format-time';
import { t } from '../../../i18n/translate';
import { useRelativeTime } from '../../../i18n/use-relative-time';
import { Avatar } from '../../../ui/Avatar';
import { Badge } from '../../../ui/Badge';
import { LabeledIcon } from '../../../ui/LabeledIcon';
import { useOverlay } from '../../../ui/OverlayProvider';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../../ui/Text';
import { createThemedStyles, SCREEN_PADDING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { StatusIcon } from '../../messages/bubble/StatusIcon';
import { PresenceMarker } from '../../presence/PresenceMarker';
import { getChatAvatar } from '../chat-display';
import { ChatMenu } from './ChatMenu';
import { ChatPreview } from './ChatPreview';

export const CHAT_ROW_HEIGHT = 76;
// Below this window width per unit of font scale, the time gets its own line, so that the name stays readable.
const MIN_INLINE_TIME_WIDTH = 220;

export const ChatRow = memo(function ChatRow({ chat }: { chat: ChatView }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { showOverlay } = useOverlay();
  const { width, fontScale } = useWindowDimensions();
  const hasInlineTime = width / fontScale >= MIN_INLINE_TIME_WIDTH;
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
        <View style={hasInlineTime && styles.line}>
          <View style={[styles.line, styles.title]}>
            <Text variant="headline" numberOfLines={1} style={styles.name}>
              {avatar.name}
            </Text>
            {chat.settings.isMuted && <LabeledIcon icon={BellOff} label={t('chats.muted')} />}
          </View>
          <View style={styles.line}>
            {message?.status && !message.event && (
              <StatusIcon
                status={message.status}
                color={message.status === 'failed' ? colors.danger : colors.secondaryText}
                readColor={colors.accent}
              />
            )}
            <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {time}
            </Text>
          </View>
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
  title: { flexGrow: 1, flexShrink: 1 },
  name: { flexShrink: 1 },
}));
