import { appSchema, type TableSchema, tableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import { chatsTable } from '../features/chats/chats-table';
import { gamesTable } from '../features/games/games-table';
import { mediaCacheTable } from '../features/media/cache-table';
import { messagesTable } from '../features/messages/messages-table';
import { storiesTable } from '../features/stories/stories-table';
import { usersTable } from '../features/users/users-table';
import { outboxTable } from '../outbox/outbox-table';
import { metadataTable } from './metadata-table';
import type { Entity, Table } from './table';

export const TABLES: Table<Entity>[] = [
  chatsTable,
  gamesTable,
  mediaCacheTable,
  messagesTable,
  metadataTable,
  outboxTable,
  storiesTable,
  usersTable,
];

function toTableSchema({ name, columns, indexColumns }: Table<Entity>): TableSchema {
  // WatermelonDB's isIndexed creates only single-column indexes.
  const indexSql = indexColumns ? `create index "${name}_index" on "${name}" (${indexColumns.join()});` : '';
  return tableSchema({
    name,
    columns: [...columns, { name: 'json', type: 'string' }],
    unsafeSql: (tableSql) => tableSql + indexSql,
  });
}

// WatermelonDB deletes all data when it finds no migration path, so every new version needs a migration.
export const databaseAdapterOptions = {
  schema: appSchema({ version: 1, tables: TABLES.map(toTableSchema) }),
  migrations: schemaMigrations({ migrations: [] }),
};
