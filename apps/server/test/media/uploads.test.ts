import { randomBytes, randomUUID } from 'node:crypto';
import { deflateRawSync } from 'node:zlib';
import { MAX_FILE_BYTES, MAX_PHOTO_BYTES, mediaEndpoints } from '@messenger/protocol';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { PART_SIZE_BYTES } from '../../src/features/media/parts';
import { MAX_UNFINISHED_UPLOAD_BYTES, MAX_UNFINISHED_UPLOAD_COUNT } from '../../src/features/media/uploads';
import {
  completeUpload,
  countStoredFiles,
  createTestUser,
  downloadMedia,
  sendPart,
  setUpServer,
  startUpload,
  uploadMedia,
  uploadParts,
} from '../support';

const server = setUpServer();
let user;
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(() => vi.restoreAllMocks());

function simulateFullDisk() {
  const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  vi.spyOn(server.context.fileStore, 'writeFile').mockRejectedValueOnce(error);
}

/** The compressed data of its only entry has a trailing byte. */
function createDamagedZip() {
  const name = Buffer.from('mimetype');
  const data = Buffer.concat([deflateRawSync('text'), Buffer.from([1])]);
  const header = Buffer.alloc(30);
  header.write('PK\x03\x04');
  const deflateMethod = 8;
  header.writeUInt16LE(deflateMethod, 8);
  header.writeUInt32LE(data.length, 18);
  header.writeUInt16LE(name.length, 26);
  return Buffer.concat([header, name, data]);
}

describe('starting an upload', () => {
  it.each([
    ['file', MAX_FILE_BYTES, 'file_too_large'],
    ['video', MAX_FILE_BYTES, 'file_too_large'],
    ['photo', MAX_PHOTO_BYTES, 'photo_too_large'],
  ])('refuses a %s over %i bytes', async (type, maxBytes, expectedCode) => {
    await expect(startUpload(user, { type, sizeBytes: maxBytes + 1 })).rejects.toThrow(expectedCode);
  });

  it('lists only the missing parts when resumed', async () => {
    const sizeBytes = 2 * PART_SIZE_BYTES + 1;
    const { key, missingParts } = await startUpload(user, { sizeBytes });
    await sendPart(user, missingParts[2], 'a');

    expect((await startUpload(user, { key, sizeBytes })).missingParts).toEqual(missingParts.slice(0, 2));
  });

  it('discards the stored parts when resumed with another size', async () => {
    const key = await uploadParts(user, { type: 'file' });

    expect((await startUpload(user, { key, sizeBytes: 2 })).missingParts).toHaveLength(1);
  });

  it('leaves a completed upload unchanged', async () => {
    const attachment = await uploadMedia(user);

    expect(await uploadMedia(user, { key: attachment.key, type: 'file' })).toEqual(attachment);
  });

  it('restarts an upload that failed', async () => {
    const key = await uploadParts(user, { content: Buffer.from('not a photo') });
    await completeUpload(user, key);

    expect(await uploadMedia(user, { key })).toMatchObject({ key, type: 'photo' });
  });

  it('gives a key to one of several users who start it concurrently', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, () => createTestUser(server)));
    const request = { params: { key: randomUUID() }, body: { type: 'file', sizeBytes: 1 } };

    const responses = await Promise.all(
      users.map((uploader) => uploader.sendRequest(mediaEndpoints.startUpload, request)),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 404, 404, 404, 404]);
  });

  it.each([
    ['count', MAX_UNFINISHED_UPLOAD_COUNT, 1],
    ['size', MAX_UNFINISHED_UPLOAD_BYTES / MAX_FILE_BYTES, MAX_FILE_BYTES],
  ])('limits the total %s of unfinished uploads', async (_name, allowedCount, sizeBytes) => {
    const results = await Promise.allSettled(
      Array.from({ length: allowedCount + 1 }, () => startUpload(user, { sizeBytes })),
    );

    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      expect.stringContaining('too_many_uploads'),
    ]);
  });
});

