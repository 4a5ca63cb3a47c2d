import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  type Attachment,
  MAX_FILE_BYTES,
  MAX_PHOTO_BYTES,
  type UploadRequest,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database/connection';
import { deleteUnreferencedUpload } from './cleanup';
import { createMediaNotFoundError } from './media-errors';
import { listMissingPartIndexes } from './parts';
import type { Upload } from './tables';

export const MAX_UNFINISHED_UPLOAD_COUNT = 100;
export const MAX_UNFINISHED_UPLOAD_BYTES = 5 * MAX_FILE_BYTES;
/** An upload that nothing refers to is deleted this long after it was last started or resumed. */
export const UPLOAD_LIFETIME_MS = 48 * 3_600_000;
const COMPLETION_TIMEOUT_MS = 10_000;

export function findUpload(database: Database, key: string): Promise<Upload | undefined> {
  return database.selectFrom('uploads').selectAll().where('key', '=', key).executeTakeFirst();
}

export async function getOwnUpload(database: Database, ownerId: string, key: string): Promise<Upload> {
  const upload = await findUpload(database, key);
  if (upload?.ownerId !== ownerId) throw createMediaNotFoundError(key);
  return upload;
}

export function assertSizeAllowed({ type, sizeBytes }: UploadRequest): void {
  if (type === 'photo' && sizeBytes > MAX_PHOTO_BYTES) {
    throw new ApiError('photo_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_PHOTO_BYTES}`);
  }
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new ApiError('file_too_large', `sizeBytes ${sizeBytes} exceeds the limit of ${MAX_FILE_BYTES}`);
  }
}

async function assertWithinQuota(
  transaction: Transaction,
  ownerId: string,
  addedBytes: number,
): Promise<void> {
  const uploads = await transaction
    .selectFrom('uploads')
    .select('request')
    .where('ownerId', '=', ownerId)
    .where('attachment', 'is', null)
    .where('error', 'is', null)
    .execute();
  const totalBytes = uploads.reduce((sum, { request }) => sum + request.sizeBytes, addedBytes);
  if (uploads.length >= MAX_UNFINISHED_UPLOAD_COUNT || totalBytes > MAX_UNFINISHED_UPLOAD_BYTES) {
    throw new ApiError(
      'too_many_uploads',
      `unfinished uploads are limited to ${MAX_UNFINISHED_UPLOAD_COUNT} files and ${MAX_UNFINISHED_UPLOAD_BYTES} bytes`,
    );
  }
}

/** Returns the stored upload of key. One that failed, or is unfinished with a different request, starts again. */
export async function startUpload(
  { database, clock }: ServerContext,
  ownerId: string,
  key: string,
  request: UploadRequest,
): Promise<Upload> {
  assertSizeAllowed(request);
  return database.transaction().execute(async (transaction) => {
    // The lock keeps concurrent requests of one user from exceeding the quota together.
    await sql`select pg_advisory_xact_lock(hashtext('uploads'), hashtext(${ownerId}))`.execute(transaction);
    // Without this lock, two users who start the same key would both insert it.
    await sql`select pg_advisory_xact_lock(hashtext('upload keys'), hashtext(${key}))`.execute(transaction);
    const dueAt = new Date(clock.now().getTime() + UPLOAD_LIFETIME_MS);
    await transaction.deleteFrom('referenceChecks').where('key', '=', key).execute();
    await transaction.insertInto('referenceChecks').values({ key, dueAt }).execute();

    const upload = await findUpload(transaction, key);
    if (upload) {
      if (upload.ownerId !== ownerId) throw createMediaNotFoundError(key);
      if (upload.attachment || (!upload.error && isDeepStrictEqual(upload.request, request))) return upload;
      await deleteUnreferencedUpload(transaction, { key });
    }
    await assertWithinQuota(transaction, ownerId, request.sizeBytes);
    return transaction
      .insertInto('uploads')
      .values({ key, ownerId, request })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/**
 * Returns null if processing continues after COMPLETION_TIMEOUT_MS. The parts stay stored until the result
 * commits, so after a crash the next call processes them again.
 */
export async function completeUpload(
  { database, uploadProcessor }: ServerContext,
  ownerId: string,
  key: string,
): Promise<Attachment | null> {
  const upload = await getOwnUpload(database, ownerId, key);
  if (!upload.attachment && !upload.error) {
    const { length: missingPartCount } = await listMissingPartIndexes(database, upload);
    if (missingPartCount > 0) {
      throw new ApiError('upload_incomplete', `upload ${key} is missing ${missingPartCount} parts`);
    }
    await Promise.race([
      uploadProcessor.processOnce(upload),
      sleep(COMPLETION_TIMEOUT_MS, null, { ref: false }),
    ]);
  }
  const { attachment, error } = await getOwnUpload(database, ownerId, key);
  if (error) throw new ApiError(error.code, error.message);
  return attachment;
}

export function cancelUpload(database: Database, ownerId: string, key: string): Promise<void> {
  return database
    .transaction()
    .execute((transaction) => deleteUnreferencedUpload(transaction, { key, ownerId }));
}
