import type { ClientContext } from '../../client';
import { findExtension, getCacheFileName } from './file-names';
import { getCompressedPath, listDerivedPaths, listStagedFiles, type StagedMedia } from './local-media';
import { moveIntoCache } from './media-cache';

/** Cancels the transfer of staged, and deletes its unsent files. */
export async function deleteStagedMedia({ files, media }: ClientContext, staged: StagedMedia): Promise<void> {
  media.uploadByKey.get(staged.key)?.abortController.abort();
  media.uploadByKey.delete(staged.key);
  const paths = listStagedFiles(staged).flatMap((file) => listDerivedPaths(file.path));
  for (const path of paths) await files.deletePath(path);
}

async function moveSentFiles(context: ClientContext, staged: StagedMedia): Promise<void> {
  const { files } = context;
  const { key, type, poster, videoQuality } = staged;
  // The local files still show what the server has cropped or drawn over.
  if (staged.videoEdits) return;

  const path = videoQuality ? getCompressedPath(staged.path, videoQuality) : staged.path;
  if (await files.findFile(path)) {
    const fileName =
      type === 'file' ? getCacheFileName(staged, 'original') : type + (findExtension(path) ?? '');
    await moveIntoCache(context, path, { key, variant: 'original', fileName, isSentPhoto: type === 'photo' });
  }
  if (poster && (await files.findFile(poster.path))) {
    const fileName = getCacheFileName(staged, 'thumbnail');
    await moveIntoCache(context, poster.path, { key, variant: 'thumbnail', fileName });
  }
}

/** Moves media that the server has accepted into the cache, so that its sender does not download it. */
export async function cacheSentMedia(context: ClientContext, staged: StagedMedia): Promise<void> {
  const { media, reportError } = context;
  const move = media.cacheMoveByKey.get(staged.key) ?? moveSentFiles(context, staged).catch(reportError);
  media.cacheMoveByKey.set(staged.key, move);
  await move;
  media.cacheMoveByKey.delete(staged.key);
  await deleteStagedMedia(context, staged);
  media.uriChanged.next(staged.key);
}
