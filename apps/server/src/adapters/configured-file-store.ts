import { access, constants, mkdir } from 'node:fs/promises';
import { type Config, ConfigError } from '../config';
import type { FileStore } from './file-store';
import { createLocalFileStore } from './local-file-store';
import { connectToS3FileStore } from './s3-file-store';

async function ensureMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigError(`Cannot write to MEDIA_DIRECTORY=${directory}: ${String(error)}`, { cause: error });
  }
}

export async function createConfiguredFileStore(config: Config): Promise<FileStore> {
  // Uploads are processed in MEDIA_DIRECTORY, also when S3 stores them.
  await ensureMediaDirectory(config.MEDIA_DIRECTORY);
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
  if (!bucket || !accessKeyId || !secretAccessKey) return createLocalFileStore(config.MEDIA_DIRECTORY);
  return connectToS3FileStore(bucket, {
    endpoint: config.S3_ENDPOINT,
    region: config.S3_REGION,
    credentials: { accessKeyId, secretAccessKey },
  });
}
