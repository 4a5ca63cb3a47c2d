import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import { createVideoThumbnail, getVideoMetaData } from 'react-native-compressor';
import type { Size } from '../features/media/editor/geometry';
import type { ImageFile, Scene } from '../features/media/editor/scene';
import { readImageFormat } from './image-format';
import { measureText, renderScene } from './skia-renderer';

const CONVERSION_QUALITY = 0.92;
const RESIZE_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };

/** Every size is that of the upright image. New files are in the system's cache directory. */
export interface MediaProcessor {
  /** Returns a JPEG copy of a format that the server cannot decode, such as HEIC, and otherwise uri itself. */
  readPhoto: (uri: string) => Promise<ImageFile>;
  readVideo: (uri: string) => Promise<Size & { durationMs: number; posterUri: string }>;
  /** Keeps transparency. Returns a GIF unchanged, to keep its animation. */
  resizePhoto: (photo: ImageFile, size: Size) => Promise<ImageFile>;
  /** Returns the URI of a new image without metadata. A scene without a background becomes a transparent PNG. */
  renderScene: (scene: Scene) => Promise<string>;
  /** Returns the width of one line in the bold system font. */
  measureText: (text: string, fontSize: number) => number;
}

/** Decodes uri, resized if size is given, and frees the bitmap as soon as processImage has finished. */
async function decodeImage(
  uri: string,
  size: Size | null,
  processImage: (image: ImageRef) => ImageFile | Promise<ImageFile>,
): Promise<ImageFile> {
  const context = ImageManipulator.manipulate(uri);
  if (size) context.resize(size);
  const image = await context.renderAsync().finally(() => context.release());
  try {
    const result = await processImage(image);
    return { uri: result.uri, width: result.width, height: result.height };
  } finally {
    image.release();
  }
}

export const nativeMediaProcessor: MediaProcessor = {
  async readPhoto(uri) {
    if (readImageFormat(uri)) return decodeImage(uri, null, ({ width, height }) => ({ uri, width, height }));
    return decodeImage(uri, null, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: CONVERSION_QUALITY }),
    );
  },
  async readVideo(uri) {
    const [poster, metadata] = await Promise.all([createVideoThumbnail(uri), getVideoMetaData(uri)]);
    // The metadata ignores the track's rotation. The poster is upright, but iOS scales it down.
    const longSide = Math.max(metadata.width, metadata.height);
    const shortSide = Math.min(metadata.width, metadata.height);
    const isLandscape = poster.width >= poster.height;
    return {
      width: isLandscape ? longSide : shortSide,
      height: isLandscape ? shortSide : longSide,
      durationMs: Math.round(metadata.duration * 1000),
      // iOS returns a path, and Android a URI.
      posterUri: poster.path.replace(/^\//, 'file:///'),
    };
  },
  async resizePhoto(photo, size) {
    const format = readImageFormat(photo.uri) ?? 'jpeg';
    if (format === 'gif') return photo;
    return decodeImage(photo.uri, size, (image) =>
      image.saveAsync({ format: SAVE_FORMATS[format], compress: RESIZE_QUALITY }),
    );
  },
  renderScene,
  measureText,
};
