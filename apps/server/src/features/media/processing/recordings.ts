import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import {
  ApiError,
  assertSizeAllowed,
  DURATION_TOLERANCE_MS,
  MAX_SHORT_VIDEO_DURATION_MS,
  type VideoEdits,
} from '@messenger/protocol';
import { assertOwnPhoto, resolveAttachmentsOfKind } from '../attachments';
import { readVariant } from '../downloads';
import { readParts } from '../parts';
import { getOwnUpload } from '../uploads';
import { extractFirstFrame, renderEdits } from './ffmpeg';
import {
  assertPixelCountAllowed,
  convertOverlay,
  createThumbnail,
  type Dimensions,
  type Thumbnail,
} from './images';
import { readDurationMs, readVideoDimensions, remuxToMp4 } from './remux';
import type { ConvertedMedia, ProcessingTask } from './task';

const MAX_EDITED_FRAME_PIXEL_COUNT = 8192 * 4320;

/** Returns the path of the MP4. */
async function remuxUpload(
  { services, upload, temporaryDirectory, signal }: ProcessingTask,
  mainTrackType: 'video' | 'audio',
): Promise<string> {
  const sourcePath = join(temporaryDirectory, 'source');
  const outputPath = join(temporaryDirectory, 'remuxed.mp4');
  await writeFile(sourcePath, readParts(services, upload), { signal });
  await remuxToMp4(sourcePath, outputPath, mainTrackType);
  return outputPath;
}

/** Returns the path of the PNG. */
async function writeOverlay(
  { services, upload, temporaryDirectory }: ProcessingTask,
  overlayKey: string,
  frame: Dimensions,
): Promise<string> {
  await resolveAttachmentsOfKind(services.database, upload.ownerId, [overlayKey], 'file');
  const overlay = await getOwnUpload(services.database, upload.ownerId, overlayKey);
  assertSizeAllowed({ type: 'photo', sizeBytes: overlay.request.sizeBytes });
  const { data } = await convertOverlay(await buffer(readParts(services, overlay)), frame);
  const path = join(temporaryDirectory, 'overlay.png');
  await writeFile(path, data);
  return path;
}

/** The thumbnail comes from the rendered video, because the client's poster can show what the edits hide. */
async function applyEdits(
  task: ProcessingTask,
  inputPath: string,
  edits: VideoEdits,
): Promise<{ path: string; thumbnail: Thumbnail }> {
  const frame = await readVideoDimensions(inputPath);
  assertPixelCountAllowed(frame, MAX_EDITED_FRAME_PIXEL_COUNT);
  const overlayPath = edits.overlayKey && (await writeOverlay(task, edits.overlayKey, frame));
  const outputPath = join(task.temporaryDirectory, 'edited.mp4');
  const posterPath = join(task.temporaryDirectory, 'poster.png');
  await renderEdits(task, { inputPath, overlayPath, outputPath, frame, edits });
  await extractFirstFrame(task, outputPath, posterPath);
  return { path: outputPath, thumbnail: await createThumbnail(await readFile(posterPath)) };
}

async function createPosterThumbnail({ services, upload }: ProcessingTask): Promise<Thumbnail | undefined> {
  const { posterKey } = upload.request;
  if (!posterKey) return undefined;
  await assertOwnPhoto(services.database, upload.ownerId, posterKey);
  const poster = await getOwnUpload(services.database, upload.ownerId, posterKey);
  return createThumbnail(await buffer(readVariant(services, poster, 'original')));
}

export async function convertVideo(task: ProcessingTask): Promise<ConvertedMedia> {
  const { type, videoEdits = {} } = task.upload.request;
  const remuxedPath = await remuxUpload(task, 'video');
  const durationMs = await readDurationMs(remuxedPath);
  if (type === 'circle' && durationMs > MAX_SHORT_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ApiError(
      'video_too_long',
      `durationMs ${durationMs} exceeds the limit of ${MAX_SHORT_VIDEO_DURATION_MS}`,
    );
  }
  const hasEdits = Object.values(videoEdits).some(Boolean);
  const { path, thumbnail } = hasEdits
    ? await applyEdits(task, remuxedPath, videoEdits)
    : { path: remuxedPath, thumbnail: await createPosterThumbnail(task) };
  return {
    path,
    thumbnail,
    properties: { mimeType: 'video/mp4', durationMs, ...(await readVideoDimensions(path)) },
  };
}

export async function convertVoice(task: ProcessingTask): Promise<ConvertedMedia> {
  const path = await remuxUpload(task, 'audio');
  const { waveform } = task.upload.request;
  return { path, properties: { mimeType: 'audio/mp4', durationMs: await readDurationMs(path), waveform } };
}
