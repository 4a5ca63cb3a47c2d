import type { ClientEvents } from '@messenger/protocol';
import type { ServerContext, ServerDependencies } from './context';
import { createDatabase } from './database/connection';
import { registerAuthRoutes } from './features/auth/routes';
import { registerBlockRoutes } from './features/blocks/routes';
import { callJobs } from './features/calls/jobs';
import { createCallEventHandlers } from './features/calls/socket-handlers';
import { chatJobs } from './features/chats/jobs';
import { registerMemberRoutes } from './features/chats/member-routes';
import { registerChatRoutes } from './features/chats/routes';
import { registerContactRoutes } from './features/contacts/routes';
import { gameJobs } from './features/games/jobs';
import { registerGameRoutes } from './features/games/routes';
import { createGameEventHandlers } from './features/games/socket-handlers';
import { mediaJobs } from './features/media/cleanup';
import { UploadProcessor } from './features/media/processing/upload-processor';
import { registerMediaRoutes } from './features/media/routes';
import { createReactionBatcher } from './features/messages/reactions';
import { registerMessageRoutes } from './features/messages/routes';
import { createMessageBatcher } from './features/messages/send-message';
import { createMessageEventHandlers } from './features/messages/socket-handlers';
import { notificationJobs } from './features/notifications/jobs';
import { registerNotificationRoutes } from './features/notifications/routes';
import { presenceJobs } from './features/presence/jobs';
import { PresenceTracker } from './features/presence/presence-tracker';
import { createPresenceEventHandlers } from './features/presence/socket-handlers';
import { reportJobs } from './features/reports/jobs';
import { registerReportRoutes } from './features/reports/routes';
import { settingsJobs } from './features/settings/jobs';
import { registerSettingsRoutes } from './features/settings/routes';
import { storyJobs } from './features/stories/delete-stories';
import { registerStoryRoutes } from './features/stories/routes';
import { registerUserRoutes } from './features/users/routes';
import type { EventHandlers } from './gateway/event-dispatch';
import { acceptConnections, createGateway } from './gateway/gateway';
import { gatewayJobs } from './gateway/reconcile-sockets';
import { createSessionChatsBatcher } from './gateway/session-chats';
import { registerAuthentication } from './http/authentication';
import { createHttpServer, type HttpServer } from './http/http-server';
import { createMetrics } from './metrics';
import { schedulePeriodicJobs } from './periodic-jobs';
import { RateLimiter } from './rate-limiter';

export interface Server {
  http: HttpServer;
  context: ServerContext;
}

export const PERIODIC_JOBS = [
  ...settingsJobs,
  ...callJobs,
  ...chatJobs,
  ...gameJobs,
  ...storyJobs,
  ...mediaJobs,
  ...presenceJobs,
  ...notificationJobs,
  ...reportJobs,
  ...gatewayJobs,
];

export function createEventHandlers(context: ServerContext): EventHandlers<ClientEvents> {
  return {
    ...createCallEventHandlers(context),
    ...createGameEventHandlers(context),
    ...createMessageEventHandlers(context),
    ...createPresenceEventHandlers(context),
  };
}

function createContext(dependencies: ServerDependencies, http: HttpServer): ServerContext {
  const services = {
    ...dependencies,
    database: createDatabase(dependencies.databasePool),
    gateway: createGateway(http, dependencies.cluster),
  };
  return {
    ...services,
    metrics: createMetrics(services),
    rateLimiter: new RateLimiter(dependencies.config.RATE_LIMIT_MULTIPLIER, dependencies.cluster),
    messageBatcher: createMessageBatcher(services),
    reactionBatcher: createReactionBatcher(services),
    sessionChatsBatcher: createSessionChatsBatcher(services.database),
    presenceTracker: new PresenceTracker(services),
    uploadProcessor: new UploadProcessor(services),
  };
}

/** Builds the HTTP API, the gateway and the jobs. The caller starts listening, and owns the dependencies. */
export async function createServer(dependencies: ServerDependencies, jobs = PERIODIC_JOBS): Promise<Server> {
  const http = await createHttpServer(dependencies);
  const context = createContext(dependencies, http);

  registerAuthentication(http, context);
  registerAuthRoutes(http, context);
  registerUserRoutes(http, context);
  registerSettingsRoutes(http, context);
  registerContactRoutes(http, context);
  registerBlockRoutes(http, context);
  registerReportRoutes(http, context);
  registerChatRoutes(http, context);
  registerMemberRoutes(http, context);
  registerMessageRoutes(http, context);
  registerMediaRoutes(http, context);
  registerNotificationRoutes(http, context);
  registerStoryRoutes(http, context);
  registerGameRoutes(http, context);

  acceptConnections(context, createEventHandlers(context));
  schedulePeriodicJobs(http, context, jobs);
  http.addHook('preClose', () => context.uploadProcessor.stopProcessing());
  http.addHook('onClose', () => context.presenceTracker.flushChanges());

  return { http, context };
}
