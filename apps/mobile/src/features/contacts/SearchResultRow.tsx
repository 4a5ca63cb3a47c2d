import type { ChatView, MessageSearchPage } from '@messenger/client';
import type { ChatPreview, User } from '@messenger/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AvatarRow } from '../../ui/AvatarRow';
import { Text } from '../../ui/Text';
import { SCREEN_PADDING } from '../../ui/theme';
import { formatMemberCount, getChatAvatar } from '../chats/chat-display';
import { navigateToChat, useOpenDirectChat } from '../chats/chat-navigation';
import { MessageSearchRow } from '../messages/MessageSearchRow';
import { formatUsername, getUserAvatar } from '../users/user-display';

export type SearchResult = { id: string } & (
  | { type: 'heading'; title: string }
  | { type: 'user'; user: User }
  | { type: 'chat'; chat: ChatView }
  | { type: 'channel'; channel: ChatPreview }
  | { type: 'message'; result: MessageSearchPage['results'][number] }
);

export function SearchResultRow({ item }: { item: SearchResult }): ReactNode {
  const openChat = useOpenDirectChat();
  switch (item.type) {
    case 'heading':
      return (
        <Text role="heading" variant="label" color="secondaryText" style={styles.heading}>
          {item.title}
        </Text>
      );
    case 'user':
      return (
        <AvatarRow
          subject={getUserAvatar(item.user)}
          subtitle={formatUsername(item.user.username)}
          onPress={() => openChat(item.user)}
        />
      );
    case 'chat':
      return (
        <AvatarRow
          subject={getChatAvatar(item.chat)}
          subtitle={formatMemberCount(item.chat)}
          onPress={() => navigateToChat(item.chat.id)}
        />
      );
    case 'channel': {
      const inviteCode = formatUsername(item.channel.username) ?? '';
      return (
        <AvatarRow
          subject={getChatAvatar(item.channel)}
          subtitle={`${inviteCode} · ${formatMemberCount(item.channel)}`}
          onPress={() => router.push({ pathname: '/join/[inviteCode]', params: { inviteCode } })}
        />
      );
    }
    case 'message':
      return <MessageSearchRow {...item.result} />;
  }
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_PADDING, paddingTop: 14, paddingBottom: 4 },
});
