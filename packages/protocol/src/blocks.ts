import { z } from 'zod';
import { userPageSchema, userResponseSchema } from './contacts';
import type { Endpoint } from './endpoint';
import { idSchema } from './primitives';
import { userParamsSchema } from './users';

export const BLOCK_PAGE_SIZE = 100;

export const blockEndpoints = {
  listBlockedUsers: {
    method: 'GET',
    url: '/blocks',
    schema: {
      summary: 'List one page of the users that the own account has blocked',
      querystring: z.object({ cursor: idSchema.optional() }),
      response: { 200: userPageSchema },
    },
  },
  blockUser: {
    method: 'PUT',
    url: '/blocks/:userId',
    schema: {
      summary: 'Block a user; idempotent',
      params: userParamsSchema,
      response: { 200: userResponseSchema },
    },
  },
  unblockUser: {
    method: 'DELETE',
    url: '/blocks/:userId',
    schema: {
      summary: 'Unblock a user; idempotent',
      params: userParamsSchema,
      response: { 200: userResponseSchema },
    },
  },
} as const satisfies Record<string, Endpoint>;
