import { type ChatView, observeChat } from '@messenger/client';
import { useMemo } from 'react';
import { useClient, useServices } from '../../shell/app-services';
import { useObservable, useSubjectValue } from '../../store/use-observable';

/** Returns undefined until the database has been read, and null if the chat is not in it, or is hidden and locked. */
export function useChat(chatId: string): ChatView | null | undefined {
  const client = useClient();
  const { areHiddenChatsLocked } = useSubjectValue(useServices().appLock.state);
  const chat = useObservable(useMemo(() => observeChat(client, chatId), [client, chatId]));
  return chat?.settings.isHidden && areHiddenChatsLocked ? null : chat;
}
