import { execFileSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';
import {
  countStoredFiles,
  createImage,
  createTestUser,
  downloadMedia,
  readCornerColors,
  readMediaFixture,
  setUpServer,
  uploadMedia,
} from '../support';

const RIGHT_HALF = { x: 0.5, y: 0, width: 0.5, height: 1 };

const server = setUpServer();
let user;
beforeAll(async () => {
  user = await createTestUser(server);
});

async function renderVideo(videoEdits, fileName = 'video.mp4') {
  const attachment = await uploadMedia(user, {
    type: 'video',
    content: readMediaFixture(fileName),
    videoEdits,
  });
  const { content } = await downloadMedia(server, user, attachment.key);
  const frameArguments = '-v error -i pipe: -ss 0.8 -frames:v 1 -c:v png -f image2pipe pipe:'.split(' ');
  const colors = await readCornerColors(execFileSync('ffmpeg', frameArguments, { input: content }));
  return { ...attachment, boxes: content.toString('latin1'), colors: colors.join(' ') };
}

/** The overlay's top half is green, and its bottom half is transparent. */
async function uploadOverlay() {
  const content = createImage(10, 50, 'lime')
    .extend({ bottom: 50, background: 'transparent' })
    .png()
    .toBuffer();
  return (await uploadMedia(user, { type: 'file', content })).key;
}

it.each([
  [90, 48, 'red red blue blue'],
  [180, 64, 'blue red blue red'],
  [270, 48, 'blue blue red red'],
])('rotates clockwise by %i degrees', async (rotation, width, colors) => {
  expect(await renderVideo({ rotation })).toMatchObject({ width, colors });
});

it.each(['video.mp4', 'browser-video.webm', 'browser-video.mp4'])('crops %s', async (fileName) => {
  expect(await renderVideo({ crop: RIGHT_HALF }, fileName)).toMatchObject({
    width: 32,
    height: 48,
    colors: 'blue blue blue blue',
  });
});

it('crops the upright frame of a rotated, silent video', async () => {
  expect(await renderVideo({ crop: RIGHT_HALF }, 'rotated-silent.mov')).toMatchObject({
    width: 24,
    height: 64,
    colors: 'red red blue blue',
  });
});

it('draws the overlay before it crops or rotates', async () => {
  const { colors } = await renderVideo({ overlayKey: await uploadOverlay(), crop: RIGHT_HALF, rotation: 90 });

  expect(colors).toBe('blue green blue green');
});

it.each([
  ['the index first', /moov|mdat/g, ['moov', 'mdat']],
  ['an audio track', /mp4a/g, ['mp4a']],
  ['no location', /loci/g, []],
])('writes an MP4 with %s', async (_description, boxPattern, expectedBoxes) => {
  const { boxes } = await renderVideo({ rotation: 90 });

  expect(boxes.match(boxPattern) ?? []).toEqual(expectedBoxes);
});

it('makes the thumbnail from the edited video instead of the poster', async () => {
  const poster = await uploadMedia(user);

  const { key } = await uploadMedia(user, {
    type: 'video',
    posterKey: poster.key,
    videoEdits: { crop: RIGHT_HALF },
  });

  const { content } = await downloadMedia(server, user, key, { variant: 'thumbnail' });
  expect(await readCornerColors(content)).toEqual(Array(4).fill('blue'));
});

it('stores only the edited video with its thumbnail', async () => {
  const fileCount = countStoredFiles(server);

  await renderVideo({ crop: RIGHT_HALF });

  expect(countStoredFiles(server)).toBe(fileCount + 2);
});

it('refuses an overlay that is not an image', async () => {
  const { key } = await uploadMedia(user, { type: 'file' });

  await expect(renderVideo({ overlayKey: key })).rejects.toThrow('invalid_media');
});

it('refuses to edit a video whose frame exceeds 8,192 × 4,320 pixels', async () => {
  const inputArguments = '-v error -f lavfi -i color=size=8194x4320 -frames:v 1'.split(' ');
  const outputArguments = '-c:v libx264 -preset ultrafast -movflags empty_moov -f mp4 pipe:'.split(' ');
  const content = execFileSync('ffmpeg', [...inputArguments, ...outputArguments]);

  const upload = uploadMedia(user, { type: 'video', content, videoEdits: { rotation: 90 } });

  await expect(upload).rejects.toThrow('too_many_pixels');
});
