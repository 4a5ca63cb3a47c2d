import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { getMediaPath, mediaEndpoints } from '@messenger/protocol';
import sharp from 'sharp';

const FIXTURE_NAME_BY_TYPE = { video: 'video.mp4', circle: 'video.mp4', voice: 'voice.m4a' };

export function readMediaFixture(fileName) {
  return readFileSync(new URL(`../media/fixtures/${fileName}`, import.meta.url));
}

/** Returns a sharp pipeline of a single color. */
export function createImage(width = 40, height = 20, background = 'red') {
  return sharp({ create: { width, height, channels: 4, background } });
}

function createDefaultContent(type) {
  if (type === 'photo') return createImage().jpeg().toBuffer();
  return type === 'file' ? Buffer.from('File content') : readMediaFixture(FIXTURE_NAME_BY_TYPE[type]);
}

/** Returns `{ key, partSizeBytes, uploadToken, missingParts }`. */
export async function startUpload(user, { key = randomUUID(), ...fields } = {}) {
  const body = { type: 'file', sizeBytes: 1, ...fields };
  return { key, ...(await user.callEndpoint(mediaEndpoints.startUpload, { params: { key }, body })) };
}

export function sendPart(user, { path }, body) {
  return user.sendRawRequest('PUT', path, { body, headers: { 'content-type': 'application/octet-stream' } });
}

/** Stores every part without completing the upload. Returns the key. content defaults to a valid sample of type. */
export async function uploadParts(user, { type = 'photo', content, ...fields } = {}) {
  const bytes = await (content ?? createDefaultContent(type));
  const { key, partSizeBytes, missingParts } = await startUpload(user, {
    type,
    sizeBytes: bytes.length,
    ...fields,
  });
  for (const part of missingParts) {
    const offset = part.partIndex * partSizeBytes;
    await sendPart(user, part, bytes.subarray(offset, offset + partSizeBytes));
  }
  return key;
}

/** Returns the final `{ status, body, errorCode }`. */
export async function completeUpload(user, key) {
  const response = await user.sendRequest(mediaEndpoints.completeUpload, { params: { key } });
  return response.body.attachment === null ? completeUpload(user, key) : response;
}

/** Returns the attachment, and throws if the server rejects it. options holds content and UploadRequest fields. */
export async function uploadMedia(user, options?) {
  const { attachment, error } = (await completeUpload(user, await uploadParts(user, options))).body;
  if (error) throw new Error(`completeUpload returned ${error.code}: ${error.message}`);
  return attachment;
}

/** Uploads media and sends it to chatId. Returns `{ key, message }`. */
export async function sendMediaMessage(user, chatId, options?) {
  const { key, type } = await uploadMedia(user, options);
  return {
    key,
    message: await user.sendMessage({ chatId, kind: type, text: undefined, attachmentKeys: [key] }),
  };
}

/** Returns `{ status, headers, content }`. */
export async function downloadMedia(server, user, key, { variant = 'original', headers } = {}) {
  const response = await fetch(server.url + getMediaPath(key, variant), {
    headers: { authorization: `Bearer ${user.accessToken}`, ...headers },
  });
  const content = Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: Object.fromEntries(response.headers), content };
}

export function countStoredFiles(server) {
  const entries = readdirSync(server.context.config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).length;
}

/** Returns the nearest primary color of the top left, top right, bottom left and bottom right pixels. */
export async function readCornerColors(image) {
  const { data, info } = await sharp(image).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  return [0, width - 1, (height - 1) * width, height * width - 1].map((pixelIndex) => {
    const channels = [...data.subarray(pixelIndex * 3, pixelIndex * 3 + 3)];
    if (Math.min(...channels) > 240) return 'white';
    return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
  });
}
