import { randomBytes, randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';
import { Readable } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { afterAll, describe, expect, it } from 'vitest';
import { createConfiguredFileStore } from '../../src/adapters/configured-file-store';
import { testFileStoreContract } from '../media/file-store-contract';
import { startS3Server } from '../support/s3-server';

const MULTIPART_SIZE_BYTES = 11 * 1024 ** 2;

const s3Server = await startS3Server();
afterAll(() => s3Server.close());
const config = { ...s3Server.variables, MEDIA_DIRECTORY: tmpdir() };
const fileStore = await createConfiguredFileStore(config);

describe('the S3 FileStore', () => {
  testFileStoreContract(() => fileStore);

  it('stores a file that needs a multipart upload', async () => {
    const [path, content] = [randomUUID(), randomBytes(MULTIPART_SIZE_BYTES)];

    await fileStore.writeFile(path, Readable.from([content]));

    expect(content.equals(await readBuffer(fileStore.readFile(path)))).toBe(true);
  });

  it('aborts the multipart upload when the content throws', async () => {
    async function* generateContent() {
      yield Buffer.alloc(MULTIPART_SIZE_BYTES);
      throw new Error('connection lost');
    }

    await expect(fileStore.writeFile(randomUUID(), generateContent())).rejects.toThrow('connection lost');

    const { Uploads = [] } = await s3Server.client.listMultipartUploads({
      Bucket: s3Server.variables.S3_BUCKET,
    });
    expect(Uploads).toEqual([]);
  });

  it.each(['S3_BUCKET', 'S3_SECRET_ACCESS_KEY'])('refuses to start with an incorrect %s', async (name) => {
    const incorrectConfig = { ...config, [name]: 'incorrect' };

    await expect(createConfiguredFileStore(incorrectConfig)).rejects.toThrow('Cannot list S3_BUCKET');
  });
});
