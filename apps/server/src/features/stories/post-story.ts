import {
  ApiError,
  assertStoryMedia,
  getStoryId,
  MAX_LIVE_STORY_COUNT,
  type PostStoryRequest,
  STORY_LIFETIME_MS,
  type StoryList,
} from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { Transaction } from '../../database/connection';
import { resolveOwnAttachments } from '../media/attachments';
import { invalidateStories, storyRecipientIds } from './story-events';
import { listStoriesById } from './story-queries';

async function assertBelowStoryLimit(transaction: Transaction, authorId: string, now: Date): Promise<void> {
  // The row lock serializes this post with the author's other posts and with account deletion.
  await transaction
    .selectFrom('users')
    .select('id')
    .where((builder) => builder.and({ id: authorId, isDeleted: false }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new ApiError('user_not_found', `user ${authorId} is deleted`));
  const liveStories = await transaction
    .selectFrom('stories')
    .select('id')
    .where('authorId', '=', authorId)
    .where('expiresAt', '>', now)
    .execute();
  if (liveStories.length >= MAX_LIVE_STORY_COUNT) {
    throw new ApiError('too_many_stories', `user ${authorId} has ${MAX_LIVE_STORY_COUNT} live stories`);
  }
}

export async function postStory(
  context: ServerContext,
  authorId: string,
  { mediaKey, audience }: PostStoryRequest,
): Promise<StoryList> {
  const id = getStoryId(authorId, mediaKey);
  const createdAt = context.clock.now();
  const expiresAt = new Date(createdAt.getTime() + STORY_LIFETIME_MS);
  const insertedRow = await context.database.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('usedStoryIds')
      .values({ id })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows === 0n) return undefined;

    await assertBelowStoryLimit(transaction, authorId, createdAt);
    (await resolveOwnAttachments(transaction, authorId, [mediaKey])).forEach(assertStoryMedia);
    return transaction
      .insertInto('stories')
      .values({
        id,
        authorId,
        mediaKey,
        audience: audience.type,
        audienceIds: audience.userIds,
        createdAt,
        expiresAt,
      })
      .returning(storyRecipientIds.as('recipientIds'))
      .executeTakeFirstOrThrow();
  });
  if (insertedRow) invalidateStories(context.gateway, authorId, insertedRow.recipientIds);
  return listStoriesById(context, authorId, id);
}
