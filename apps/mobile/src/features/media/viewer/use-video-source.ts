import { type Client, findCachedMedia, getStreamSource } from '@messenger/client';
import { useMemo } from 'react';
import { catchError, defer, map, type Observable, of } from 'rxjs';
import { useClient } from '../../../shell/app-services';
import { useObservable } from '../../../store/use-observable';

export interface PlayerSource {
  uri: string;
  /** Present for a stream, and absent for a local file. */
  headers?: Record<string, string>;
}

interface VideoSourceState {
  source?: PlayerSource;
  error?: unknown;
}

async function getVideoSource(client: Client, key: string): Promise<PlayerSource> {
  const uri = await findCachedMedia(client, key, 'original');
  return uri ? { uri } : getStreamSource(client, key);
}

/** Resolves key once per mount: to the cached file if there is one, and otherwise to the server's stream. */
export function useVideoSource(key: string): VideoSourceState {
  const client = useClient();
  const states = useMemo(
    (): Observable<VideoSourceState> =>
      defer(() => getVideoSource(client, key)).pipe(
        map((source) => ({ source })),
        catchError((error: unknown) => of({ error })),
      ),
    [client, key],
  );
  return useObservable(states) ?? {};
}
