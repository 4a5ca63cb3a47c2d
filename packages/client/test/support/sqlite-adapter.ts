import { createRequire } from 'node:module';
import { join } from 'node:path';
import { type ClientDependencies, databaseAdapterOptions } from '../../src';

const requireModule = createRequire(import.meta.url);
const SQLiteAdapter = requireModule('@nozbe/watermelondb/adapters/sqlite').default;
requireModule('@nozbe/watermelondb/utils/common/logger').default.silence();

// WatermelonDB's Node driver has no option for pragmas, and its default waits for the disk at every commit.
// Without that wait, a commit still survives a killed process. No test cuts the power. WAL is the phone's journal mode.
const { prototype: sqlitePrototype } = requireModule('better-sqlite3');
const createDurableTransaction = sqlitePrototype.transaction;
sqlitePrototype.transaction = function createTransaction(operation: () => void) {
  this.exec('pragma synchronous = off; pragma journal_mode = wal');
  return createDurableTransaction.call(this, operation);
};

// The phone's driver prepares each query once per connection. The Node driver would prepare it for every call.
const prepareNewStatement = sqlitePrototype.prepare;
sqlitePrototype.prepare = function getCachedStatement(query: string) {
  this.statementByQuery ??= {};
  this.statementByQuery[query] ??= prepareNewStatement.call(this, query);
  return this.statementByQuery[query];
};

/** Opens a new connection to the device's SQLite file in directory. */
export function createSqliteAdapter(directory: string): ClientDependencies['databaseAdapter'] {
  return new SQLiteAdapter({ ...databaseAdapterOptions, dbName: join(directory, 'messenger.db') });
}
