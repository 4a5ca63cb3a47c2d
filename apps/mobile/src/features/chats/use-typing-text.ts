import type { ChatView } from '@messenger/client';
import { shallowEqual } from 'react-redux';
import { t } from '../../i18n/translate';
import { useAppSelector } from '../../store/store';
import { isolateDirection } from '../messages/bubble/text-format';
import { useUser } from '../users/use-user';
import { getFirstName } from '../users/user-display';

/** Returns null while nobody is typing in the chat. */
export function useTypingText(chat: ChatView): string | null {
  const userIds = useAppSelector(
    (state) =>
      state.activity.typists
        .filter(({ chatId }) => chatId === chat.id)
        .map(({ userId }) => userId)
        .sort(),
    shallowEqual,
  );
  const name = isolateDirection(getFirstName(useUser(userIds[0])));
  if (userIds.length === 0) return null;
  if (chat.type === 'direct') return t('chats.typing');
  return userIds.length === 1
    ? t('chats.memberTyping', { name })
    : t('chats.membersTyping', { name, count: userIds.length - 1 });
}
