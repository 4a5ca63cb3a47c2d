import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import {
  ApiError,
  assertSizeAllowed,
  type Attachment,
  MAX_FILE_BYTES,
  type UploadRequest,
} from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { Database, Transaction } from '../../database/connection';
import type { RateLimiter } from '../../rate-limiter';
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

async function assertWithinUnfinishedLimit(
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

/** Throws upload_limit_reached in place of rate_limited, which a client would retry without showing a reason. */
async function consumeDailyLimit(
  rateLimiter: RateLimiter,
  ownerId: string,
  addedBytes: number,
): Promise<void> {
  const mebibyteCount = Math.ceil(addedBytes / 1024 ** 2);
  try {
    await rateLimiter.consumePoint('uploadMebibytesPerUser', ownerId, mebibyteCount);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'rate_limited')) throw error;
    await rateLimiter.restorePoints('uploadMebibytesPerUser', ownerId, mebibyteCount);
    throw new ApiError('upload_limit_reached', error.message);
  }
}

/** Returns the stored upload of key. One that failed, or is unfinished with a different request, starts again. */
export async function startUpload(
  { database, clock, rateLimiter }: ServerContext,
  ownerId: string,
  key: string,
  request: UploadRequest,
): Promise<Upload> {
  assertSizeAllowed(request);
  return database.transaction().execute(async (transaction) => {
    // The lock keeps concurrent requests of one user from exceeding the limit on unfinished uploads together.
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
    await assertWithinUnfinishedLimit(transaction, ownerId, request.sizeBytes);
    // An upload that starts again has already been counted with its previous size.
    const addedBytes = request.sizeBytes - (upload?.request.sizeBytes ?? 0);
    if (addedBytes > 0) await consumeDailyLimit(rateLimiter, ownerId, addedBytes);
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
