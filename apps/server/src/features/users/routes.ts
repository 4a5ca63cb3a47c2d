import { userEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { getUserRow, serializeAccount, updateAccount } from './accounts';
import { getUser, listUsers, searchUsers } from './profiles';

export function registerUserRoutes(http: HttpServer, context: ServerContext): void {
  const { database, rateLimiter } = context;

  http.route({
    ...userEndpoints.getAccount,
    handler: async ({ identity }) => ({
      user: serializeAccount(await getUserRow(database, identity.userId)),
    }),
  });

  http.route({
    ...userEndpoints.updateAccount,
    handler: async ({ identity, body }) => ({ user: await updateAccount(context, identity.userId, body) }),
  });

  http.route({
    ...userEndpoints.getUser,
    handler: async ({ identity, params }) => ({
      user: await getUser(database, identity.userId, params.userId),
    }),
  });

  http.route({
    ...userEndpoints.listUsers,
    handler: async ({ identity, body }) => ({
      users: await listUsers(database, identity.userId, body.userIds),
    }),
  });

  http.route({
    ...userEndpoints.searchUsers,
    handler: async ({ identity, query, ip }) => {
      await rateLimiter.consumePoint('lookupPerAddress', ip);
      await rateLimiter.consumePoint('lookupPerUser', identity.userId);
      return { users: await searchUsers(database, identity.userId, query.query) };
    },
  });
}
