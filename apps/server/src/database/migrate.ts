import { type Migration, Migrator, sql } from 'kysely';
import type { Pool } from 'pg';
import { createDatabase } from './connection';
import { accountsMigration } from './migrations/001-accounts';
import { chatsMigration } from './migrations/002-chats';
import { contactsMigration } from './migrations/003-contacts';
import { presenceMigration } from './migrations/004-presence';
import { mediaMigration } from './migrations/005-media';
import { reportsMigration } from './migrations/006-reports';
import { storiesMigration } from './migrations/007-stories';
import { callsMigration } from './migrations/009-calls';
import { notificationsMigration } from './migrations/010-notifications';
import { gamesMigration } from './migrations/011-games';
import { accountDeletionsMigration } from './migrations/012-account-deletions';

// A released migration never changes. Add a new one instead.
const SQL_BY_MIGRATION_NAME = {
  '001-accounts': accountsMigration,
  '002-chats': chatsMigration,
  '003-contacts': contactsMigration,
  '004-presence': presenceMigration,
  '005-media': mediaMigration,
  '006-reports': reportsMigration,
  '007-stories': storiesMigration,
  '009-calls': callsMigration,
  '010-notifications': notificationsMigration,
  '011-games': gamesMigration,
  '012-account-deletions': accountDeletionsMigration,
};

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Applies the pending migrations in one transaction. Kysely's advisory lock serializes concurrent callers. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(SQL_BY_MIGRATION_NAME).map(([name, statements]) => [name, createMigration(statements)]),
  );
  const migrator = new Migrator({
    db: createDatabase(pool),
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
}
