import { type Client, discardMedia, importMedia, type LocalMedia } from '@messenger/client';
import { ApiError } from '@messenger/protocol';
import type { MediaProcessor } from '../../../platform/media-processor';
import type { Size } from './geometry';

/** An imported photo or video with its upright size. A video also has a poster. */
export type PreparedMedia = LocalMedia & Size;

async function decodeMedia(processor: MediaProcessor, media: LocalMedia): Promise<PreparedMedia> {
  try {
    const readMedia = media.type === 'video' ? processor.readVideo : processor.readPhoto;
    return { ...media, ...(await readMedia(media.uri)) };
  } catch (error) {
    throw new ApiError('invalid_media', `cannot decode ${media.uri}`, { cause: error });
  }
}

/** The caller sends or discards the result. */
export async function prepareMedia(
  client: Client,
  processor: MediaProcessor,
  media: LocalMedia,
): Promise<PreparedMedia> {
  // The import checks the size limits, so an oversized file is never decoded.
  const original = await importMedia(client, media);
  try {
    const prepared = await decodeMedia(processor, original);
    if (prepared.uri === original.uri) return prepared;
    const converted = await importMedia(client, prepared);
    await discardMedia(client, [original]);
    return { ...prepared, ...converted };
  } catch (error) {
    await discardMedia(client, [original]);
    throw error;
  }
}
