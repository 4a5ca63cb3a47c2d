import { beforeAll, describe, expect, it } from 'vitest';
import {
  completeUpload,
  countStoredFiles,
  createImage,
  createTestUser,
  downloadMedia,
  readCornerColors,
  readMediaFixture,
  setUpServer,
  uploadMedia,
  uploadParts,
} from '../support';

const server = setUpServer({ FFMPEG_PATH: 'program-that-is-not-installed' });
let user;
beforeAll(async () => {
  user = await createTestUser(server);
});

function uploadFixture(type, fileName) {
  return uploadMedia(user, { type, content: readMediaFixture(fileName) });
}

describe.each([
  ['video', 'video.mp4', 1000],
  ['video', 'rotated-silent.mov', 1000],
  ['circle', 'browser-video.webm', 1000],
  ['circle', 'browser-video.mp4', 1000],
  ['voice', 'voice.m4a', 2000],
  ['voice', 'browser-voice.webm', 2000],
])('a %s from %s', (type, fileName, expectedDurationMs) => {
  let attachment, content;
  beforeAll(async () => {
    attachment = await uploadFixture(type, fileName);
    ({ content } = await downloadMedia(server, user, attachment.key));
  });

  it('has its true duration', () => {
    expect(Math.abs(attachment.durationMs - expectedDurationMs)).toBeLessThan(100);
  });

  it('is an MP4 with the index first', () => {
    expect(content.toString('latin1').match(/ftyp|moov|mdat/g)).toEqual(['ftyp', 'moov', 'mdat']);
  });

  it('has no location', () => {
    const locationPattern = /loci|\+48\.858/;

    expect(readMediaFixture(fileName).toString('latin1')).toMatch(locationPattern);
    expect(content.toString('latin1')).not.toMatch(locationPattern);
  });
});

it('reports the upright dimensions of a rotated video', async () => {
  expect(await uploadFixture('video', 'rotated-silent.mov')).toMatchObject({ width: 48, height: 64 });
});

it.each(['rising-frame-rate.mp4', 'falling-frame-rate.mp4'])(
  'sizes the index of %s by its frame count',
  async (fileName) => {
    expect((await uploadFixture('video', fileName)).sizeBytes).toBeLessThan(100_000);
  },
);

it('accepts a circle that is slightly longer than the limit', async () => {
  expect((await uploadFixture('circle', '61-seconds.mp4')).durationMs).toBe(61_000);
});

it('refuses a circle past the tolerance', async () => {
  await expect(uploadFixture('circle', '62-seconds.mp4')).rejects.toThrow('video_too_long');
});

it.each([
  ['a video without a video track', 'video', readMediaFixture('voice.m4a')],
  ['a voice message without an audio track', 'voice', readMediaFixture('rotated-silent.mov')],
  ['a video without its index', 'video', readMediaFixture('video.mp4').subarray(0, 2000)],
  ['PCM audio', 'voice', readMediaFixture('pcm.mov')],
  ['an empty video', 'video', Buffer.alloc(0)],
  ['a playlist', 'video', Buffer.from('#EXTM3U\n#EXTINF:1,\nsource\n#EXT-X-ENDLIST\n')],
])('refuses %s', async (_description, type, content) => {
  await expect(uploadMedia(user, { type, content })).rejects.toThrow('invalid_media');
});

it('makes the thumbnail of a video from its poster', async () => {
  const poster = await uploadMedia(user, { content: createImage(8, 8, 'green').png().toBuffer() });

  const { key } = await uploadMedia(user, { type: 'video', posterKey: poster.key });

  const { content } = await downloadMedia(server, user, key, { variant: 'thumbnail' });
  expect(await readCornerColors(content)).toEqual(Array(4).fill('green'));
});

it.each([
  ['poster', 'photo', (key) => ({ posterKey: key })],
  ['overlay', 'file', (key) => ({ videoEdits: { overlayKey: key } })],
])("refuses another user's upload as the %s", async (_name, type, buildFields) => {
  const { key } = await uploadMedia(await createTestUser(server), { type });

  await expect(uploadMedia(user, { type: 'video', ...buildFields(key) })).rejects.toThrow('media_not_found');
});

describe('without ffmpeg', () => {
  const editedVideo = { type: 'video', videoEdits: { rotation: 90 } };

  it('refuses a video with edits', async () => {
    await expect(uploadMedia(user, editedVideo)).rejects.toThrow('video_editing_unavailable');
  });

  it('deletes the unedited source', async () => {
    const fileCount = countStoredFiles(server);

    await completeUpload(user, await uploadParts(user, editedVideo));

    expect(countStoredFiles(server)).toBe(fileCount);
  });

  it('accepts edits that change nothing', async () => {
    expect((await uploadMedia(user, { type: 'video', videoEdits: { rotation: 0 } })).width).toBe(64);
  });
});
