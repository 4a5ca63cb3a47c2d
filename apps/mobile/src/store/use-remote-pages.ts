import { useCallback, useState } from 'react';
import { useRunAction } from '../shell/use-run-action';
import { useRemoteQuery } from './use-remote-query';

export interface RemotePages<Page> {
  pages: Page[];
  error?: unknown;
  isLoading: boolean;
  /** Undefined after the last page. */
  loadNextPage?: () => void;
  reloadData: () => void;
}

/** useRemoteQuery for an endpoint that is paged by cursor. fetchPage must be memoized. */
export function useRemotePages<Page extends { nextCursor: string | null }>(
  fetchPage: (cursor?: string) => Promise<Page>,
  delayMs = 0,
): RemotePages<Page> {
  const runAction = useRunAction();
  const { data: firstPage, ...state } = useRemoteQuery(
    useCallback(() => fetchPage(), [fetchPage]),
    delayMs,
  );
  const [loadedPages, setLoadedPages] = useState<Page[]>([]);
  if (!firstPage) return { ...state, pages: [] };

  // Pages that follow an earlier first page are obsolete.
  const pages = loadedPages[0] === firstPage ? loadedPages : [firstPage];
  const nextCursor = pages.at(-1)?.nextCursor;
  if (!nextCursor) return { ...state, pages };
  return {
    ...state,
    pages,
    loadNextPage: () => runAction(fetchPage(nextCursor).then((page) => setLoadedPages([...pages, page]))),
  };
}
