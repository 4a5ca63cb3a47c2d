import type { Story } from '@messenger/protocol';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import type { LocalDatabase, Transaction } from '../../database/local-database';
import { queryCancelledIds, stageCancelledIds } from '../../outbox/cancelled-ids';
import { appendOutboxItems } from '../../outbox/outbox-items';
import { AUTHOR_QUEUE_ID } from './story-actions';

const CANCELLED_IDS_KEY = 'cancelledStoryIds';

function stageDeletions(context: ClientContext, transaction: Transaction, storyIds: string[]): Promise<void> {
  return appendOutboxItems(
    context,
    transaction,
    storyIds.map((storyId) => ({
      id: context.createUuid(),
      queueId: AUTHOR_QUEUE_ID,
      action: { type: 'deleteStory', storyId },
    })),
  );
}

/** Also cancels an unsent story. The server is asked in that case too, because the post can have reached it. */
export function deleteStory(context: ClientContext, storyId: string): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    if (await database.outbox.findById(storyId)) {
      transaction.deleteValue(database.outbox, storyId);
      const cancelledIds = await queryCancelledIds(database, CANCELLED_IDS_KEY);
      stageCancelledIds(database, transaction, CANCELLED_IDS_KEY, [...cancelledIds, storyId]);
    }
    await stageDeletions(context, transaction, [storyId]);
  });
}

/** Returns the stories that the server published although the user had cancelled them. */
async function queryCancelledStories(database: LocalDatabase): Promise<Story[]> {
  const cancelledIds = await queryCancelledIds(database, CANCELLED_IDS_KEY);
  return cancelledIds.length === 0 ? [] : database.stories.findByIds(cancelledIds);
}

function deleteCancelledStories(context: ClientContext): Promise<void> {
  const { database } = context;
  return database.runTransaction(async (transaction) => {
    const publishedIds = (await queryCancelledStories(database)).map((story) => story.id);
    await stageDeletions(context, transaction, publishedIds);
    const cancelledIds = await queryCancelledIds(database, CANCELLED_IDS_KEY);
    const remainingIds = cancelledIds.filter((id) => !publishedIds.includes(id));
    stageCancelledIds(database, transaction, CANCELLED_IDS_KEY, remainingIds);
  });
}

/**
 * A post whose connection was lost can commit after its deletion returned story_not_found.
 * This deletes such a story when it arrives.
 */
export function startCancelledStoryCleanup(context: ClientContext): void {
  const { database, lifetime } = context;
  const task = new BackgroundTask(context, lifetime, () => deleteCancelledStories(context));
  const cancelledStories = database.observeQuery([database.stories], () => queryCancelledStories(database));
  lifetime.add(
    cancelledStories.subscribe((stories) => {
      if (stories.length > 0) task.requestRun();
    }),
  );
}
