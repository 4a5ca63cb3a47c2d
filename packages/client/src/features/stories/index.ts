export { deleteStory } from './delete-story';
export { estimateServerTime } from './server-time';
export { markStoryViewed, postStories, replyToStory, setStoriesMuted, setStoryLiked } from './story-actions';
export type { StoryItem } from './story-items';
export * from './story-queries';
