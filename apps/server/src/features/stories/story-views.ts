import { STORY_VIEW_PAGE_SIZE, type StoryViewPage } from '@messenger/protocol';
import { sql } from 'kysely';
import type { ServerContext } from '../../context';
import { buildUserJson } from '../users/profiles';
import { invalidateStories } from './story-events';
import { assertOwnStory, getVisibleStory } from './visibility';

/** An undefined isLiked keeps the stored like. The author's own view is not recorded. */
export async function viewStory(
  { database, gateway, clock }: ServerContext,
  viewerId: string,
  storyId: string,
  isLiked?: boolean,
): Promise<void> {
  const viewedAt = clock.now();
  const changedStory = await database.transaction().execute(async (transaction) => {
    const story = await getVisibleStory(transaction, viewerId, storyId, viewedAt);
    if (story.authorId === viewerId) return undefined;
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('storyViews')
      .values({ storyId, viewerId, viewedAt, isLiked: isLiked ?? false })
      .onConflict((conflict) =>
        isLiked === undefined
          ? conflict.doNothing()
          : conflict.columns(['storyId', 'viewerId']).doUpdateSet({ isLiked }),
      )
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows === 0n ? undefined : story;
  });
  if (changedStory) invalidateStories(gateway, changedStory.authorId, [changedStory.authorId, viewerId]);
}

/** cursor is the id of the last viewer of the previous page. */
export async function listStoryViews(
  { database, clock }: ServerContext,
  userId: string,
  storyId: string,
  cursor?: string,
): Promise<StoryViewPage> {
  await assertOwnStory(database, userId, storyId, clock.now());
  let query = database
    .selectFrom('storyViews')
    .innerJoin('users', 'users.id', 'storyViews.viewerId')
    .select([buildUserJson(userId).as('user'), sql<number>`to_epoch_ms(viewed_at)`.as('viewedAt'), 'isLiked'])
    .where('storyId', '=', storyId)
    .orderBy('storyViews.viewedAt', 'desc')
    .orderBy('viewerId', 'desc')
    .limit(STORY_VIEW_PAGE_SIZE);
  if (cursor) {
    query = query.where(sql<boolean>`(viewed_at, viewer_id) < (
      select viewed_at, viewer_id from story_views where story_id = ${storyId} and viewer_id = ${cursor}
    )`);
  }
  const views = await query.execute();
  return { views, nextCursor: views[STORY_VIEW_PAGE_SIZE - 1]?.user.id ?? null };
}
