import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n/translate';
import { Avatar } from '../../ui/Avatar';
import { Header } from '../../ui/Header';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CallButton } from '../calls/CallButton';
import { getChatAvatar } from '../chats/chat-display';
import type { ChatProps } from '../chats/ChatRoute';
import { useTypingText } from '../chats/use-typing-text';
import { PresenceMarker } from '../presence/PresenceMarker';
import { useMemberCountText } from '../presence/use-member-count-text';
import { usePresenceText } from '../presence/use-presence';

export function ChatHeader({ chat }: ChatProps): ReactNode {
  const avatar = getChatAvatar(chat);
  const typingText = useTypingText(chat);
  const presence = usePresenceText(chat.peerId);
  const memberCountText = useMemberCountText(chat);
  const subtitle = typingText ?? (chat.peerId ? presence.text : memberCountText);
  return (
    <Header actions={<CallButton peer={chat.peer} />}>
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
