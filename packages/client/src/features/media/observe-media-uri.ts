import type { MediaVariant } from '@messenger/protocol';
import { defer, filter, merge, type Observable, of, skip, switchMap, tap } from 'rxjs';
import { isTransientError } from '../../api/errors';
import type { ClientContext } from '../../client';
import { downloadMedia, type MediaReference } from './download-media';
import { findCachedMedia } from './media-cache';
import { TransferCancelledError } from './run-transfer';

export interface MediaUriState {
  uri?: string;
  error?: unknown;
}

interface MediaUriOptions {
  autoDownload: boolean;
  downloadRequested: Observable<void>;
}

/** Follows the local URI of an attachment. An interrupted download starts again after each reconnection. */
export function observeMediaUri(
  context: ClientContext,
  attachment: MediaReference,
  variant: MediaVariant,
  { autoDownload, downloadRequested }: MediaUriOptions,
): Observable<MediaUriState> {
  const { gateway, media } = context;
  let shouldDownload = autoDownload;

  async function loadState(): Promise<MediaUriState> {
    try {
      if (!shouldDownload) {
        return { uri: (await findCachedMedia(context, attachment.key, variant)) ?? undefined };
      }
      const uri = await downloadMedia(context, attachment, variant);
      shouldDownload = autoDownload;
      return { uri };
    } catch (error) {
      const isCancelled = error instanceof TransferCancelledError;
      shouldDownload = !isCancelled && (autoDownload || isTransientError(error));
      return isCancelled ? {} : { error };
    }
  }

  return defer(() =>
    merge(
      of(null),
      gateway.connected.pipe(skip(gateway.isConnected() ? 1 : 0)),
      media.uriChanged.pipe(filter((key) => key === attachment.key)),
      downloadRequested.pipe(tap(() => (shouldDownload = true))),
    ),
  ).pipe(switchMap(loadState));
}
