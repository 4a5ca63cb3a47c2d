import { useCallback, useMemo, useState } from 'react';
import {
  catchError,
  map,
  merge,
  type Observable,
  of,
  scan,
  skip,
  startWith,
  Subject,
  switchMap,
  timer,
} from 'rxjs';
import { useClient } from '../shell/app-services';
import { useObservable } from './use-observable';

export const SEARCH_DEBOUNCE_MS = 250;

interface RemoteState<Data> {
  data?: Data;
  error?: unknown;
  isLoading: boolean;
}

/**
 * Fetches data that is not kept in the local database, such as search results. fetchData must be memoized.
 * It runs after delayMs, and again after each reconnection. The response of a replaced fetchData is ignored.
 */
export function useRemoteQuery<Data>(
  fetchData: () => Promise<Data>,
  delayMs = 0,
): RemoteState<Data> & { reloadData: () => void } {
  const { gateway } = useClient();
  const [reloadRequested] = useState(() => new Subject<void>());
  const states = useMemo((): Observable<RemoteState<Data>> => {
    const response = timer(delayMs).pipe(
      switchMap(fetchData),
      map((data) => ({ data, isLoading: false })),
      catchError((error: unknown) => of({ error, isLoading: false })),
    );
    const reconnected = gateway.connected.pipe(skip(gateway.isConnected() ? 1 : 0));
    return merge(of(null), reconnected, reloadRequested).pipe(
      switchMap(() => response.pipe(startWith({ isLoading: true }))),
      // A repeated request keeps the data on the screen, but replaces an error with the loading state.
      scan((previous: RemoteState<Data>, next) => (next.isLoading && 'data' in previous ? previous : next)),
    );
  }, [fetchData, delayMs, gateway, reloadRequested]);
  const reloadData = useCallback(() => reloadRequested.next(), [reloadRequested]);
  return { isLoading: true, ...useObservable(states), reloadData };
}
