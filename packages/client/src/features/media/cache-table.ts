import type { MediaVariant } from '@messenger/protocol';
import { z } from 'zod';
import type { Table } from '../../database/table';

const cacheEntrySchema = z.object({
  id: z.string(),
  key: z.string(),
  path: z.string(),
  sizeBytes: z.int(),
  lastUsedAt: z.number(),
  /** A photo that this device sent also serves as its own thumbnail. */
  isSentPhoto: z.boolean(),
});
export type CacheEntry = z.infer<typeof cacheEntrySchema>;

export const mediaCacheTable: Table<CacheEntry> = {
  name: 'media_cache',
  schema: cacheEntrySchema,
  columns: [],
  getColumnValues: () => ({}),
};

export function getCacheId(key: string, variant: MediaVariant): string {
  return `${key}.${variant}`;
}

export function listCacheIds(key: string): string[] {
  return [getCacheId(key, 'original'), getCacheId(key, 'thumbnail')];
}
