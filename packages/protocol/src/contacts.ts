import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { createTextSchema, idSchema } from './primitives';
import { displayNameSchema, userParamsSchema, userSchema } from './users';

export const MAX_CONTACT_COUNT = 20_000;
export const CONTACT_PAGE_SIZE = 1000;
export const MAX_PHONE_MATCH_COUNT = 1000;

export const userResponseSchema = z.object({ user: userSchema });

export const userPageSchema = z.object({ users: z.array(userSchema), nextCursor: idSchema.nullable() });
export type UserPage = z.infer<typeof userPageSchema>;

export const contactEndpoints = {
  listContacts: {
    method: 'GET',
    url: '/contacts',
    schema: {
      summary: 'List the own contacts in ascending order of id',
      querystring: z.object({ cursor: idSchema.optional() }),
      response: { 200: userPageSchema },
    },
  },
  getContactsDigest: {
    method: 'GET',
    url: '/contacts/digest',
    schema: {
      summary: 'Get a hash that changes whenever the contact list does',
      response: { 200: z.object({ digest: z.string() }) },
    },
  },
  saveContact: {
    method: 'PUT',
    url: '/contacts/:userId',
    schema: {
      summary: 'Add or rename a contact',
      params: userParamsSchema,
      body: z.object({ name: displayNameSchema }),
      response: { 200: userResponseSchema },
    },
  },
  removeContact: {
    method: 'DELETE',
    url: '/contacts/:userId',
    schema: {
      summary: 'Remove a contact; idempotent',
      params: userParamsSchema,
      response: { 200: userResponseSchema },
    },
  },
  matchPhoneNumbers: {
    method: 'POST',
    url: '/contacts/matches',
    schema: {
      summary: 'Find the users who have one of the given E.164 numbers; the numbers are not stored',
      body: z.object({ phones: z.array(createTextSchema(24)).min(1).max(MAX_PHONE_MATCH_COUNT) }),
      response: { 200: z.object({ matches: z.array(z.object({ phoneIndex: z.int(), user: userSchema })) }) },
    },
  },
} as const satisfies Record<string, Endpoint>;
