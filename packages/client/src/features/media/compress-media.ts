import { filter, firstValueFrom } from 'rxjs';
import type { ClientContext } from '../../client';
import { DeviceMediaError, getStoredFile } from './device-files';
import { copyAtomically } from './import-media';
import { getCompressedPath, type LocalMedia, type VideoQuality } from './local-media';

/** iOS stops the encoder of an app that leaves the foreground, so such a compression restarts when the app returns. */
async function compressWithRestart(
  context: ClientContext,
  uri: string,
  quality: VideoQuality,
): Promise<string> {
  const { compressVideo, isForeground } = context;
  const foregroundStates = new Set<boolean>();
  const subscription = isForeground.subscribe((state) => foregroundStates.add(state));
  try {
    return await compressVideo(uri, quality);
  } catch (error) {
    const wasInBackground = foregroundStates.has(false);
    if (!wasInBackground) throw error;
  } finally {
    subscription.unsubscribe();
  }
  await firstValueFrom(isForeground.pipe(filter(Boolean)));
  return compressWithRestart(context, uri, quality);
}

async function writeCompressedFile(
  context: ClientContext,
  sourcePath: string,
  quality: VideoQuality,
): Promise<void> {
  const { files } = context;
  const compressedPath = getCompressedPath(sourcePath, quality);
  // A resumed upload needs the same bytes, which a second compression does not guarantee.
  if (await files.findFile(compressedPath)) return;

  const source = await getStoredFile(files, sourcePath);
  const outputUri = await compressWithRestart(context, source.uri, quality).catch((error: unknown) => {
    throw new DeviceMediaError('compression_failed', `cannot compress ${sourcePath}`, { cause: error });
  });
  try {
    const isDiscarded = !(await files.findFile(sourcePath));
    if (!isDiscarded) await copyAtomically(context, outputUri, compressedPath);
  } finally {
    if (!files.findUnsentPath(outputUri)) await files.deleteSource(outputUri);
  }
}

/** Writes the file at getCompressedPath once. Videos are compressed one at a time: a phone has few encoders. */
export function compressFile(
  context: ClientContext,
  sourcePath: string,
  quality: VideoQuality,
): Promise<void> {
  const { compressionByPath } = context.media;
  const compressedPath = getCompressedPath(sourcePath, quality);
  const compression =
    compressionByPath.get(compressedPath) ??
    Promise.allSettled([...compressionByPath.values()])
      .then(() => writeCompressedFile(context, sourcePath, quality))
      .finally(() => compressionByPath.delete(compressedPath));
  compressionByPath.set(compressedPath, compression);
  return compression;
}

/** Starts to compress imported media that has a videoQuality. Its upload reuses the result. */
export function startCompression(context: ClientContext, { uri, videoQuality }: LocalMedia): void {
  const path = context.files.findUnsentPath(uri);
  if (!path || !videoQuality) return;
  compressFile(context, path, videoQuality).catch((error: unknown) => {
    // The upload compresses again, and shows a DeviceMediaError on its message.
    if (!(error instanceof DeviceMediaError)) context.reportError(error);
  });
}
