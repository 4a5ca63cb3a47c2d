import type { MessageSearchResult } from '@messenger/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { formatListTime } from '../../i18n/format-time';
import { useRelativeTime } from '../../i18n/use-relative-time';
import { AvatarRow } from '../../ui/AvatarRow';
import { MAX_COMPACT_FONT_SCALE, Text } from '../../ui/Text';
import { getChatAvatar } from '../chats/chat-display';
import { useUser } from '../users/use-user';
import { getUserName } from '../users/user-display';
import { toSingleLine } from './message-summary';

interface MessageSearchRowProps extends MessageSearchResult {
  /** Shows the name and avatar of the sender instead of those of the chat. */
  showsSender?: boolean;
}

/** Opens the message in its chat, above the search results, so that Back returns to them. */
export function MessageSearchRow({ message, chat, snippet, showsSender }: MessageSearchRowProps): ReactNode {
  const sender = useUser(showsSender ? message.senderId : undefined);
  const subject = showsSender
    ? { id: message.senderId, name: getUserName(sender), avatarKey: sender?.avatarKey ?? null }
    : getChatAvatar(chat);
  const time = useRelativeTime((now) => formatListTime(message.createdAt, now));
  return (
    <AvatarRow
      subject={subject}
      subtitle={toSingleLine(snippet)}
      accessory={
        <Text variant="footnote" color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {time}
        </Text>
      }
      onPress={() => router.push(`/chats/${chat.id}?seq=${message.seq}`)}
    />
  );
}
