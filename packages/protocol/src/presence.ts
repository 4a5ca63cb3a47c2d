import { z } from 'zod';
import type { ErrorResponse } from './errors';
import { idSchema, timestampSchema } from './primitives';
import type { userIdsSchema, userParamsSchema } from './users';

const presenceStatusSchema = z.enum(['online', 'desktop', 'offline']);
export type PresenceStatus = z.infer<typeof presenceStatusSchema>;

const presenceSchema = z.object({
  userId: idSchema,
  status: presenceStatusSchema,
  lastSeenAt: timestampSchema.optional(),
});
export type Presence = z.infer<typeof presenceSchema>;

export const presenceResponseSchema = z.object({ presences: z.array(presenceSchema) });
export const foregroundRequestSchema = z.object({ isForeground: z.boolean() });

export interface PresenceClientEvents {
  setForeground: (request: z.infer<typeof foregroundRequestSchema>) => void;
  /** Returns the presences that the user may see, and subscribes to one presenceChanged event for each. */
  watchPresence: (
    request: z.infer<typeof userIdsSchema>,
    acknowledge: (response: z.infer<typeof presenceResponseSchema> | ErrorResponse) => void,
  ) => void;
}

export interface PresenceServerEvents {
  presenceChanged: (event: z.infer<typeof userParamsSchema>) => void;
}
