import type { ChatView } from '@messenger/client';
import type { Message } from '@messenger/protocol';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatListTime } from '../../i18n/format-time';
import { useRelativeTime } from '../../i18n/use-relative-time';
import { AvatarRow } from '../../ui/AvatarRow';
import { Text } from '../../ui/Text';
import { getChatAvatar } from '../chats/chat-display';
import { summarizeMessage } from './message-summary';

/** Opens the message in its chat, above the search results, so that Back returns to them. */
export function MessageSearchRow({ message, chat }: { message: Message; chat: ChatView }): ReactNode {
  const time = useRelativeTime((now) => formatListTime(message.createdAt, now));
  return (
    <AvatarRow
      subject={getChatAvatar(chat)}
      subtitle={summarizeMessage(message)}
      accessory={
        <Text variant="footnote" color="secondaryText">
          {time}
        </Text>
      }
      onPress={() => router.push(`/chats/${chat.id}?seq=${message.seq}`)}
    />
  );
}
