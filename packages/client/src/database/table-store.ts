import { type Collection, type Model, Q } from '@nozbe/watermelondb';
import { dequal } from 'dequal';
import type { Entity, Table } from './table';

/** The changes that a write transaction has staged for one table. */
export interface PreparedChanges {
  /** Must be called in the same tick as Database.batch. */
  prepareRecords: () => Model[];
  /** Makes the new values visible to reads. Called after the batch commits. */
  publishValues: () => void;
  /** Must be called if the batch fails, because WatermelonDB refuses to update a record that it marked as deleted. */
  restoreRecords: () => void;
}

/** Reads one table as plain values. A value keeps its identity until it changes. */
export class TableStore<Value extends Entity> {
  // WatermelonDB mutates a record before its batch commits, and does not restore it if the batch fails.
  private readonly committedValueByRecord = new WeakMap<Model, Value>();
  /** The changes of the running transaction. null stages a deletion. */
  private readonly stagedValueById = new Map<string, Value | null>();

  constructor(
    private readonly table: Table<Value>,
    private readonly collection: Collection<Model>,
  ) {}

  async queryValues(...clauses: Q.Clause[]): Promise<Value[]> {
    const records = await this.collection.query(...clauses).fetch();
    return records.map((record) => this.getValue(record));
  }

  async findByIds(ids: string[]): Promise<Value[]> {
    const records = await this.findRecords(ids);
    return records.map((record) => this.getValue(record));
  }

  async findById(id: string): Promise<Value | undefined> {
    const [value] = await this.findByIds([id]);
    return value;
  }

  stageChange(id: string, value: Value | null): void {
    this.stagedValueById.set(id, value);
  }

  discardChanges(): void {
    this.stagedValueById.clear();
  }

  async prepareChanges(): Promise<PreparedChanges> {
    const records = await this.findRecords([...this.stagedValueById.keys()]);
    const recordById = new Map(records.map((record) => [record.id, record]));
    const statusByRecord = new Map(records.map((record) => [record, record.syncStatus]));
    const newValueByRecord = new Map<Model, Value>();
    return {
      prepareRecords: () =>
        [...this.stagedValueById].flatMap(([id, value]) => {
          const record = recordById.get(id);
          if (!value) return record?.prepareDestroyPermanently() ?? [];
          if (record && dequal(this.getValue(record), value)) return [];
          const preparedRecord = this.prepareSave(record, value);
          newValueByRecord.set(preparedRecord, value);
          return preparedRecord;
        }),
      publishValues: () =>
        newValueByRecord.forEach((value, record) => this.committedValueByRecord.set(record, value)),
      restoreRecords: () => {
        for (const [record, status] of statusByRecord) record._raw._status = status;
      },
    };
  }

  private async findRecords(ids: string[]): Promise<Model[]> {
    return ids.length === 0 ? [] : this.collection.query(Q.where('id', Q.oneOf(ids))).fetch();
  }

  private prepareSave(record: Model | undefined, value: Value): Model {
    const columnValues = { ...this.table.getColumnValues(value), json: JSON.stringify(value) };
    if (!record) return this.collection.prepareCreateFromDirtyRaw({ id: value.id, ...columnValues });
    return record.prepareUpdate(() => {
      for (const [name, columnValue] of Object.entries(columnValues)) record._setRaw(name, columnValue);
    });
  }

  private getValue(record: Model): Value {
    let value = this.committedValueByRecord.get(record);
    if (!value) {
      value = this.table.schema.parse(JSON.parse(String(record._getRaw('json'))));
      this.committedValueByRecord.set(record, value);
    }
    return value;
  }
}
