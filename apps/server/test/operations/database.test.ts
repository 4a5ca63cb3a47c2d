import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/development-database';
import { connectToDatabase } from '../../src/database/connection';
import { migrateDatabase } from '../../src/database/migrate';
import { createLogger } from '../../src/logger';
import { createHttpClient, setUpServer } from '../support';

const server = setUpServer();
const emptyDatabase = await createTemporaryDatabase();
const pools = await Promise.all(
  [0, 1, 2].map(() => connectToDatabase(emptyDatabase.url, createLogger('silent', process.stdout))),
);
afterAll(async () => {
  await Promise.all(pools.map((pool) => pool.end()));
  await emptyDatabase.dropDatabase();
});

it('applies each migration once when several nodes start together', async () => {
  const query = 'select name from kysely_migration order by name';

  await Promise.all(pools.map(migrateDatabase));

  expect((await pools[0].query(query)).rows).toEqual((await server.context.databasePool.query(query)).rows);
});

describe('when PostgreSQL refuses connections', () => {
  async function getStatus(path) {
    return (await createHttpClient(server).sendRawRequest('GET', path)).status;
  }

  async function denyConnections() {
    const name = new URL(server.context.config.DATABASE_URL).pathname.slice(1);
    async function allowConnections() {
      await pools[0].query(`alter database ${name} allow_connections true`);
    }
    onTestFinished(allowConnections);
    await pools[0].query(`alter database ${name} allow_connections false`);
    await pools[0].query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
      [name],
    );
    return allowConnections;
  }

  it('/ready returns 503', async () => {
    await denyConnections();

    await expect.poll(() => getStatus('/ready')).toBe(503);
  });

  it('/health returns 200', async () => {
    await denyConnections();

    expect(await getStatus('/health')).toBe(200);
  });

  it('/ready returns 200 once it accepts them again', async () => {
    const allowConnections = await denyConnections();

    await allowConnections();

    await expect.poll(() => getStatus('/ready')).toBe(200);
  });
});
