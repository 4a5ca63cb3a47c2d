import type { MessageSearchResult } from '@messenger/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatListTime } from '../../i18n/format-time';
import { useRelativeTime } from '../../i18n/use-relative-time';
import { AvatarRow } from '../../ui/AvatarRow';
import { Text } from '../../ui/Text';
import { getChatAvatar } from '../chats/chat-display';
import { toSingleLine } from './message-summary';

/** Opens the message in its chat, above the search results, so that Back returns to them. */
export function MessageSearchRow({ message, chat, snippet }: MessageSearchResult): ReactNode {
  const time = useRelativeTime((now) => formatListTime(message.createdAt, now));
  return (
    <AvatarRow
      subject={getChatAvatar(chat)}
      subtitle={toSingleLine(snippet)}
      accessory={
        <Text variant="footnote" color="secondaryText">
          {time}
        </Text>
      }
      onPress={() => router.push(`/chats/${chat.id}?seq=${message.seq}`)}
    />
  );
}
