import { CamelCasePlugin, Kysely, PostgresDialect, type Transaction as KyselyTransaction } from 'kysely';
import { DatabaseError, Pool } from 'pg';
import type { Logger } from 'pino';
import { ConfigError } from '../config';
import type { Tables } from './tables';

/** The query builder. A Transaction is also a Database. */
export type Database = Kysely<Tables>;
export type Transaction = KyselyTransaction<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;
// A new connection has to fill its catalog caches and prepare its statements again.
const IDLE_TIMEOUT_MS = 5 * 60_000;
const PLANNER_OPTIONS = [
  // JIT and parallel workers take longer to start than a query runs.
  '-c jit=off',
  '-c max_parallel_workers_per_gather=0',
  // The default of 4 models a spinning disk, and makes the planner scan a table to join a few dozen of its rows.
  '-c random_page_cost=1.1',
].join(' ');

/** Returns a pool that has connected once. Throws a ConfigError if PostgreSQL is unreachable or refuses the login. */
export async function connectToDatabase(databaseUrl: string, logger: Logger): Promise<Pool> {
  const pool = new Pool({
    connectionString: databaseUrl,
    options: PLANNER_OPTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Without probes, a query to a host that died without closing the connection never ends.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits it only for idle connections.
  pool.on('error', (error) => logger.debug({ err: error }, 'idle database connection removed from the pool'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ err: error }, 'database connection failed')),
  );
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    const reason = error instanceof AggregateError ? error.errors.join('; ') : String(error);
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${reason}).\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
      { cause: error },
    );
  }
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof DatabaseError ? error.constraint : undefined;
}
