import type { LocalMedia } from '@messenger/client';
import type { MediaProcessor } from '../../../platform/media-processor';
import { type Edits, hasEdits } from './edits';
import { createViewport, fitViewport, getBounds, type Rect, scaleSize, type Size } from './geometry';
import type { PreparedMedia } from './prepare-media';
import { buildLayers } from './scene';

export type Quality = 'standard' | 'high';

/** A limit on the area, unlike one on the longer side, keeps a panorama legible. */
const STANDARD_PIXEL_COUNT = 1920 * 1440;
const MAX_POSTER_SIZE = { width: 720, height: 720 };

function getStandardScale({ width, height }: Size): number {
  return Math.min(1, Math.sqrt(STANDARD_PIXEL_COUNT / (width * height)));
}

export async function compressPhoto(processor: MediaProcessor, photo: PreparedMedia): Promise<PreparedMedia> {
  const scale = getStandardScale(photo);
  return scale === 1 ? photo : { ...photo, ...(await processor.resizePhoto(photo, scaleSize(photo, scale))) };
}

/** Renders edits into a new file, at the resolution of photo. */
async function renderPhoto(
  processor: MediaProcessor,
  photo: PreparedMedia,
  edits: Edits,
): Promise<PreparedMedia> {
  const viewport = createViewport(edits.crop, edits.rotation, 1);
  const uri = await processor.renderScene({ viewport, background: photo, layers: buildLayers(edits) });
  return { ...photo, ...viewport.size, uri };
}

function normalizeCrop(crop: Rect, { width, height }: Size): Rect {
  return { x: crop.x / width, y: crop.y / height, width: crop.width / width, height: crop.height / height };
}

/** The server applies videoEdits to the frames. It makes the thumbnail from the poster, which is edited here. */
async function attachVideoEdits(
  processor: MediaProcessor,
  video: PreparedMedia,
  edits: Edits,
): Promise<LocalMedia> {
  const { crop, rotation } = edits;
  const layers = buildLayers(edits);
  const overlayViewport = createViewport(getBounds(video), 0, getStandardScale(video));
  const overlayUri =
    layers.length > 0 ? await processor.renderScene({ viewport: overlayViewport, layers }) : undefined;
  const posterUri =
    video.posterUri &&
    (await processor.renderScene({
      viewport: fitViewport(crop, rotation, MAX_POSTER_SIZE),
      background: { uri: video.posterUri, width: video.width, height: video.height },
      layers,
    }));
  const videoEdits = { overlayUri, crop: normalizeCrop(crop, video), rotation };
  return { ...video, ...createViewport(crop, rotation, 1).size, posterUri, videoEdits };
}

interface ExportRequest {
  source: PreparedMedia;
  edits: Edits;
  quality: Quality;
  /** The result of compressPhoto for source, if it was started in advance. */
  compressedPhoto?: Promise<PreparedMedia>;
}

/** Returns the media to send. It never waits for the compression of a video. */
export async function exportMedia(processor: MediaProcessor, request: ExportRequest): Promise<LocalMedia> {
  const { source, edits, quality, compressedPhoto } = request;
  const isEdited = hasEdits(edits, source);
  if (source.type === 'video') {
    const video = { ...source, videoQuality: quality };
    return isEdited ? attachVideoEdits(processor, video, edits) : video;
  }
  if (!isEdited) return quality === 'high' ? source : (compressedPhoto ?? compressPhoto(processor, source));
  const photo = await renderPhoto(processor, source, edits);
  return quality === 'high' ? photo : compressPhoto(processor, photo);
}
