import {
  type LocalSearchResults,
  observeLocalSearch,
  type RemoteSearchResults,
  searchServer,
} from '@messenger/client';
import { useCallback, useMemo, useState } from 'react';
import { getRegionCode } from '../../i18n/region';
import { useClient } from '../../shell/app-services';
import { useObservable } from '../../store/use-observable';
import { SEARCH_DEBOUNCE_MS, useRemoteQuery } from '../../store/use-remote-query';

export const LOCAL_SEARCH_PAGE_SIZE = 40;

/**
 * Filters the local database on each change of query. loadMore is undefined when all results are loaded.
 * excludedCount is the number of results that the caller may remove. It is added to the limit, so that a page stays full.
 */
export function useLocalSearch(
  query: string,
  excludedCount = 0,
): { results?: LocalSearchResults; loadMore?: () => void } {
  const client = useClient();
  const [extension, setExtension] = useState({ query, limit: LOCAL_SEARCH_PAGE_SIZE });
  const limit = extension.query === query ? extension.limit : LOCAL_SEARCH_PAGE_SIZE;
  const results = useObservable(
    useMemo(
      () => observeLocalSearch(client, query, limit + excludedCount),
      [client, query, limit, excludedCount],
    ),
  );
  return {
    results,
    loadMore: results?.hasMore ? () => setExtension({ query, limit: limit * 2 }) : undefined,
  };
}

/** Returns the server's results for query that are not among localResults. */
export function useServerSearch(
  query: string,
  localResults?: LocalSearchResults,
): RemoteSearchResults & { isLoading: boolean; error?: unknown } {
  const client = useClient();
  const fetchResults = useCallback(() => searchServer(client, query, getRegionCode()), [client, query]);
  const { data, isLoading, error } = useRemoteQuery(fetchResults, query ? SEARCH_DEBOUNCE_MS : 0);
  const localIds = new Set([localResults?.users ?? [], localResults?.chats ?? []].flat().map(({ id }) => id));
  return {
    users: data?.users.filter(({ id }) => !localIds.has(id)) ?? [],
    channels: data?.channels.filter(({ id }) => !localIds.has(id)) ?? [],
    isLoading,
    error,
  };
}
