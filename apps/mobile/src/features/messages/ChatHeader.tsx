import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Avatar } from '../../ui/Avatar';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { useOverlay } from '../../ui/OverlayProvider';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CallButton } from '../calls/CallButton';
import { getChatAvatar } from '../chats/chat-display';
import { navigateToChatList } from '../chats/chat-navigation';
import type { ChatProps } from '../chats/ChatRoute';
import { ChatMenu } from '../chats/list/ChatMenu';
import { useTypingText } from '../chats/use-typing-text';
import { PresenceMarker } from '../presence/PresenceMarker';
import { useMemberCountText } from '../presence/use-member-count-text';
import { usePresenceText } from '../presence/use-presence';

function ChatMenuButton({ chat }: ChatProps): ReactNode {
  const { showOverlay } = useOverlay();
  return (
    <IconButton
      icon={Ellipsis}
      label={t('chats.options')}
      onPress={() => showOverlay(<ChatMenu chat={chat} onRemoved={navigateToChatList} />)}
    />
  );
}

export function ChatHeader({ chat }: ChatProps): ReactNode {
  const avatar = getChatAvatar(chat);
  const typingText = useTypingText(chat);
  const presence = usePresenceText(chat.peerId);
  const memberCountText = useMemberCountText(chat);
  const subtitle = typingText ?? (chat.peerId ? presence.text : memberCountText);
  return (
    <Header
      actions={chat.type === 'direct' ? <CallButton peer={chat.peer} /> : <ChatMenuButton chat={chat} />}
    >
      <Touchable
        accessibilityHint={t('chats.openInfo')}
        onPress={() => router.push(chat.peerId ? `/users/${chat.peerId}` : `/chats/${chat.id}/info`)}
        style={styles.summary}
      >
        <View>
          <Avatar subject={avatar} size={40} />
          <PresenceMarker userId={chat.peerId} />
        </View>
        <View style={styles.labels}>
          <Text
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.name}
          >
            {avatar.name}
          </Text>
          <Text
            variant="footnote"
            color={typingText || presence.isOnline ? 'accent' : 'secondaryText'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
        </View>
      </Touchable>
    </Header>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TOUCH_SIZE },
  labels: { flex: 1 },
  name: { textAlign: 'left' },
  subtitle: { minHeight: 16 },
});
