import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { normalizeTypedText } from './login';
import { notificationSettingsSchema } from './notifications';
import { createNameSchema, idSchema, searchQuerySchema } from './primitives';
import { storyAudienceSchema } from './story-audience';

const MAX_NAME_LENGTH = 64;
export const MAX_USER_LOOKUP_COUNT = 200;

export const displayNameSchema = createNameSchema(MAX_NAME_LENGTH);

export function normalizeUsername(input: string): string {
  return normalizeTypedText(input).replace(/^@/, '');
}

export const usernameSchema = z
  .string()
  .overwrite(normalizeUsername)
  .regex(/^\w{5,32}$/, 'expected 5 to 32 ASCII letters, digits or underscores');

export const visibilitySchema = z.enum(['everyone', 'contacts', 'nobody']);
export type Visibility = z.infer<typeof visibilitySchema>;

/** A profile as the requesting user may see it. */
export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string().describe('Empty until the user completes profile setup.'),
    username: z.string().nullable(),
    phone: z.string().optional().describe('Omitted unless the requesting user may see it.'),
    contactName: z
      .string()
      .optional()
      .describe('Present if the requesting user has saved this user as a contact.'),
    isBlocked: z.literal(true).optional().describe('Present if the requesting user has blocked this user.'),
    isDeleted: z.literal(true).optional(),
    avatarKey: idSchema.optional(),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

/** The requesting user's own profile, with its private fields. */
export const accountSchema = userSchema
  .extend({
    email: z.string().nullable(),
    isEmailVerified: z.boolean(),
    hasPassword: z.boolean(),
    ...notificationSettingsSchema.shape,
    storyAudience: storyAudienceSchema.describe('The default audience of a new story.'),
    phoneVisible: visibilitySchema,
    lastSeenVisible: visibilitySchema,
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export const accountResponseSchema = z.object({ user: accountSchema });

const accountChangesSchema = z
  .object({
    displayName: displayNameSchema,
    username: usernameSchema.nullable(),
    avatarKey: idSchema.nullable(),
    ...notificationSettingsSchema.shape,
    storyAudience: storyAudienceSchema,
    phoneVisible: visibilitySchema,
    lastSeenVisible: visibilitySchema,
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChangesSchema>;

export const userParamsSchema = z.object({ userId: idSchema });

export const userIdsSchema = z.object({ userIds: z.array(idSchema).min(1).max(MAX_USER_LOOKUP_COUNT) });

export const userEndpoints = {
  getAccount: {
    method: 'GET',
    url: '/users/me',
    schema: { summary: 'Get the own account', response: { 200: accountResponseSchema } },
  },
  updateAccount: {
    method: 'PATCH',
    url: '/users/me',
    schema: {
      summary: 'Update the own account',
      body: accountChangesSchema,
      response: { 200: accountResponseSchema },
    },
  },
  getUser: {
    method: 'GET',
    url: '/users/:userId',
    schema: {
      summary: 'Get a profile',
      params: userParamsSchema,
      response: { 200: z.object({ user: userSchema }) },
    },
  },
  listUsers: {
    method: 'POST',
    url: '/users/lookup',
    schema: {
      summary: 'Get several profiles; unknown ids are omitted',
      body: userIdsSchema,
      response: { 200: z.object({ users: z.array(userSchema) }) },
    },
  },
  searchUsers: {
    method: 'GET',
    url: '/users',
    schema: {
      summary: 'Find users by username prefix or by complete phone number',
      querystring: z.object({ query: searchQuerySchema }),
      response: { 200: z.object({ users: z.array(userSchema) }) },
    },
  },
} as const satisfies Record<string, Endpoint>;

export interface UserServerEvents {
  /** The own account changed. The client fetches it again. */
  accountChanged: () => void;
  /** A profile changed, or what the own account may see of it. A client that has cached it fetches it again. */
  userChanged: (event: z.infer<typeof userParamsSchema>) => void;
}
