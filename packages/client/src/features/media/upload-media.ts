import { type Attachment, mediaEndpoints, type UploadRequest } from '@messenger/protocol';
import { hasErrorCode, NetworkError } from '../../api/errors';
import type { ClientContext } from '../../client';
import { compressFile } from './compress-media';
import { type FileRange, getStoredFile } from './device-files';
import { stageMedia } from './import-media';
import { getCompressedPath, type LocalMedia, type StagedFile, type StagedMedia } from './local-media';
import type { PendingUpload } from './media-state';
import { cacheSentMedia, deleteStagedMedia } from './release-media';
import {
  rejectOnCancel,
  runTransferWithToken,
  throwIfCancelled,
  TransferCancelledError,
} from './run-transfer';

/** A suspended iOS app starts no request, so it queues several at once. Each needs a temporary file. */
const BACKGROUND_BATCH_PART_COUNT = 16;

type UploadDetails = Omit<UploadRequest, 'sizeBytes'>;

async function uploadMissingParts(
  context: ClientContext,
  upload: PendingUpload,
  { key, path, sizeBytes }: StagedFile,
  details: UploadDetails,
): Promise<void> {
  const { api, files, media, isForeground } = context;
  const { partSizeBytes, uploadToken, missingParts } = await api.sendRequest(mediaEndpoints.startUpload, {
    params: { key },
    body: { ...details, sizeBytes },
  });
  const parts = missingParts.map(({ partIndex, path: urlPath }) => {
    const offset = partIndex * partSizeBytes;
    return { urlPath, range: { path, offset, sizeBytes: Math.min(partSizeBytes, sizeBytes - offset) } };
  });
  let sentBytes = parts.reduce((remainder, { range }) => remainder - range.sizeBytes, sizeBytes);
  function publishProgress(): void {
    if (key === upload.staged.key && sizeBytes > 0) media.setProgress(key, sentBytes / sizeBytes);
  }

  async function uploadPart({ urlPath, range }: { urlPath: string; range: FileRange }): Promise<void> {
    let countedBytes = 0;
    function countProgress(partBytes: number): void {
      sentBytes += partBytes - countedBytes;
      countedBytes = partBytes;
      publishProgress();
    }
    await runTransferWithToken(context, uploadToken, {
      urlPath,
      signal: upload.abortController.signal,
      sendRequest: ({ headers, ...request }) =>
        files.uploadRange(range, {
          ...request,
          headers: { ...headers, 'content-type': 'application/octet-stream' },
        }),
      onProgress: countProgress,
    });
    upload.storedPartCount += 1;
    countProgress(range.sizeBytes);
  }

  publishProgress();
  while (parts.length > 0) {
    await getStoredFile(files, path);
    const transfers = parts.splice(0, isForeground.value ? 1 : BACKGROUND_BATCH_PART_COUNT).map(uploadPart);
    // A failure is thrown only after the whole batch has ended, so that a retry repeats no running request.
    await Promise.allSettled(transfers);
    await Promise.all(transfers);
  }
}

async function uploadFile(
  context: ClientContext,
  upload: PendingUpload,
  file: StagedFile,
  details: UploadDetails,
): Promise<Attachment> {
  const { signal } = upload.abortController;
  const params = { key: file.key };
  try {
    throwIfCancelled(signal);
    await uploadMissingParts(context, upload, file, details);
    // The server holds each request while it processes the file, so this loop needs no delay.
    for (;;) {
      throwIfCancelled(signal);
      const response = context.api.sendRequest(mediaEndpoints.completeUpload, { params });
      const { attachment } = await rejectOnCancel(response, signal);
      if (attachment) return attachment;
    }
  } catch (error) {
    // The next attempt gets a new list of missing parts and a new uploadToken.
    if (!hasErrorCode(error, 'upload_incomplete', 'invalid_access_token')) throw error;
    throw new NetworkError(`upload ${file.key} has a missing part or an expired uploadToken`, {
      cause: error,
    });
  }
}

async function getCompressedFile(context: ClientContext, staged: StagedMedia): Promise<StagedFile> {
  if (!staged.videoQuality) return staged;
  await compressFile(context, staged.path, staged.videoQuality);
  const path = getCompressedPath(staged.path, staged.videoQuality);
  return { key: staged.key, path, sizeBytes: (await getStoredFile(context.files, path)).sizeBytes };
}

/** Compresses staged if it has a videoQuality, and sends the parts that the server does not have. Idempotent. */
export async function uploadStagedMedia(context: ClientContext, staged: StagedMedia): Promise<Attachment> {
  const { key, type, fileName, waveform, poster, overlay, videoEdits } = staged;
  await context.media.waitUntilRestored();
  const upload = context.media.uploadByKey.get(key);
  if (!upload) throw new TransferCancelledError(`upload ${key} has been released`);
  try {
    context.media.setProgress(key, 0);
    const file = await rejectOnCancel(getCompressedFile(context, staged), upload.abortController.signal);
    if (poster) await uploadFile(context, upload, poster, { type: 'photo' });
    if (overlay) await uploadFile(context, upload, overlay, { type: 'file' });
    return await uploadFile(context, upload, file, {
      type,
      fileName,
      waveform,
      posterKey: poster?.key,
      videoEdits,
    });
  } finally {
    context.media.clearProgress(key);
  }
}

/** Uploads without the outbox, so it throws if the server is unreachable. */
export async function uploadMedia(context: ClientContext, media: LocalMedia): Promise<Attachment> {
  const staged = await stageMedia(context, media);
  try {
    const attachment = await uploadStagedMedia(context, staged);
    await cacheSentMedia(context, staged);
    return attachment;
  } catch (error) {
    await deleteStagedMedia(context, staged);
    throw error;
  }
}
