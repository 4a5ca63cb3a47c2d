import { attachmentSchema, type Story } from '@messenger/protocol';
import type { OutboxItem } from '../../outbox/outbox-table';

/** A story as screens show it, with the user's unconfirmed actions applied. */
export interface StoryItem extends Omit<Story, 'expiresAt'> {
  status: 'uploading' | 'failed' | 'live';
  failureCode: string | null;
}

function listUnsentItems(outboxItems: OutboxItem[], authorId: string): StoryItem[] {
  return outboxItems.flatMap(({ id, action, createdAt, failureCode }): StoryItem[] => {
    if (action.type !== 'postStory') return [];
    const attachment = attachmentSchema.parse(action.media[0]);
    const status = failureCode ? 'failed' : 'uploading';
    const viewerState = { isViewed: false, isLiked: false, isMuted: false };
    return [{ id, authorId, attachment, createdAt, status, failureCode, ...viewerState }];
  });
}

function applyAction(story: StoryItem, { action }: OutboxItem): StoryItem {
  if (action.type === 'viewStory' && action.storyId === story.id) {
    return { ...story, isViewed: true, isLiked: action.isLiked ?? story.isLiked };
  }
  if (action.type === 'setStoriesMuted' && action.userId === story.authorId) {
    return { ...story, isMuted: action.isMuted };
  }
  return story;
}

/** Returns the published stories from oldest to newest, and then the unsent ones of userId. */
export function buildStoryItems(stories: Story[], outboxItems: OutboxItem[], userId: string): StoryItem[] {
  const publishedIds = new Set(stories.map((story) => story.id));
  const deletedIds = new Set(
    outboxItems.flatMap(({ action }) => (action.type === 'deleteStory' ? action.storyId : [])),
  );
  const publishedItems = stories
    .map((story): StoryItem => ({ ...story, status: 'live', failureCode: null }))
    .sort((first, second) => first.createdAt - second.createdAt);
  const unsentItems = listUnsentItems(outboxItems, userId).filter(({ id }) => !publishedIds.has(id));
  return [...publishedItems, ...unsentItems]
    .filter(({ id }) => !deletedIds.has(id))
    .map((story) => outboxItems.reduce(applyAction, story));
}
