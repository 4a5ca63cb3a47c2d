import type { ColumnSchema } from '@nozbe/watermelondb';
import type { z } from 'zod';

export interface Entity {
  id: string;
}

export type ColumnValues = Record<string, string | number | boolean>;

/**
 * A table stores immutable values as JSON in its `json` column. The other columns repeat the fields
 * that queries filter or sort by.
 */
export interface Table<Value extends Entity> {
  name: string;
  /** Validates a value when it is read. A field added after a release needs a default here. */
  schema: z.ZodType<Value>;
  columns: ColumnSchema[];
  /** The column names of one composite index. */
  indexColumns?: string[];
  getColumnValues(value: Value): ColumnValues;
}
