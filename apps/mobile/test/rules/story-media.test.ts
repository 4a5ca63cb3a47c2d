import { pickStoryMedia } from '../../src/features/stories/posting/pick-story-media';

const PHOTO = { type: 'photo', uri: 'file:///photo.jpg' };
const VIDEO = { type: 'video', uri: 'file:///video.mp4' };

async function pickPhotoAndVideo(readVideo) {
  const toasts = [];
  const media = await pickStoryMedia({
    mediaPicker: { pickFromGallery: async () => [PHOTO, VIDEO] },
    mediaProcessor: { readVideo },
    showToast: (text) => toasts.push(text),
  });
  return { media, toasts };
}

it('accepts a video of 60 seconds', async () => {
  const result = await pickPhotoAndVideo(async () => ({ durationMs: 60_000 }));

  expect(result).toEqual({ media: [PHOTO, VIDEO], toasts: [] });
});

it('refuses a longer video as soon as it is picked', async () => {
  const result = await pickPhotoAndVideo(async () => ({ durationMs: 65_000 }));

  expect(result).toEqual({ media: [PHOTO], toasts: ['This video can be up to 60 seconds long.'] });
});

it('passes a video that cannot be decoded to the editor', async () => {
  const result = await pickPhotoAndVideo(() => Promise.reject(new Error('unsupported codec')));

  expect(result).toEqual({ media: [PHOTO, VIDEO], toasts: [] });
});
