import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/Avatar';
import { Header } from '../../ui/Header';
import { Text } from '../../ui/Text';
import { getChatAvatar } from '../chats/chat-display';
import type { ChatProps } from '../chats/ChatRoute';
import { useTypingText } from '../chats/use-typing-text';
import { formatUsername } from '../users/user-display';

export function ChatHeader({ chat }: ChatProps): ReactNode {
  const avatar = getChatAvatar(chat);
  const typingText = useTypingText(chat.id);
  return (
    <Header>
      <View style={styles.summary}>
        <Avatar subject={avatar} size={40} />
        <View style={styles.labels}>
          <Text role="heading" variant="headline" numberOfLines={1}>
            {avatar.name}
          </Text>
          <Text variant="footnote" color={typingText ? 'accent' : 'secondaryText'} numberOfLines={1}>
            {typingText ?? formatUsername(chat.peer?.username ?? null)}
          </Text>
        </View>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 44 },
  labels: { flex: 1 },
});
