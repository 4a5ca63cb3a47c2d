import {
  assertStoryMedia,
  getStoryId,
  type Story,
  type StoryAudience,
  storyAudienceSchema,
  storyEndpoints,
  type User,
} from '@messenger/protocol';
import { Q } from '@nozbe/watermelondb';
import { hasErrorCode } from '../../api/errors';
import type { ClientContext } from '../../client';
import type { OutboxActionOfType } from '../../outbox/outbox-action';
import { appendOutboxItems, enqueueAction } from '../../outbox/outbox-items';
import { openDirectChat } from '../chats/local-chats';
import { stageMedia } from '../media/import-media';
import type { LocalMedia, StagedMedia } from '../media/local-media';
import { uploadStagedMedia } from '../media/upload-media';
import { buildTextMessages, enqueueMessages } from '../messages/send-message';
import { markStoryExpired } from './story-cleanup';

// Two queues, so that a view or like does not wait for an upload.
export const AUTHOR_QUEUE_ID = 'story-author';
const VIEWER_QUEUE_ID = 'story-viewer';

function updateStories(
  { database }: ClientContext,
  clause: Q.Clause,
  updateStory: (story: Story) => Story,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    for (const story of await database.stories.queryValues(clause)) {
      transaction.saveValue(database.stories, updateStory(story));
    }
  });
}

/** Queues one story per item, or throws and queues none. */
export async function postStories(
  context: ClientContext,
  items: LocalMedia[],
  audience: StoryAudience,
): Promise<void> {
  storyAudienceSchema.parse(audience);
  items.forEach(assertStoryMedia);
  const stagedItems: StagedMedia[] = [];
  try {
    for (const item of items) stagedItems.push(await stageMedia(context, item));
    const outboxItems = stagedItems.map((staged) => {
      const action: OutboxActionOfType<'postStory'> = { type: 'postStory', audience, media: [staged] };
      return { id: getStoryId(context.userId, staged.key), queueId: AUTHOR_QUEUE_ID, action };
    });
    await context.database.runTransaction((transaction) =>
      appendOutboxItems(context, transaction, outboxItems),
    );
  } catch (error) {
    for (const { key } of stagedItems) context.media.uploadByKey.delete(key);
    throw error;
  }
}

export async function executePostStory(
  context: ClientContext,
  { audience, media: [staged] }: OutboxActionOfType<'postStory'>,
): Promise<void> {
  const { api, database } = context;
  await uploadStagedMedia(context, staged);
  const { stories } = await api.sendRequest(storyEndpoints.postStory, {
    body: { mediaKey: staged.key, audience },
  });
  await database.runTransaction(async (transaction) => {
    for (const story of stories) {
      if (!(await database.stories.findById(story.id))) transaction.saveValue(database.stories, story);
    }
  });
}

export async function executeDeleteStory(
  context: ClientContext,
  { storyId }: OutboxActionOfType<'deleteStory'>,
): Promise<void> {
  try {
    await context.api.sendRequest(storyEndpoints.deleteStory, { params: { storyId } });
  } catch (error) {
    if (!hasErrorCode(error, 'story_not_found')) throw error;
  }
  await updateStories(context, Q.where('id', storyId), markStoryExpired);
}

export function markStoryViewed(context: ClientContext, storyId: string): Promise<void> {
  return enqueueAction(context, VIEWER_QUEUE_ID, { type: 'viewStory', storyId });
}

export function setStoryLiked(context: ClientContext, storyId: string, isLiked: boolean): Promise<void> {
  return enqueueAction(context, VIEWER_QUEUE_ID, { type: 'viewStory', storyId, isLiked });
}

export async function executeViewStory(
  context: ClientContext,
  { storyId, isLiked }: OutboxActionOfType<'viewStory'>,
): Promise<void> {
  const clause = Q.where('id', storyId);
  try {
    await context.api.sendRequest(storyEndpoints.viewStory, { params: { storyId }, body: { isLiked } });
    await updateStories(context, clause, (story) => ({
      ...story,
      isViewed: true,
      isLiked: isLiked ?? story.isLiked,
    }));
  } catch (error) {
    if (!hasErrorCode(error, 'story_not_found')) throw error;
    await updateStories(context, clause, markStoryExpired);
  }
}

export function setStoriesMuted(context: ClientContext, userId: string, isMuted: boolean): Promise<void> {
  return enqueueAction(context, VIEWER_QUEUE_ID, { type: 'setStoriesMuted', userId, isMuted });
}

export async function executeSetStoriesMuted(
  context: ClientContext,
  { userId, isMuted }: OutboxActionOfType<'setStoriesMuted'>,
): Promise<void> {
  await context.api.sendRequest(storyEndpoints.setStoriesMuted, { params: { userId }, body: { isMuted } });
  await updateStories(context, Q.where('author_id', userId), (story) => ({ ...story, isMuted }));
}

/** Queues text in the direct chat with author. The chat's draft is kept. */
export async function replyToStory(
  context: ClientContext,
  author: User,
  storyId: string,
  text: string,
): Promise<void> {
  const messages = buildTextMessages(text).map(({ request }) => ({
    request: { ...request, storyId },
    preview: { storyId },
  }));
  await enqueueMessages(context, await openDirectChat(context, author), messages);
}
