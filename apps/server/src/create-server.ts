import type { ClientEvents } from '@messenger/protocol';
import type { ServerContext, ServerDependencies } from './context';
import { createDatabase } from './database/connection';
import { registerAuthRoutes } from './features/auth/routes';
import { registerChatRoutes } from './features/chats/routes';
import { registerMessageRoutes } from './features/messages/routes';
import { createMessageBatcher } from './features/messages/send-message';
import { createMessageEventHandlers } from './features/messages/socket-handlers';
import { registerUserRoutes } from './features/users/routes';
import type { EventHandlers } from './gateway/event-dispatch';
import { createGateway, acceptConnections } from './gateway/gateway';
import { registerAuthentication } from './http/authentication';
import { createHttpServer, type HttpServer } from './http/http-server';
import { RateLimiter } from './rate-limiter';

export interface Server {
  http: HttpServer;
  context: ServerContext;
}

export function createEventHandlers(context: ServerContext): EventHandlers<ClientEvents> {
  return { ...createMessageEventHandlers(context) };
}

/** Builds the HTTP API and the gateway. The caller starts listening, and owns the dependencies. */
export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const http = await createHttpServer(dependencies);
  const context: ServerContext = {
    ...dependencies,
    database: createDatabase(dependencies.databasePool),
    gateway: createGateway(http),
    rateLimiter: new RateLimiter(dependencies.config.RATE_LIMIT_MULTIPLIER),
    messageBatcher: createMessageBatcher(dependencies),
  };

  registerAuthentication(http, context);
  registerAuthRoutes(http, context);
  registerUserRoutes(http, context);
  registerChatRoutes(http, context);
  registerMessageRoutes(http, context);

  acceptConnections(context, createEventHandlers(context));

  return { http, context };
}
