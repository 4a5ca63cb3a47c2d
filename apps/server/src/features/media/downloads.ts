import type { MediaVariant } from '@messenger/protocol';
import type { ByteRange } from '../../adapters/file-store';
import type { ServerServices } from '../../context';
import type { Database } from '../../database/connection';
import { createMediaNotFoundError } from './media-errors';
import { readParts } from './parts';
import { hasReadableReference } from './references';
import type { Upload } from './tables';

export function getReadableUpload(
  database: Database,
  viewerId: string,
  key: string,
  now: Date,
): Promise<Upload> {
  return database
    .selectFrom('uploads')
    .selectAll()
    .where('key', '=', key)
    .where((builder) => builder('ownerId', '=', viewerId).or(hasReadableReference(key, viewerId, now)))
    .executeTakeFirstOrThrow(() => createMediaNotFoundError(key));
}

/** upload must be complete, and have variant. */
export function readVariant(
  services: ServerServices,
  upload: Upload,
  variant: MediaVariant,
  range?: ByteRange,
): AsyncIterable<Uint8Array> {
  return upload.outputDirectory
    ? services.fileStore.readFile(`${upload.outputDirectory}/${variant}`, range)
    : readParts(services, upload, range);
}
