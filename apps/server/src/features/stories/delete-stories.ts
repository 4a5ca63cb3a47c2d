import { type RawBuilder, sql } from 'kysely';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../periodic-jobs';
import { invalidateStories, storyRecipientIds } from './story-events';

const DELETION_BATCH_SIZE = 100;

/** Returns the number of deleted stories. Their views cascade, and a trigger releases their media. */
async function deleteStories(
  { database, gateway }: ServerContext,
  condition: RawBuilder<boolean>,
): Promise<number> {
  const rows = await database
    .deleteFrom('stories')
    .where(condition)
    .returning(['authorId', storyRecipientIds.as('recipientIds')])
    .execute();
  for (const { authorId, recipientIds } of rows) invalidateStories(gateway, authorId, recipientIds);
  return rows.length;
}

export async function deleteStory(context: ServerContext, storyId: string): Promise<void> {
  await deleteStories(context, sql`id = ${storyId}`);
}

async function deleteExpiredStories(context: ServerContext): Promise<void> {
  const isInBatch = sql<boolean>`id = any (array(
    select id from stories where expires_at <= ${context.clock.now()}
    limit ${DELETION_BATCH_SIZE} for update skip locked
  ))`;
  let hasMore = true;
  while (hasMore) hasMore = (await deleteStories(context, isInBatch)) === DELETION_BATCH_SIZE;
}

export async function deleteStoriesByAuthor(context: ServerContext, authorId: string): Promise<void> {
  await deleteStories(context, sql`author_id = ${authorId}`);
}

export const storyJobs: PeriodicJob[] = [{ intervalMs: 10_000, runJob: deleteExpiredStories }];
