import { NIL as NIL_UUID, v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { type Attachment, attachmentSchema } from './attachment';
import { emptyResponseSchema, type Endpoint } from './endpoint';
import { ApiError } from './errors';
import { MAX_SHORT_VIDEO_DURATION_MS } from './media';
import { idSchema, timestampSchema } from './primitives';
import { storyAudienceSchema } from './story-audience';
import { userParamsSchema, userSchema } from './users';

export const STORY_LIFETIME_MS = 24 * 3600_000;
export const MAX_LIVE_STORY_COUNT = 100;
export const STORY_VIEW_PAGE_SIZE = 100;
/** The storyId of a reply whose sender could not see the story when it reached the server. No story has it. */
export const UNAVAILABLE_STORY_ID = NIL_UUID;
/** A camera that stops at MAX_SHORT_VIDEO_DURATION_MS writes a slightly longer file. */
export const DURATION_TOLERANCE_MS = 1500;

export const storySchema = z
  .object({
    id: idSchema,
    authorId: idSchema,
    attachment: attachmentSchema,
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
    isViewed: z.boolean(),
    isLiked: z.boolean(),
    isMuted: z.boolean().describe("True if the requesting user has muted the author's stories."),
    viewCount: z.int().optional().describe('Present only for the author.'),
    likeCount: z.int().optional().describe('Present only for the author.'),
  })
  .meta({ id: 'Story' });
export type Story = z.infer<typeof storySchema>;

const storyListSchema = z.object({ stories: z.array(storySchema), serverTime: timestampSchema });
export type StoryList = z.infer<typeof storyListSchema>;

const postStoryRequestSchema = z.object({ mediaKey: idSchema, audience: storyAudienceSchema });
export type PostStoryRequest = z.infer<typeof postStoryRequestSchema>;

const storyViewPageSchema = z.object({
  views: z.array(z.object({ user: userSchema, viewedAt: timestampSchema, isLiked: z.boolean() })),
  nextCursor: idSchema.nullable(),
});
export type StoryViewPage = z.infer<typeof storyViewPageSchema>;

export const storyParamsSchema = z.object({ storyId: idSchema });

/** A device knows the id before the server responds, and no user can post with the id of another user's story. */
export function getStoryId(authorId: string, mediaKey: string): string {
  return createNameBasedUuid(`story:${mediaKey}`, authorId);
}

export function isTooLongForStory(durationMs: number): boolean {
  return durationMs > MAX_SHORT_VIDEO_DURATION_MS + DURATION_TOLERANCE_MS;
}

export function assertStoryMedia({ type, durationMs = 0 }: Pick<Attachment, 'type' | 'durationMs'>): void {
  if (type !== 'photo' && type !== 'video') {
    throw new ApiError('validation_failed', `expected media of type photo or video, received ${type}`);
  }
  if (isTooLongForStory(durationMs)) {
    throw new ApiError('video_too_long', `durationMs ${durationMs} exceeds ${MAX_SHORT_VIDEO_DURATION_MS}`);
  }
}

export const storyEndpoints = {
  listStories: {
    method: 'GET',
    url: '/stories',
    schema: {
      summary: 'List the own stories, and the visible ones of contacts and direct-chat partners',
      response: { 200: storyListSchema },
    },
  },
  listUserStories: {
    method: 'GET',
    url: '/users/:userId/stories',
    schema: {
      summary: 'List the visible stories of one user',
      params: userParamsSchema,
      response: { 200: storyListSchema },
    },
  },
  postStory: {
    method: 'POST',
    url: '/stories',
    schema: {
      summary:
        'Publish an own upload; idempotent; stories holds the story unless it was deleted or has expired',
      body: postStoryRequestSchema,
      response: { 200: storyListSchema },
    },
  },
  deleteStory: {
    method: 'DELETE',
    url: '/stories/:storyId',
    schema: {
      summary: 'Delete an own story',
      params: storyParamsSchema,
      response: { 200: emptyResponseSchema },
    },
  },
  viewStory: {
    method: 'PUT',
    url: '/stories/:storyId/view',
    schema: {
      summary: 'Record the own view, and set the own like if isLiked is present; idempotent',
      params: storyParamsSchema,
      body: z.object({ isLiked: z.boolean().optional() }),
      response: { 200: emptyResponseSchema },
    },
  },
  listStoryViews: {
    method: 'GET',
    url: '/stories/:storyId/views',
    schema: {
      summary: 'List the views of an own story, newest first',
      params: storyParamsSchema,
      querystring: z.object({ cursor: idSchema.optional() }),
      response: { 200: storyViewPageSchema },
    },
  },
  setStoriesMuted: {
    method: 'PUT',
    url: '/users/:userId/stories/mute',
    schema: {
      summary: "Mute or unmute a user's stories",
      params: userParamsSchema,
      body: z.object({ isMuted: z.boolean() }),
      response: { 200: emptyResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;

export interface StoryServerEvents {
  /** What the own account sees of a user's stories may have changed. The client fetches them again. */
  storiesChanged: (event: z.infer<typeof userParamsSchema>) => void;
}
