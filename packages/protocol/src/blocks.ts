import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { idSchema } from './primitives';
import { userParamsSchema, userSchema } from './users';

export const BLOCK_PAGE_SIZE = 100;

const blockPageSchema = z.object({ users: z.array(userSchema), nextCursor: idSchema.nullable() });
export type BlockPage = z.infer<typeof blockPageSchema>;

const userResponse = { 200: z.object({ user: userSchema }) };

export const blockEndpoints = {
  listBlockedUsers: {
    method: 'GET',
    url: '/blocks',
    schema: {
      summary: 'List one page of the users that the own account has blocked',
      querystring: z.object({ cursor: idSchema.optional() }),
      response: { 200: blockPageSchema },
    },
  },
  blockUser: {
    method: 'PUT',
    url: '/blocks/:userId',
    schema: { summary: 'Block a user; idempotent', params: userParamsSchema, response: userResponse },
  },
  unblockUser: {
    method: 'DELETE',
    url: '/blocks/:userId',
    schema: { summary: 'Unblock a user; idempotent', params: userParamsSchema, response: userResponse },
  },
} as const satisfies Record<string, Endpoint>;
