import { z } from 'zod';
import type { Table } from './table';

const metadataEntrySchema = z.object({ id: z.string(), value: z.string() });
export type MetadataEntry = z.infer<typeof metadataEntrySchema>;

/** Single values that describe the cached data, and are deleted with it. */
export const metadataTable: Table<MetadataEntry> = {
  name: 'metadata',
  schema: metadataEntrySchema,
  columns: [],
  getColumnValues: () => ({}),
};
