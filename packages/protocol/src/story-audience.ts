import { z } from 'zod';
import { idSchema } from './primitives';

export const MAX_AUDIENCE_USER_COUNT = 1000;

export const audienceTypeSchema = z.enum(['everyone', 'contacts', 'selected', 'except']);
export type AudienceType = z.infer<typeof audienceTypeSchema>;

export const storyAudienceSchema = z
  .object({
    type: audienceTypeSchema,
    userIds: z
      .array(idSchema)
      .max(MAX_AUDIENCE_USER_COUNT)
      .describe('The viewers for selected, and the excluded contacts for except. Other types ignore it.'),
  })
  .refine(
    ({ type, userIds }) => type !== 'selected' || userIds.length > 0,
    'expected at least one id in userIds for type selected',
  );
export type StoryAudience = z.infer<typeof storyAudienceSchema>;
