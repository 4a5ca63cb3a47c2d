import { storyAudienceSchema, storyParamsSchema, userParamsSchema } from '@messenger/protocol';
import { z } from 'zod';
import { stagedMediaSchema } from '../media/local-media';

export const storyActionSchemas = [
  z.object({
    type: z.literal('postStory'),
    audience: storyAudienceSchema,
    media: z.tuple([stagedMediaSchema]),
  }),
  storyParamsSchema.extend({ type: z.literal('deleteStory') }),
  storyParamsSchema.extend({ type: z.literal('viewStory'), isLiked: z.boolean().optional() }),
  userParamsSchema.extend({ type: z.literal('setStoriesMuted'), isMuted: z.boolean() }),
] as const;
