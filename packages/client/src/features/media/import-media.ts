import { assertSizeAllowed, type AttachmentType } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { DeviceMediaError, getStoredFile, type StoredFile } from './device-files';
import { findExtension, getMimeTypeExtension } from './file-names';
import {
  listDerivedPaths,
  type LocalMedia,
  type StagedFile,
  type StagedMedia,
  stagedMediaSchema,
} from './local-media';

/** What an unsent attachment reports until the server has inspected its bytes. */
const MIME_TYPE_BY_TYPE: Record<AttachmentType, string> = {
  photo: 'image/jpeg',
  video: 'video/mp4',
  circle: 'video/mp4',
  voice: 'audio/mp4',
  file: 'application/octet-stream',
};

/** Throws if the file is missing or over the size limit of its type. */
export async function validateMedia(
  { files }: ClientContext,
  { type, uri }: Pick<LocalMedia, 'type' | 'uri'>,
): Promise<void> {
  const sizeBytes = await files.findSourceSize(uri);
  if (sizeBytes === null) throw new DeviceMediaError('file_missing', `the uri of a ${type} is not readable`);
  assertSizeAllowed({ type, sizeBytes });
}

/** A file appears at path only when it is complete. */
export async function copyAtomically(
  { files, createUuid }: ClientContext,
  uri: string,
  path: string,
): Promise<void> {
  const temporaryPath = `temporary/${createUuid()}`;
  try {
    await files.copySource(uri, temporaryPath);
    await files.moveFile(temporaryPath, path);
  } finally {
    await files.deletePath(temporaryPath);
  }
}

async function importFile(
  context: ClientContext,
  type: AttachmentType,
  uri: string,
): Promise<StoredFile & { path: string }> {
  const { files, media, createUuid } = context;
  await media.waitUntilRestored();
  await validateMedia(context, { type, uri });
  let path = files.findUnsentPath(uri);
  if (!path) {
    path = `unsent/${createUuid()}${findExtension(uri) ?? getMimeTypeExtension(MIME_TYPE_BY_TYPE[type])}`;
    await copyAtomically(context, uri, path);
  }
  return { ...(await getStoredFile(files, path)), path };
}

/** Copies media into the app's storage, unless it is there. The next launch deletes it if it was not queued. */
export async function importMedia(context: ClientContext, media: LocalMedia): Promise<LocalMedia> {
  const { type, uri, posterUri, videoEdits } = media;
  const imported = { ...media, uri: (await importFile(context, type, uri)).uri };
  if (posterUri) imported.posterUri = (await importFile(context, 'photo', posterUri)).uri;
  if (videoEdits?.overlayUri) {
    const overlay = await importFile(context, 'file', videoEdits.overlayUri);
    imported.videoEdits = { ...videoEdits, overlayUri: overlay.uri };
  }
  return imported;
}

/** Deletes imported media that will not be sent. Files that are queued or were never imported stay. */
export async function discardMedia({ files, media }: ClientContext, items: LocalMedia[]): Promise<void> {
  const uris = items.flatMap(({ uri, posterUri, videoEdits }) => [uri, posterUri, videoEdits?.overlayUri]);
  for (const uri of uris) {
    const path = uri && files.findUnsentPath(uri);
    if (!path || media.listStagedPaths().includes(path)) continue;
    for (const derivedPath of listDerivedPaths(path)) await files.deletePath(derivedPath);
  }
}

async function stageFile(context: ClientContext, type: AttachmentType, uri: string): Promise<StagedFile> {
  const key = context.createUuid();
  const { path, sizeBytes } = await importFile(context, type, uri);
  if (!context.media.listStagedPaths().includes(path)) return { key, path, sizeBytes };

  // Another upload owns path, and will move or delete it.
  const copyPath = `unsent/${key}${findExtension(path) ?? ''}`;
  await copyAtomically(context, uri, copyPath);
  return { key, path: copyPath, sizeBytes };
}

/** Imports media and assigns its keys. From then on, findCachedMedia finds it by its key. */
export async function stageMedia(context: ClientContext, media: LocalMedia): Promise<StagedMedia> {
  const { type, uri, posterUri, width, height, durationMs } = media;
  const { overlayUri, crop, rotation } = media.videoEdits ?? {};
  const file = await stageFile(context, type, uri);
  const overlay = overlayUri ? await stageFile(context, 'file', overlayUri) : undefined;
  const hasEdits = [overlay, crop, rotation].some(Boolean);
  // A value that does not match the schema would make the stored outbox unreadable.
  const staged = stagedMediaSchema.parse({
    ...media,
    ...file,
    mimeType: MIME_TYPE_BY_TYPE[type],
    width: width && Math.round(width),
    height: height && Math.round(height),
    durationMs: durationMs && Math.round(durationMs),
    poster: posterUri ? await stageFile(context, 'photo', posterUri) : undefined,
    overlay,
    videoEdits: hasEdits ? { overlayKey: overlay?.key, crop, rotation } : undefined,
  } satisfies StagedMedia);
  context.media.registerUpload(staged);
  return staged;
}
