import { randomBytes } from 'node:crypto';
import { PART_SIZE_BYTES } from '@messenger/server/src/features/media/parts';
import { readMediaFixture } from '@messenger/server/test/support/test-media';
import { expect } from 'vitest';
import { type LocalMedia, sendMedia } from '../../src';
import { listMessages } from './device-state';
import { createFile } from './media-files';
import type { TestDevice } from './test-device';

export const PART_REQUEST = /^PUT .*\/parts\//;
export const DOWNLOAD_REQUEST = /^GET \/media\//;

export async function createVideo(device: TestDevice, fields: Partial<LocalMedia> = {}) {
  return createFile(device, readMediaFixture('video.mp4'), { type: 'video', ...fields });
}

export async function createVoice(device: TestDevice) {
  return createFile(device, readMediaFixture('voice.m4a'), { type: 'voice', waveform: [0, 255] });
}

/** Resolves with the chat's first message, once the server has stored it. */
export async function waitForSentMessage(device: TestDevice, chatId: string) {
  await expect.poll(async () => (await listMessages(device, chatId))[0]).toMatchObject({ seq: 1 });
  return (await listMessages(device, chatId))[0];
}

export async function sendAttachment(device: TestDevice, chatId: string, media: LocalMedia) {
  await sendMedia(device.client, chatId, [media]);
  const message = await waitForSentMessage(device, chatId);
  await expect.poll(() => device.files.listUnsentPaths()).toEqual([]);
  return { message, attachment: message.attachments[0] };
}

/** Queues a file, and holds the request of its second part. */
export async function holdUpload(device: TestDevice, chatId: string, partCount: number) {
  const content = randomBytes(partCount * PART_SIZE_BYTES);
  const heldPart = device.proxy.holdNextPacket('request', /\/parts\/1$/);
  await sendMedia(device.client, chatId, [createFile(device, content)], { caption: 'upload' });
  const [message] = await listMessages(device, chatId);
  return { ...(await heldPart), content, message, key: message.attachments[0].key };
}

export async function expectFailureCode(device: TestDevice, chatId: string, failureCode: string) {
  await expect
    .poll(async () => (await listMessages(device, chatId))[0])
    .toMatchObject({ status: 'failed', failureCode });
}
