import type { Message, Story, User } from '@messenger/protocol';
import { Database, type DatabaseAdapter, Model } from '@nozbe/watermelondb';
import { dequal } from 'dequal';
import { distinctUntilChanged, filter, type Observable, startWith, Subject } from 'rxjs';
import { exhaustMapWithTrailing } from 'rxjs-exhaustmap-with-trailing';
import { chatsTable, type LocalChat } from '../features/chats/chats-table';
import { gamesTable, type LocalGame } from '../features/games/games-table';
import { type CacheEntry, mediaCacheTable } from '../features/media/cache-table';
import { messagesTable } from '../features/messages/messages-table';
import { storiesTable } from '../features/stories/stories-table';
import { usersTable } from '../features/users/users-table';
import { type OutboxItem, outboxTable } from '../outbox/outbox-table';
import { type MetadataEntry, metadataTable } from './metadata-table';
import { TABLES } from './schema';
import type { Entity, Table } from './table';
import { TableStore } from './table-store';

/** Collects changes, which commit together when the operation returns. Reads do not see them before that. */
export interface Transaction {
  saveValue: <Value extends Entity>(store: TableStore<Value>, value: NoInfer<Value>) => void;
  deleteValue: (store: TableStore<Entity>, id: string) => void;
}

/** The session ended while an operation was in progress. */
export class DatabaseClosedError extends Error {}

function createModelClass({ name }: Table<Entity>): typeof Model {
  return class extends Model {
    static override table = name;
  };
}

/** The device's copy of one account's data. */
export class LocalDatabase {
  readonly chats: TableStore<LocalChat>;
  readonly games: TableStore<LocalGame>;
  readonly mediaCache: TableStore<CacheEntry>;
  readonly messages: TableStore<Message>;
  readonly metadata: TableStore<MetadataEntry>;
  readonly outbox: TableStore<OutboxItem>;
  readonly stories: TableStore<Story>;
  readonly users: TableStore<User>;

  private readonly database: Database;
  private readonly committed = new Subject<TableStore<Entity>[]>();
  private isClosed = false;

  constructor(adapter: DatabaseAdapter) {
    this.database = new Database({ adapter, modelClasses: TABLES.map(createModelClass) });
    this.chats = this.createStore(chatsTable);
    this.games = this.createStore(gamesTable);
    this.mediaCache = this.createStore(mediaCacheTable);
    this.messages = this.createStore(messagesTable);
    this.metadata = this.createStore(metadataTable);
    this.outbox = this.createStore(outboxTable);
    this.stories = this.createStore(storiesTable);
    this.users = this.createStore(usersTable);
  }

  /** Runs operation with exclusive access, and commits its changes as one batch. It must not wait for the network. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result> | Result): Promise<Result> {
    return this.database.write(async () => {
      if (this.isClosed) throw new DatabaseClosedError('cannot write: the database is closed');
      const stores = new Set<TableStore<Entity>>();
      const stageChange = (store: TableStore<Entity>, id: string, value: Entity | null): void => {
        stores.add(store);
        store.stageChange(id, value);
      };
      try {
        const result = await operation({
          saveValue: (store, value) => stageChange(store, value.id, value),
          deleteValue: (store, id) => stageChange(store, id, null),
        });
        await this.commitChanges([...stores]);
        return result;
      } finally {
        stores.forEach((store) => store.discardChanges());
      }
    });
  }

  /** Emits now, and after each commit that changes one of stores. */
  observeCommits(stores: TableStore<Entity>[]): Observable<unknown> {
    return this.committed.pipe(
      filter((changedStores) => changedStores.some((store) => stores.includes(store))),
      startWith(null),
    );
  }

  /** Emits the result of query now, and again whenever a change to one of stores alters it. query sees no partial write. */
  observeQuery<Result>(stores: TableStore<Entity>[], query: () => Promise<Result>): Observable<Result> {
    return this.observeCommits(stores).pipe(
      exhaustMapWithTrailing(() => (this.isClosed ? [] : this.database.read(query))),
      distinctUntilChanged<Result>(dequal),
    );
  }

  /** Rejects all later writes, and resolves when the running operations have finished. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.database.read(() => Promise.resolve());
  }

  async deleteAllData(): Promise<void> {
    await this.database.write(() => this.database.unsafeResetDatabase());
  }

  private createStore<Value extends Entity>(table: Table<Value>): TableStore<Value> {
    return new TableStore(table, this.database.get(table.name));
  }

  private async commitChanges(stores: TableStore<Entity>[]): Promise<void> {
    const changes = await Promise.all(stores.map((store) => store.prepareChanges()));
    const recordsByStoreIndex = changes.map((change) => change.prepareRecords());
    const changedStores = stores.filter((_store, index) => recordsByStoreIndex[index]?.length);
    if (changedStores.length === 0) return;
    try {
      await this.database.batch(recordsByStoreIndex.flat());
    } catch (error) {
      changes.forEach((change) => change.restoreRecords());
      throw error;
    }
    changes.forEach((change) => change.publishValues());
    this.committed.next(changedStores);
  }
}
