import { Readable } from 'node:stream';
import { paginateListObjectsV2, S3, type S3ClientConfig } from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { ConfigError } from '../config';
import type { FileStore } from './file-store';

type ConnectionOptions = Pick<S3ClientConfig, 'endpoint' | 'region' | 'credentials'>;

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 120_000;
// A download holds its connection for as long as the device reads, so the default of 50 would block other users.
const AGENT_OPTIONS = { maxSockets: Infinity };

function createS3Client(options: ConnectionOptions): S3 {
  return new S3({
    ...options,
    forcePathStyle: options.endpoint !== undefined,
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: IDLE_TIMEOUT_MS,
      httpAgent: AGENT_OPTIONS,
      httpsAgent: AGENT_OPTIONS,
    },
  });
}

function createS3FileStore(client: S3, bucket: string): FileStore {
  return {
    async writeFile(path, content) {
      await new Upload({
        client,
        params: { Bucket: bucket, Key: path, Body: Readable.from(content) },
      }).done();
    },

    async *readFile(path, range) {
      const { Body: body } = await client.getObject({
        Bucket: bucket,
        Key: path,
        Range: range && `bytes=${range.start}-${range.end}`,
      });
      if (!(body instanceof Readable)) throw new Error(`the response for object ${path} has no body`);
      yield* body;
    },

    async deleteFiles(path) {
      await client.deleteObject({ Bucket: bucket, Key: path });
      for await (const page of paginateListObjectsV2({ client }, { Bucket: bucket, Prefix: `${path}/` })) {
        const objects = (page.Contents ?? []).map(({ Key }) => ({ Key }));
        if (objects.length === 0) continue;
        const result = await client.deleteObjects({ Bucket: bucket, Delete: { Objects: objects } });
        const [error] = result.Errors ?? [];
        if (error) throw new Error(`cannot delete the objects below ${path}: ${JSON.stringify(error)}`);
      }
    },
  };
}

/** Throws a ConfigError if the bucket is unreachable, missing or not accessible. */
export async function connectToS3FileStore(bucket: string, options: ConnectionOptions): Promise<FileStore> {
  const client = createS3Client(options);
  try {
    await client.listObjectsV2({ Bucket: bucket, MaxKeys: 1 });
  } catch (error) {
    throw new ConfigError(`Cannot list S3_BUCKET=${bucket} (${String(error)}). Check the S3 variables.`, {
      cause: error,
    });
  }
  return createS3FileStore(client, bucket);
}
