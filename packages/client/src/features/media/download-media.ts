import { type Attachment, getMediaPath, type MediaVariant } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { getCacheId } from './cache-table';
import { getCacheFileName } from './file-names';
import { findCachedMedia, moveIntoCache } from './media-cache';
import { runTransfer, throwIfCancelled } from './run-transfer';

export type MediaReference = Pick<Attachment, 'key'> &
  Partial<Pick<Attachment, 'type' | 'mimeType' | 'fileName'>>;

export interface StreamSource {
  uri: string;
  headers: Record<string, string>;
}

async function downloadIntoCache(
  context: ClientContext,
  attachment: MediaReference,
  variant: MediaVariant,
  signal: AbortSignal,
): Promise<string> {
  const { files, media, createUuid } = context;
  const { key } = attachment;
  const cachedUri = await findCachedMedia(context, key, variant);
  if (cachedUri) return cachedUri;

  const temporaryPath = `temporary/${createUuid()}`;
  const hasProgress = variant === 'original';
  try {
    if (hasProgress) media.setProgress(key, 0);
    await runTransfer(context, {
      urlPath: getMediaPath(key, variant),
      signal,
      sendRequest: (request) => files.downloadFile(temporaryPath, request),
      onProgress(transferredBytes, totalBytes) {
        if (hasProgress && totalBytes > 0) media.setProgress(key, transferredBytes / totalBytes);
      },
    });
    throwIfCancelled(signal);
    const fileName = getCacheFileName(attachment, variant);
    const uri = await moveIntoCache(context, temporaryPath, { key, variant, fileName });
    media.uriChanged.next(key);
    return uri;
  } finally {
    if (hasProgress) media.clearProgress(key);
    await files.deletePath(temporaryPath);
  }
}

/** Returns a local URI, after a download if the file is not cached. Concurrent callers share one download. */
export function downloadMedia(
  context: ClientContext,
  attachment: MediaReference,
  variant: MediaVariant,
): Promise<string> {
  const { downloadByCacheId } = context.media;
  const id = getCacheId(attachment.key, variant);
  const runningDownload = downloadByCacheId.get(id);
  if (runningDownload?.abortController.signal.aborted) {
    return runningDownload.uri.catch(() => downloadMedia(context, attachment, variant));
  }
  if (runningDownload) return runningDownload.uri;

  const abortController = new AbortController();
  const uri = downloadIntoCache(context, attachment, variant, abortController.signal).finally(() =>
    downloadByCacheId.delete(id),
  );
  downloadByCacheId.set(id, { uri, abortController });
  return uri;
}

/** The download of the original rejects with a TransferCancelledError. */
export function cancelDownload({ media }: ClientContext, key: string): void {
  media.downloadByCacheId.get(getCacheId(key, 'original'))?.abortController.abort();
}

/** A player cannot refresh the access token, so a request for the first byte validates it first. */
export async function getStreamSource(context: ClientContext, key: string): Promise<StreamSource> {
  const urlPath = getMediaPath(key, 'original');
  await runTransfer(context, {
    urlPath,
    signal: new AbortController().signal,
    async sendRequest({ url, headers, signal }) {
      const { status } = await fetch(url, { headers: { ...headers, range: 'bytes=0-0' }, signal });
      return { status };
    },
    onProgress: () => undefined,
  });
  return {
    uri: context.serverUrl + urlPath,
    headers: { authorization: `Bearer ${context.api.getAccessToken()}` },
  };
}
