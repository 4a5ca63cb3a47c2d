import { randomUUID } from 'node:crypto';
import { ApiError } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ByteRange } from '../../adapters/file-store';
import type { ServerServices } from '../../context';
import type { Database } from '../../database/connection';
import { createMediaNotFoundError, rethrowStorageError } from './media-errors';
import type { Upload } from './tables';

/** Stored files are read by this size, so changing it requires a migration of the stored parts. */
export const PART_SIZE_BYTES = 4 * 1024 ** 2;

export function getPartsDirectory({ directory }: Upload): string {
  return `${directory}/parts`;
}

function getPartCount({ request }: Upload): number {
  return Math.ceil(request.sizeBytes / PART_SIZE_BYTES);
}

async function getPathByPartIndex(database: Database, { directory }: Upload): Promise<Map<number, string>> {
  const parts = await database
    .selectFrom('uploadParts')
    .select(['partIndex', 'path'])
    .where('directory', '=', directory)
    .execute();
  return new Map(parts.map((part) => [part.partIndex, part.path]));
}

export async function listMissingPartIndexes(database: Database, upload: Upload): Promise<number[]> {
  // Finishing an upload can delete its parts, so one statement reads both its state and its parts.
  const { rows } = await sql<{ partIndex: number }>`
    select generate_series(0, ${getPartCount(upload) - 1}::integer) as part_index
    from uploads where directory = ${upload.directory} and attachment is null and error is null
    except select part_index from upload_parts where directory = ${upload.directory}
    order by part_index
  `.execute(database);
  return rows.map((row) => row.partIndex);
}

async function* verifySize(
  content: AsyncIterable<Uint8Array>,
  expectedBytes: number,
): AsyncIterable<Uint8Array> {
  let receivedBytes = 0;
  for await (const chunk of content) {
    receivedBytes += chunk.length;
    if (receivedBytes > expectedBytes) {
      throw new ApiError('payload_too_large', `the part exceeds the expected ${expectedBytes} bytes`);
    }
    yield chunk;
  }
  if (receivedBytes < expectedBytes) {
    throw new ApiError('validation_failed', `the part has ${receivedBytes} bytes: expected ${expectedBytes}`);
  }
}

/** The first complete copy of a part is kept, and later copies are discarded, so a stored part never changes. */
export async function storePart(
  { database, fileStore }: ServerServices,
  upload: Upload,
  partIndex: number,
  content: AsyncIterable<Uint8Array>,
): Promise<void> {
  const partCount = getPartCount(upload);
  if (partIndex >= partCount) {
    throw new ApiError(
      'validation_failed',
      `partIndex ${partIndex} is out of range: partCount is ${partCount}`,
    );
  }
  const sizeBytes = Math.min(PART_SIZE_BYTES, upload.request.sizeBytes - partIndex * PART_SIZE_BYTES);
  const path = `${getPartsDirectory(upload)}/${randomUUID()}`;
  await fileStore.writeFile(path, verifySize(content, sizeBytes)).catch(rethrowStorageError);

  const { numAffectedRows } = await sql`
    insert into upload_parts (directory, part_index, path)
    select directory, ${partIndex}, ${path} from uploads
    where directory = ${upload.directory} and attachment is null and error is null for share
    on conflict do nothing
  `.execute(database);
  if (numAffectedRows === 0n) await fileStore.deleteFiles(path);
}

/** Converts a range of a file to the corresponding range within each part that it covers. */
export function splitRange(
  { start, end }: ByteRange,
  partSizeBytes: number,
): { partIndex: number; range: ByteRange }[] {
  const partRanges = [];
  for (let partIndex = Math.floor(start / partSizeBytes); partIndex * partSizeBytes <= end; partIndex++) {
    const offset = partIndex * partSizeBytes;
    const range = { start: Math.max(start - offset, 0), end: Math.min(end - offset, partSizeBytes - 1) };
    partRanges.push({ partIndex, range });
  }
  return partRanges;
}

/** Reads the parts of upload as one file. */
export async function* readParts(
  { database, fileStore }: ServerServices,
  upload: Upload,
  fileRange: ByteRange = { start: 0, end: upload.request.sizeBytes - 1 },
): AsyncIterable<Uint8Array> {
  const pathByPartIndex = await getPathByPartIndex(database, upload);
  for (const { partIndex, range } of splitRange(fileRange, PART_SIZE_BYTES)) {
    const path = pathByPartIndex.get(partIndex);
    if (!path) throw createMediaNotFoundError(upload.key);
    yield* fileStore.readFile(path, range);
  }
}
