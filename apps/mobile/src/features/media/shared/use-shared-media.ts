import { type MessageView, observeSharedMedia } from '@messenger/client';
import type { MediaCategory } from '@messenger/protocol';
import { useMemo } from 'react';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';

/** Returns the chat's cached messages of category, oldest first. */
export function useSharedMedia(chatId: string, category: MediaCategory): MessageView[] | undefined {
  const client = useClient();
  return useObservable(
    useMemo(() => observeSharedMedia(client, chatId, category), [client, chatId, category]),
  );
}
