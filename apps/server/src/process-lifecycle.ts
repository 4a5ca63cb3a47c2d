import { ConfigError } from './config';
import type { Server } from './create-server';

// Node's default of 511 overflows when all clients reconnect together. Linux caps it at net.core.somaxconn.
const LISTEN_BACKLOG = 65_535;
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function stopServer({ http, context }: Server): Promise<void> {
  context.logger.info('shutting down');
  setTimeout(() => exitWithError(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`), SHUTDOWN_TIMEOUT_MS).unref();
  // close() ends only the keep-alive connections that are idle at that moment.
  setInterval(() => http.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
  await http.close();
  await context.databasePool.end();
  context.cluster.close();
}

/** Starts listening, and shuts down on SIGINT or SIGTERM after the requests in progress finish. */
export async function listenUntilSignal(server: Server): Promise<void> {
  const { http, context } = server;
  const { HOST, PORT } = context.config;
  await http.ready();
  try {
    await http.listen({ host: HOST, port: PORT, backlog: LISTEN_BACKLOG });
  } catch (error) {
    throw new ConfigError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${String(error)}`, { cause: error });
  }

  const signalReceived = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  signalReceived.then(() => stopServer(server)).catch(exitWithError);
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
