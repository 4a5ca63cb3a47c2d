import { ApiError } from '@messenger/protocol';
import sharp, { type OutputInfo, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { rethrowDecodingError } from '../media-errors';
import { detectMimeType } from './mime-type';

const MAX_PIXEL_COUNT = 128_000_000;
const MAX_PHOTO_SIDE_PIXELS = 16_384;
const MAX_THUMBNAIL_SIDE_PIXELS = 800;
const MAX_THUMBHASH_SIDE_PIXELS = 64;

export interface Dimensions {
  width: number;
  height: number;
}

export interface Thumbnail {
  content: Buffer;
  placeholder: string;
}

interface EncodedImage {
  data: Buffer;
  info: OutputInfo;
}

export function assertPixelCountAllowed({ width, height }: Dimensions, maxPixelCount: number): void {
  if (width * height > maxPixelCount) {
    throw new ApiError(
      'too_many_pixels',
      `${width} x ${height} exceeds the limit of ${maxPixelCount} pixels`,
    );
  }
}

function limitSides(image: Sharp, maxSidePixels: number): Sharp {
  return image.resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes untrusted content. sharp's output is sRGB and has no metadata. */
async function convertImage(content: Buffer, configure: (image: Sharp) => Sharp): Promise<EncodedImage> {
  try {
    // sharp would also render SVG, whose cost is not bounded by its pixel count.
    const mimeType = await detectMimeType(content);
    if (!mimeType.startsWith('image/')) throw new Error(`content of type ${mimeType} is not a raster image`);
    const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
    assertPixelCountAllowed(await image.metadata(), MAX_PIXEL_COUNT);
    return await configure(image).toBuffer({ resolveWithObject: true });
  } catch (error) {
    return rethrowDecodingError(error);
  }
}

/** Returns an upright JPEG. Transparent pixels become white, and an animation becomes its first frame. */
export function convertPhoto(content: Buffer): Promise<EncodedImage> {
  return convertImage(content, (image) =>
    limitSides(image, MAX_PHOTO_SIDE_PIXELS).flatten({ background: 'white' }).jpeg({ quality: 87 }),
  );
}

/** Returns a PNG that is stretched to the frame's dimensions. */
export function convertOverlay(content: Buffer, { width, height }: Dimensions): Promise<EncodedImage> {
  return convertImage(content, (image) => image.resize(width, height, { fit: 'fill' }).png());
}

export async function createThumbnail(photo: Buffer): Promise<Thumbnail> {
  const content = await limitSides(sharp(photo), MAX_THUMBNAIL_SIDE_PIXELS).jpeg().toBuffer();
  const { data, info } = await limitSides(sharp(content), MAX_THUMBHASH_SIDE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    content,
    placeholder: Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64'),
  };
}
