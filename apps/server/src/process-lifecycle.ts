import { ConfigError } from './config';
import type { Server } from './create-server';

/** Starts listening, and shuts down on SIGINT or SIGTERM after the requests in progress finish. */
export async function listenUntilSignal({ http, context }: Server): Promise<void> {
  const { HOST, PORT } = context.config;
  await http.ready();
  try {
    await http.listen({ host: HOST, port: PORT });
  } catch (error) {
    throw new ConfigError(`Cannot listen on HOST=${HOST} PORT=${PORT}: ${String(error)}`, { cause: error });
  }

  async function stopServer(): Promise<void> {
    await http.close();
    await context.databasePool.end();
  }
  const signalReceived = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  signalReceived.then(stopServer).catch(exitWithError);
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
