import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { LocalMedia } from '../../src';
import type { TestDevice } from './test-device';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWP4z8AAAAMBAQCc479ZAAAAAElFTkSuQmCC',
  'base64',
);

/** Writes a file outside the app's storage, as a picker does. */
export function createFile(
  device: TestDevice,
  content: Buffer | string = 'content',
  fields: Partial<LocalMedia> = {},
): LocalMedia {
  const path = join(device.directory, randomUUID());
  writeFileSync(path, content);
  return { type: 'file', uri: pathToFileURL(path).href, ...fields };
}

export function createPhoto(device: TestDevice) {
  return createFile(device, ONE_PIXEL_PNG, { type: 'photo', width: 1, height: 1 });
}

export function readUri(uri: string) {
  return readFileSync(fileURLToPath(uri));
}

/** Returns the names of the files in the app's media storage. */
export function listStoredFiles(device: TestDevice) {
  const directory = join(device.directory, 'media');
  const entries = existsSync(directory)
    ? readdirSync(directory, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}