describe('storing a part', () => {
  it.each([
    [9, 'validation_failed'],
    [11, 'payload_too_large'],
    [1_000_000, 'payload_too_large'],
  ])('stores nothing of %i bytes when 10 were declared', async (sizeBytes, expectedCode) => {
    const { missingParts } = await startUpload(user, { sizeBytes: 10 });
    const fileCount = countStoredFiles(server);

    expect((await sendPart(user, missingParts[0], Buffer.alloc(sizeBytes))).errorCode).toBe(expectedCode);
    expect(countStoredFiles(server)).toBe(fileCount);
  });

  it('refuses a partIndex past the declared size', async () => {
    const { key } = await startUpload(user);

    expect((await sendPart(user, { path: `/uploads/${key}/parts/1` }, 'a')).errorCode).toBe(
      'validation_failed',
    );
  });

  it('does not change a completed file', async () => {
    const { key } = await uploadMedia(user, { type: 'file', content: Buffer.from('first') });

    await sendPart(user, { path: `/uploads/${key}/parts/0` }, 'other');

    expect(String((await downloadMedia(server, user, key)).content)).toBe('first');
  });

  it('keeps one copy of a part that is sent twice at once', async () => {
    const { missingParts } = await startUpload(user);
    const fileCount = countStoredFiles(server);

    await Promise.all([sendPart(user, missingParts[0], 'a'), sendPart(user, missingParts[0], 'a')]);

    expect(countStoredFiles(server)).toBe(fileCount + 1);
  });

  it('returns storage_full when the disk is full', async () => {
    const { missingParts } = await startUpload(user);
    simulateFullDisk();

    expect((await sendPart(user, missingParts[0], 'a')).errorCode).toBe('storage_full');
  });
});

describe('an upload token', () => {
  async function sendWithToken(uploadToken, method, path) {
    const headers = { authorization: `Bearer ${uploadToken}` };
    return (await user.sendRawRequest(method, path, { body: '1', headers })).status;
  }

  it('authorizes a part', async () => {
    const { uploadToken, missingParts } = await startUpload(user);

    expect(await sendWithToken(uploadToken, 'PUT', missingParts[0].path)).toBe(200);
  });

  it('authorizes no other route', async () => {
    const { uploadToken, key } = await startUpload(user);

    expect(await sendWithToken(uploadToken, 'POST', `/uploads/${key}/completion`)).toBe(401);
  });

  it('ends with its session', async () => {
    const { uploadToken, missingParts } = await startUpload(user);

    await server.context.database.deleteFrom('sessions').where('userId', '=', user.id).execute();

    expect(await sendWithToken(uploadToken, 'PUT', missingParts[0].path)).toBe(401);
  });
});

describe('completing an upload', () => {
  it('returns upload_incomplete while a part is missing', async () => {
    const { key } = await startUpload(user);

    expect((await completeUpload(user, key)).errorCode).toBe('upload_incomplete');
  });

  it.each([0, PART_SIZE_BYTES, PART_SIZE_BYTES + 1])(
    'keeps a file of %i bytes identical',
    async (sizeBytes) => {
      const content = randomBytes(sizeBytes);
      const { key } = await uploadMedia(user, { type: 'file', content });

      expect((await downloadMedia(server, user, key)).content.equals(content)).toBe(true);
    },
  );

  it('detects the type of a file from its content', async () => {
    const attachment = await uploadMedia(user, {
      type: 'file',
      fileName: 'a.jpg',
      content: Buffer.from('%PDF-1.4\n'),
    });

    expect(attachment.mimeType).toBe('application/pdf');
  });

  it('accepts a damaged archive as a file', async () => {
    expect(await uploadMedia(user, { type: 'file', content: createDamagedZip() })).toMatchObject({
      type: 'file',
    });
  });

  it('returns one attachment to concurrent requests', async () => {
    const key = await uploadParts(user);

    const [first, second] = await Promise.all([completeUpload(user, key), completeUpload(user, key)]);

    expect(first.body.attachment.key).toBe(key);
    expect(second).toEqual(first);
  });

  it('repeats the error of a failed upload', async () => {
    const key = await uploadParts(user, { content: Buffer.from('not a photo') });
    await completeUpload(user, key);

    expect((await completeUpload(user, key)).errorCode).toBe('invalid_media');
  });

  it('processes the stored parts again after an interrupted attempt', async () => {
    const key = await uploadParts(user);
    simulateFullDisk();
    expect((await completeUpload(user, key)).errorCode).toBe('storage_full');

    expect((await completeUpload(user, key)).body.attachment.key).toBe(key);
  });
});
