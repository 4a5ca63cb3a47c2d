export { estimateServerTime } from './server-time';
export {
  deleteStory,
  markStoryViewed,
  postStories,
  replyToStory,
  setStoriesMuted,
  setStoryLiked,
} from './story-actions';
export type { StoryItem } from './story-items';
export * from './story-queries';
