import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import sharp from 'sharp';

const VIDEO_SIZE = { width: 160, height: 90 };

export async function writeImage(directory, { width, height }) {
  const path = join(directory, `${randomUUID()}.png`);
  await sharp({ create: { width, height, channels: 3, background: 'teal' } }).toFile(path);
  return pathToFileURL(path).href;
}

export function createFakeMediaPicker() {
  const getSelection = async () => picker.selection;
  const picker = {
    /** What the user picks or captures next. */
    selection: [],
    isCameraGranted: true,
    pickFromGallery: getSelection,
    pickSquarePhoto: getSelection,
    pickFiles: getSelection,
    captureMedia: getSelection,
    requestCameraPermission: async () => picker.isCameraGranted,
  };
  return picker;
}

/** Writes blank images of the requested size, and records the scene that each one stands for. */
export function createFakeMediaProcessor() {
  const processor = {
    /** A test sets it to its device's directory. */
    outputDirectory: undefined,
    sceneByUri: new Map(),
    async readPhoto(uri) {
      const { width, height } = await sharp(fileURLToPath(uri)).metadata();
      return { uri, width, height };
    },
    readVideo: async () => ({
      ...VIDEO_SIZE,
      durationMs: 1000,
      posterUri: await writeImage(processor.outputDirectory, VIDEO_SIZE),
    }),
    resizePhoto: async (_photo, size) => ({
      ...size,
      uri: await writeImage(processor.outputDirectory, size),
    }),
    async renderScene(scene) {
      const uri = await writeImage(processor.outputDirectory, scene.viewport.size);
      processor.sceneByUri.set(uri, scene);
      return uri;
    },
    measureText: (text, fontSize) => text.length * fontSize * 0.5,
  };
  return processor;
}

export function createFakeIncomingShare() {
  const share = {
    items: [],
    getItemCount: () => share.items.length,
    readItems: async () => [...share.items],
    clearItems() {
      for (const { uri } of share.items.splice(0)) rmSync(fileURLToPath(uri));
    },
  };
  return share;
}
