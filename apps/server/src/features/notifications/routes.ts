import { notificationEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { registerPushToken } from './push-tokens';

export function registerNotificationRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...notificationEndpoints.registerPushToken,
    async handler({ identity, body }) {
      await registerPushToken(context.database, identity.sessionId, body);
      return {};
    },
  });
}
