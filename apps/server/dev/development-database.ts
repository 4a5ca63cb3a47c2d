import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { config as loadEnvironmentFile } from 'dotenv';
import { escapeIdentifier, type Pool } from 'pg';
import { ConfigError, databaseUrlSchema } from '../src/config';
import { connectToDatabase } from '../src/database/connection';
import { createLogger } from '../src/logger';

loadEnvironmentFile({ path: new URL('../../../.env', import.meta.url), quiet: true });

export function getDevelopmentDatabaseUrl(): string {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/messenger_dev`;
  const result = databaseUrlSchema.safeParse(process.env.DATABASE_URL ?? defaultUrl);
  if (!result.success) {
    throw new ConfigError('DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  return result.data;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function withMaintenancePool(
  databaseUrl: string,
  operation: (pool: Pool) => Promise<unknown>,
): Promise<void> {
  const pool = await connectToDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    createLogger('silent', process.stdout),
  );
  try {
    await operation(pool);
  } finally {
    await pool.end();
  }
}

export function ensureDatabaseExists(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenancePool(databaseUrl, async (pool) => {
    const { rowCount } = await pool.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 1) return;
    try {
      await pool.query(`create database ${escapeIdentifier(name)} encoding 'UTF8' template template0`);
    } catch (error) {
      throw new ConfigError(
        `Cannot create the database "${name}" that DATABASE_URL names: ${String(error)}`,
        { cause: error },
      );
    }
  });
}

function dropDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return withMaintenancePool(databaseUrl, async (pool) => {
    // `with (force)` fails if the role may not signal an autovacuum worker. A plain drop stops that worker itself.
    await pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = $1 and usename = current_user and backend_type = 'client backend'`,
      [name],
    );
    await pool.query(`drop database ${escapeIdentifier(name)}`);
  });
}

export interface TemporaryDatabase {
  url: string;
  dropDatabase: () => Promise<void>;
}

/** Creates an empty database, for a test or a benchmark, on the PostgreSQL server of DATABASE_URL. */
export async function createTemporaryDatabase({ isDurable = true } = {}): Promise<TemporaryDatabase> {
  const name = `messenger_temporary_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await ensureDatabaseExists(url);
  if (!isDurable) {
    await withMaintenancePool(url, (pool) =>
      pool.query(`alter database ${name} set synchronous_commit = off`),
    );
  }
  return {
    url,
    dropDatabase: () => dropDatabase(url),
  };
}
