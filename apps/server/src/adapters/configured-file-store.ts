import type { Config } from '../config';
import type { FileStore } from './file-store';
import { createLocalFileStore } from './local-file-store';
import { connectToS3FileStore } from './s3-file-store';

export async function createConfiguredFileStore(config: Config): Promise<FileStore> {
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  if (!bucket || !accessKeyId || !secretAccessKey) return createLocalFileStore(config.MEDIA_DIRECTORY);
  return connectToS3FileStore(bucket, {
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
  });
}
