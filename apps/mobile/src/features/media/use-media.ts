import { type MediaReference, type MediaUriState, observeMediaUri } from '@messenger/client';
import type { MediaVariant } from '@messenger/protocol';
import { useCallback, useMemo, useState } from 'react';
import { EMPTY, map, Subject } from 'rxjs';
import { useClient } from '../../shell/app-services';
import { useAppSelector } from '../../store/store';
import { useObservable } from '../../store/use-observable';

export interface MediaUri extends MediaUriState {
  startDownload: () => void;
}

/** Returns the local URI of an attachment. Without autoDownload, only startDownload fetches a missing file. */
export function useMediaUri(
  attachment: MediaReference | undefined,
  variant: MediaVariant,
  { autoDownload = true } = {},
): MediaUri {
  const client = useClient();
  const { key, type, mimeType, fileName } = attachment ?? {};
  const [downloadRequested] = useState(() => new Subject<void>());
  const results = useMemo(() => {
    if (!key) return EMPTY;
    const options = { autoDownload, downloadRequested };
    return observeMediaUri(client, { key, type, mimeType, fileName }, variant, options).pipe(
      map((state) => ({ key, variant, state })),
    );
  }, [client, key, type, mimeType, fileName, variant, autoDownload, downloadRequested]);
  const result = useObservable(results);
  const startDownload = useCallback(() => downloadRequested.next(), [downloadRequested]);
  // A recycled list row holds the result of its previous attachment until the new one emits.
  const isCurrent = result?.key === key && result?.variant === variant;
  return { ...(isCurrent ? result.state : {}), startDownload };
}

/** Returns a fraction from 0 to 1 while the attachment's original is being uploaded or downloaded. */
export function useTransferProgress(key: string | undefined): number | undefined {
  return useAppSelector((state) => (key ? state.activity.transferProgress[key] : undefined));
}
