import type { StoryItem } from '@messenger/client';

export const STORY_STEPS = ['nextStory', 'previousStory', 'nextAuthor', 'previousAuthor'] as const;
export type StoryStep = (typeof STORY_STEPS)[number];

/** The authors in playing order, and their stories from oldest to newest. */
export interface Playlist {
  authorIds: string[];
  stories: StoryItem[];
}

export function listAuthorStories({ stories }: Playlist, authorId: string): StoryItem[] {
  return stories.filter((story) => story.authorId === authorId);
}

/** Returns the first unwatched story, or else the first story, of the first of authorIds who has one. */
export function findStartStory(playlist: Playlist, authorIds: string[]): StoryItem | undefined {
  for (const authorId of authorIds) {
    const stories = listAuthorStories(playlist, authorId);
    if (stories.length > 0) return stories.find((story) => !story.isViewed) ?? stories[0];
  }
  return undefined;
}

/** Returns undefined past the end. For the step nextStory, story may have left the playlist. */
export function findStepTarget(playlist: Playlist, story: StoryItem, step: StoryStep): StoryItem | undefined {
  const { authorIds } = playlist;
  const authorIndex = authorIds.indexOf(story.authorId);
  const stories = listAuthorStories(playlist, story.authorId);
  const index = stories.findIndex(({ id }) => id === story.id);
  switch (step) {
    case 'nextStory': {
      const nextStory =
        index >= 0 ? stories[index + 1] : stories.find(({ createdAt }) => createdAt >= story.createdAt);
      return nextStory ?? findStepTarget(playlist, story, 'nextAuthor');
    }
    case 'previousStory':
      return stories[index - 1] ?? findStepTarget(playlist, story, 'previousAuthor');
    case 'nextAuthor':
      return findStartStory(playlist, authorIds.slice(authorIndex + 1));
    case 'previousAuthor':
      return findStartStory(playlist, authorIds.slice(0, authorIndex).reverse()) ?? story;
  }
}
