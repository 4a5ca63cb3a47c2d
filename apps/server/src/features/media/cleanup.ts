import type { ServerContext, ServerServices } from '../../context';
import type { Transaction } from '../../database/connection';
import type { PeriodicJob } from '../../periodic-jobs';
import { deleteStaleTemporaryDirectories } from './processing/temporary-directories';
import { isReferenced } from './references';

const PATH_BATCH_SIZE = 100;

export async function markPathObsolete(transaction: Transaction, path: string): Promise<void> {
  await transaction.insertInto('obsoletePaths').values({ path }).execute();
}

export async function deleteObsoletePath(
  { database, fileStore }: ServerServices,
  path: string,
): Promise<void> {
  await fileStore.deleteFiles(path);
  await database.deleteFrom('obsoletePaths').where('path', '=', path).execute();
}

/** Deletes the upload that matches filter, unless something refers to it. A job then deletes its files. */
export async function deleteUnreferencedUpload(
  transaction: Transaction,
  filter: { key: string; ownerId?: string },
): Promise<void> {
  // The lock waits for transactions that are adding a reference, and the next statement sees what they commit.
  const upload = await transaction
    .selectFrom('uploads')
    .select(['key', 'directory'])
    .where((builder) => builder.and(filter))
    .forUpdate()
    .executeTakeFirst();
  if (!upload) return;
  const { numDeletedRows } = await transaction
    .deleteFrom('uploads')
    .where('key', '=', upload.key)
    .where((builder) => builder.not(isReferenced(upload.key)))
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) await markPathObsolete(transaction, upload.directory);
}

/** Returns false if no check is due. */
function runNextReferenceCheck({ database, clock }: ServerContext): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const check = await transaction
      .selectFrom('referenceChecks')
      .select(['id', 'key'])
      .where('dueAt', '<=', clock.now())
      .orderBy('dueAt')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!check) return false;
    await deleteUnreferencedUpload(transaction, { key: check.key });
    await transaction.deleteFrom('referenceChecks').where('id', '=', check.id).execute();
    return true;
  });
}

async function deleteUnreferencedUploads(context: ServerContext): Promise<void> {
  let hasMore = true;
  while (hasMore) hasMore = await runNextReferenceCheck(context);
}

/** Deleting a path twice is harmless, so the rows are not claimed. */
async function deleteObsoleteFiles(context: ServerContext): Promise<void> {
  let rows: { path: string }[];
  do {
    rows = await context.database.selectFrom('obsoletePaths').select('path').limit(PATH_BATCH_SIZE).execute();
    for (const { path } of rows) await deleteObsoletePath(context, path);
  } while (rows.length === PATH_BATCH_SIZE);
}

export const mediaJobs: PeriodicJob[] = [
  { intervalMs: 60_000, runJob: deleteUnreferencedUploads },
  { intervalMs: 10_000, runJob: deleteObsoleteFiles },
  { intervalMs: 600_000, runJob: deleteStaleTemporaryDirectories },
];
