import { t } from '../../i18n/translate';
import { useAppSelector } from '../../store/store';

/** Returns null while nobody is typing in the chat. */
export function useTypingText(chatId: string): string | null {
  const isTyping = useAppSelector((state) =>
    state.activity.typists.some((typist) => typist.chatId === chatId),
  );
  return isTyping ? t('chats.typing') : null;
}
