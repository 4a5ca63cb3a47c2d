import { reportEndpoints } from '@messenger/protocol';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/http-server';
import { createReport } from './reports';

export function registerReportRoutes(http: HttpServer, context: ServerContext): void {
  http.route({
    ...reportEndpoints.createReport,
    handler: async ({ identity, body }) => {
      await context.rateLimiter.consumePoint('reportPerUser', identity.userId);
      await createReport(context, identity.userId, body);
      return {};
    },
  });
}
