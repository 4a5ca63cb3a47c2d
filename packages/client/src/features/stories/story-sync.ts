import { type Story, storyEndpoints, type StoryList, userParamsSchema } from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { filter, merge } from 'rxjs';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { processInBatches } from '../../process-in-batches';
import { startCancelledStoryCleanup } from './delete-story';
import { saveServerTime } from './server-time';
import { markStoryExpired, startStoryCleanup } from './story-cleanup';

/** Keeps the cached stories equal to the server's. Its requests run in sequence, so responses stay in order. */
export class StorySync {
  private readonly task: BackgroundTask;
  private readonly staleAuthorIds = new Set<string>();
  private isStripStale = true;

  constructor(private readonly context: ClientContext) {
    const { gateway, isForeground, lifetime } = context;
    this.task = new BackgroundTask(context, lifetime, () => this.fetchStaleStories());
    gateway.addEventListener('storiesChanged', userParamsSchema, ({ userId }) =>
      this.invalidateAuthor(userId),
    );
    lifetime.add(
      merge(gateway.connected, isForeground.pipe(filter(Boolean))).subscribe(() => {
        this.isStripStale = true;
        this.task.requestRun();
      }),
    );
    startStoryCleanup(context);
    startCancelledStoryCleanup(context);
  }

  /** Fetches the stories of authorId, who need not be in the strip, as soon as the server is reachable. */
  invalidateAuthor(authorId: string): void {
    this.staleAuthorIds.add(authorId);
    this.task.requestRun();
  }

  private async fetchStaleStories(): Promise<void> {
    if (!this.context.gateway.isConnected()) return;
    if (this.isStripStale) await this.fetchStrip();
    await processInBatches(this.staleAuthorIds, 1, async (authorIds) => {
      for (const authorId of authorIds) await this.fetchAuthor(authorId);
    });
  }

  private async fetchStrip(): Promise<void> {
    const { api, database } = this.context;
    this.isStripStale = false;
    try {
      const previousStories = await database.stories.queryValues();
      const response = await api.sendRequest(storyEndpoints.listStories, {});
      const authorIds = new Set(response.stories.map((story) => story.authorId));
      await this.replaceStories([...authorIds], previousStories, response);
      // An unlisted author can still have stories that were opened from a profile.
      for (const { authorId, expiresAt } of previousStories) {
        if (!authorIds.has(authorId) && expiresAt > response.serverTime) this.staleAuthorIds.add(authorId);
      }
    } catch (error) {
      this.isStripStale = true;
      throw error;
    }
  }

  private async fetchAuthor(userId: string): Promise<void> {
    const { api, database } = this.context;
    const previousStories = await database.stories.queryValues(Q.where('author_id', userId));
    const response = await api.sendRequest(storyEndpoints.listUserStories, { params: { userId } });
    await this.replaceStories([userId], previousStories, response);
  }

  /** A cached story that changed during the request can be newer than the response, so it is fetched again. */
  private replaceStories(authorIds: string[], previousStories: Story[], response: StoryList): Promise<void> {
    const { database } = this.context;
    const unchangedStories = new Set(previousStories);
    return database.runTransaction(async (transaction) => {
      const newStoryById = new Map(response.stories.map((story) => [story.id, story]));
      for (const story of await database.stories.queryValues(Q.where('author_id', Q.oneOf(authorIds)))) {
        if (!unchangedStories.has(story)) {
          newStoryById.delete(story.id);
          this.invalidateAuthor(story.authorId);
        } else if (!newStoryById.has(story.id)) {
          newStoryById.set(story.id, markStoryExpired(story));
        }
      }
      for (const story of newStoryById.values()) transaction.saveValue(database.stories, story);
      // The response to a post can be lost. A listed story confirms its outbox item.
      for (const { id } of await database.outbox.findByIds([...newStoryById.keys()])) {
        transaction.deleteValue(database.outbox, id);
      }
      saveServerTime(this.context, transaction, response.serverTime);
    });
  }
}
