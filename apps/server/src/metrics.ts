import { Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerServices } from './context';

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  socketEvents: Counter<'event' | 'result'>;
  droppedConnections: Counter<'reason'>;
}

function registerGauge(registry: Registry, name: string, help: string, getValue: () => number): void {
  const gauge: Gauge = new Gauge({ name, help, registers: [registry], collect: () => gauge.set(getValue()) });
}

/** Every label takes its values from a fixed set, so no request can add a time series or put user data in one. */
export function createMetrics({ gateway, databasePool, cluster }: ServerServices): Metrics {
  const registry = new Registry();
  registerGauge(registry, 'messenger_sockets', 'Authenticated sockets', () => gateway.sockets.sockets.size);
  registerGauge(
    registry,
    'messenger_database_waiting_queries',
    'Queries that wait for a pooled connection',
    () => databasePool.waitingCount,
  );
  registerGauge(registry, 'messenger_cluster_connected', '0 while Redis is unreachable, otherwise 1', () =>
    Number(cluster.isConnected()),
  );
  return {
    registry,
    requestDuration: new Histogram({
      name: 'messenger_http_request_duration_seconds',
      help: 'Duration of HTTP requests',
      labelNames: ['method', 'route', 'status'],
      registers: [registry],
    }),
    socketEvents: new Counter({
      name: 'messenger_socket_events_total',
      help: 'Events from clients. result is ok or an error code',
      labelNames: ['event', 'result'],
      registers: [registry],
    }),
    droppedConnections: new Counter({
      name: 'messenger_dropped_connections_total',
      help: 'Connections that exceeded a limit',
      labelNames: ['reason'],
      registers: [registry],
    }),
  };
}
