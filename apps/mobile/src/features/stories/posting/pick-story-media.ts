import type { LocalMedia } from '@messenger/client';
import { isTooLongForStory } from '@messenger/protocol';
import { t } from '../../../i18n/translate';
import type { AppDependencies } from '../../../platform/app-dependencies';

/** Opens the gallery, and returns the selection without the videos that are too long. A toast explains those. */
export async function pickStoryMedia({
  mediaPicker,
  mediaProcessor,
  showToast,
}: Pick<AppDependencies, 'mediaPicker' | 'mediaProcessor' | 'showToast'>): Promise<LocalMedia[]> {
  const selection = await mediaPicker.pickFromGallery();
  const acceptedMedia: LocalMedia[] = [];
  for (const media of selection) {
    // The editor reports a video that cannot be decoded.
    const video = media.type === 'video' ? await mediaProcessor.readVideo(media.uri).catch(() => null) : null;
    if (!video || !isTooLongForStory(video.durationMs)) acceptedMedia.push(media);
  }
  if (acceptedMedia.length < selection.length) showToast(t('errors.video_too_long'), 'error');
  return acceptedMedia;
}
