import type { Story } from '@messenger/protocol';
import { merge } from 'rxjs';
import { BackgroundTask } from '../../background-task';
import type { ClientContext } from '../../client';
import { Timer } from '../../clock';
import { evictMedia } from '../media/media-cache';
import { estimateServerTime, saveServerTime } from './server-time';

/** Bounds the time that a running app fails to count when the device clock is set back. */
const MAX_CHECK_INTERVAL_MS = 60_000;

/** A removed story is stored as expired, so that its row remains until its files are deleted. */
export function markStoryExpired(story: Story): Story {
  return { ...story, expiresAt: 0 };
}

/** Returns the remaining lifetime in ms of each story that is still cached. */
async function deleteExpiredStories(context: ClientContext): Promise<number[]> {
  const { database } = context;
  const stories = await database.stories.queryValues();
  if (stories.length === 0) return [];

  const now = await database.runTransaction(async (transaction) => {
    const serverTime = await estimateServerTime(context);
    saveServerTime(context, transaction, serverTime);
    return serverTime;
  });
  const expiredStories = stories.filter((story) => story.expiresAt <= now);
  await evictMedia(
    context,
    expiredStories.map((story) => story.attachment.key),
  );
  await database.runTransaction(async (transaction) => {
    // A response can have restored a story, or corrected the time, during the eviction.
    const serverTime = await estimateServerTime(context);
    for (const story of await database.stories.findByIds(expiredStories.map(({ id }) => id))) {
      if (story.expiresAt <= serverTime) transaction.deleteValue(database.stories, story.id);
    }
  });
  const endTime = await estimateServerTime(context);
  return (await database.stories.queryValues()).map((story) => Math.max(0, story.expiresAt - endTime));
}

/** Deletes each story and its cached media at expiry. It needs no network. */
export function startStoryCleanup(context: ClientContext): void {
  const { database, clock, isForeground, lifetime } = context;
  const timer = new Timer(clock);
  const task = new BackgroundTask(context, lifetime, async () => {
    timer.cancel();
    const lifetimesMs = await deleteExpiredStories(context);
    if (lifetimesMs.length === 0 || lifetime.closed) return;
    timer.scheduleCallback(Math.min(MAX_CHECK_INTERVAL_MS, ...lifetimesMs), () => task.requestRun());
  });
  lifetime.add(
    merge(database.observeCommits([database.stories]), isForeground).subscribe(() => task.requestRun()),
  );
  lifetime.add(() => timer.cancel());
}
