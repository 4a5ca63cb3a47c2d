import type { AudienceType } from '@messenger/protocol';

export interface StoryRow {
  id: string;
  authorId: string;
  mediaKey: string;
  audience: AudienceType;
  audienceIds: string[];
  createdAt: Date;
  expiresAt: Date;
}

export interface StoryTables {
  stories: StoryRow;
  storyViews: { storyId: string; viewerId: string; viewedAt: Date; isLiked: boolean };
  storyMutes: { userId: string; authorId: string };
  usedStoryIds: { id: string };
}
