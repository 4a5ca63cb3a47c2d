import { once } from 'node:events';
import type { Pool } from 'pg';
import { createTemporaryDatabase } from '../../dev/development-database';
import { connectToDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';

/** A migrated database without rows. */
export interface TestDatabase {
  url: string;
  pool: Pool;
  releaseDatabase: () => Promise<void>;
}

const idleDatabases: TestDatabase[] = [];

/** Releasing the result drops it. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const { url, dropDatabase } = await createTemporaryDatabase({ isDurable: false });
  const pool = await connectToDatabase(url, createLogger('silent', process.stdout));
  await migrateDatabase(pool);
  async function releaseDatabase() {
    await pool.end();
    await dropDatabase();
  }
  return { url, pool, releaseDatabase };
}

async function deleteAllRows(pool: Pool) {
  // The handler of an aborted request can outlive its server, and its transaction could deadlock with the deletion.
  while (pool.idleCount < pool.totalCount) await once(pool, 'release');
  const { rows } = await pool.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  // One statement satisfies every foreign key, and is much faster than truncate. Its triggers fill reference_checks.
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} as (delete from ${tablename})`);
  // A foreign key check that was planned while its table was empty would scan that table for each deleted row.
  await pool.query(`
    discard plans; set local enable_seqscan = off;
    with ${deletions.join(', ')} select; delete from reference_checks`);
}

/**
 * Releasing the result empties it for the next caller, because a new database with new connections costs PostgreSQL
 * half a second. The process must call dropIdleDatabases before it exits.
 */
export async function acquireReusableDatabase(): Promise<TestDatabase> {
  const database = idleDatabases.pop() ?? (await createTestDatabase());
  async function releaseDatabase() {
    await deleteAllRows(database.pool);
    idleDatabases.push(database);
  }
  return { ...database, releaseDatabase };
}

export async function dropIdleDatabases() {
  await Promise.all(idleDatabases.splice(0).map((database) => database.releaseDatabase()));
}
