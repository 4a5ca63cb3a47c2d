import { type MessageSearchPage, searchMessages } from '@messenger/client';
import { useCallback } from 'react';
import { useClient } from '../../shell/app-services';
import { type RemotePages, useRemotePages } from '../../store/use-remote-pages';
import { SEARCH_DEBOUNCE_MS } from '../../store/use-remote-query';

export function useMessageSearch(
  query: string,
  chatId?: string,
): RemotePages<MessageSearchPage> & Pick<MessageSearchPage, 'results'> {
  const client = useClient();
  const fetchPage = useCallback(
    (cursor?: string) => searchMessages(client, { query, chatId, cursor }),
    [client, query, chatId],
  );
  const search = useRemotePages(fetchPage, query ? SEARCH_DEBOUNCE_MS : 0);
  return { ...search, results: search.pages.flatMap((page) => page.results) };
}
