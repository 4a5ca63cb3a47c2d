import { blockEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { blockUser, listBlockedUsers, unblockUser } from './blocks';

export function registerBlockRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...blockEndpoints.listBlockedUsers,
    handler: ({ identity, query }) => listBlockedUsers(context.database, identity.userId, query.cursor),
  });

  http.route({
    ...blockEndpoints.blockUser,
    handler: async ({ identity, params }) => ({
      user: await blockUser(context, identity.userId, params.userId),
    }),
  });

  http.route({
    ...blockEndpoints.unblockUser,
    handler: async ({ identity, params }) => ({
      user: await unblockUser(context, identity.userId, params.userId),
    }),
  });
}
