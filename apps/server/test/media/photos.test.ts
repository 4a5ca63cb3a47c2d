import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { beforeAll, expect, it } from 'vitest';
import {
  countStoredFiles,
  createImage,
  createTestUser,
  downloadMedia,
  readCornerColors,
  setUpServer,
  uploadMedia,
} from '../support';

const server = setUpServer();
let user;
beforeAll(async () => {
  user = await createTestUser(server);
});

async function convertImage(image, variant?) {
  const attachment = await uploadMedia(user, { content: image.toBuffer(), fileName: 'wrong-extension.bmp' });
  return { attachment, ...(await downloadMedia(server, user, attachment.key, { variant })) };
}

function createQuadrantImage() {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 255]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(64, 32, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

function createNoiseImage(side) {
  return sharp(randomBytes(side * side * 3), { raw: { width: side, height: side, channels: 3 } });
}

it.each([
  [1, 64, 'red green blue white'],
  [2, 64, 'green red white blue'],
  [3, 64, 'white blue green red'],
  [4, 64, 'blue white red green'],
  [5, 32, 'red blue green white'],
  [6, 32, 'blue red white green'],
  [7, 32, 'white green blue red'],
  [8, 32, 'green white red blue'],
])('makes EXIF orientation %i upright', async (orientation, expectedWidth, expectedColors) => {
  const { attachment, content } = await convertImage(
    createQuadrantImage().withMetadata({ orientation }).jpeg(),
  );

  expect(attachment.width).toBe(expectedWidth);
  expect(await readCornerColors(content)).toEqual(expectedColors.split(' '));
});

it.each([
  ['CMYK JPEG', (image) => image.toColourspace('cmyk').jpeg()],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
  ['Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
  ['16-bit PNG', (image) => image.toColourspace('rgb16').png()],
  ['GIF', (image) => image.gif()],
  ['WebP', (image) => image.webp()],
])('converts a %s to an sRGB JPEG', async (_format, encodeImage) => {
  const { content } = await convertImage(encodeImage(createQuadrantImage()));

  expect(await sharp(content).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb', hasProfile: false });
  expect(await readCornerColors(content)).toEqual(['red', 'green', 'blue', 'white']);
});

it('makes transparent pixels white', async () => {
  const { content } = await convertImage(createImage(8, 8, 'transparent').png());

  expect(await readCornerColors(content)).toEqual(Array(4).fill('white'));
});

it('removes the location', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' } });

  const { content } = await convertImage(image.jpeg());

  expect((await sharp(content).metadata()).exif).toBeUndefined();
});

it('stores only the converted photo with its thumbnail', async () => {
  const fileCount = countStoredFiles(server);

  await uploadMedia(user);

  expect(countStoredFiles(server)).toBe(fileCount + 2);
});

it.each([
  [12_000, 40],
  [1, 1],
])('keeps the dimensions %i x %i', async (width, height) => {
  expect((await convertImage(createImage(width, height).jpeg())).attachment).toMatchObject({ width, height });
});

it('computes a placeholder with the color of the photo', async () => {
  const { attachment } = await convertImage(createImage(40, 20, 'blue').jpeg());

  const { r, b } = thumbHashToAverageRGBA(Buffer.from(attachment.placeholder, 'base64'));
  expect([r, b].map(Math.round)).toEqual([0, 1]);
});

it('keeps the thumbnail of incompressible content under 1 MB', async () => {
  const { content } = await convertImage(createNoiseImage(900).jpeg(), 'thumbnail');

  expect((await sharp(content).metadata()).width).toBe(800);
  expect(content.length).toBeLessThan(1_000_000);
});

it.each(['jpeg', 'png', 'webp', 'gif'])('refuses a truncated %s', async (format) => {
  const content = await createNoiseImage(64).toFormat(format).toBuffer();

  await expect(uploadMedia(user, { content: content.subarray(0, content.length / 2) })).rejects.toThrow(
    'invalid_media',
  );
});

it.each([
  ['an empty file', ''],
  ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>'],
])('refuses %s', async (_description, text) => {
  await expect(uploadMedia(user, { content: Buffer.from(text) })).rejects.toThrow('invalid_media');
});

it('refuses too many pixels from the header alone', async () => {
  const content = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = content.indexOf(Buffer.from([0xff, 0xc0]));
  content.writeUInt16BE(20_000, frameHeaderOffset + 5);
  content.writeUInt16BE(20_000, frameHeaderOffset + 7);

  await expect(uploadMedia(user, { content })).rejects.toThrow('too_many_pixels');
});
