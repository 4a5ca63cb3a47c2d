import fastify from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import { ConfigError } from '../config';
import type { Server } from '../create-server';

/** Serves /metrics on METRICS_PORT, if it is set, until the server closes. The public port has no such route. */
export async function startMetricsListener({ http, context: { config, metrics } }: Server): Promise<void> {
  const { METRICS_HOST: host, METRICS_PORT: port } = config;
  if (port === undefined) return;
  const { registry, requestDuration } = metrics;
  collectDefaultMetrics({ register: registry });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const listener = fastify({ forceCloseConnections: true });
  listener.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  http.addHook('onClose', () => listener.close());
  try {
    await listener.listen({ host, port });
  } catch (error) {
    throw new ConfigError(`Cannot listen on METRICS_HOST=${host} METRICS_PORT=${port}: ${String(error)}`, {
      cause: error,
    });
  }
}
