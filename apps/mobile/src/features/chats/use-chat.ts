import { type ChatView, observeChat } from '@messenger/client';
import { useMemo } from 'react';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';

/** Returns undefined until the database has been read, and null if the chat is not in it. */
export function useChat(chatId: string): ChatView | null | undefined {
  const client = useClient();
  return useObservable(useMemo(() => observeChat(client, chatId), [client, chatId]));
}
