import type { MediaVariant } from '@messenger/protocol';
import type { ClientContext } from '../../client';
import { type CacheEntry, getCacheId, listCacheIds } from './cache-table';
import { getStoredFile } from './device-files';
import { toSafeFileName } from './file-names';
import { findStagedPath } from './local-media';

export const MAX_CACHE_BYTES = 1024 ** 3;
/** A file that was used within this time may be open, so the size limit does not evict it. */
export const EVICTION_DELAY_MS = 5 * 60_000;
/** Keeps scrolling from writing to the database for every picture. */
const LAST_USED_RESOLUTION_MS = 60_000;

function sumSizes(entries: CacheEntry[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
}

/** Returns the least recently used entries without which the rest fit in MAX_CACHE_BYTES. */
export function selectEvictedEntries(entries: CacheEntry[], now: number): CacheEntry[] {
  const evictedEntries: CacheEntry[] = [];
  let totalBytes = sumSizes(entries);
  for (const entry of [...entries].sort((first, second) => first.lastUsedAt - second.lastUsedAt)) {
    if (totalBytes <= MAX_CACHE_BYTES || now - entry.lastUsedAt < EVICTION_DELAY_MS) break;
    evictedEntries.push(entry);
    totalBytes -= entry.sizeBytes;
  }
  return evictedEntries;
}

async function deleteEntries({ database, files }: ClientContext, entries: CacheEntry[]): Promise<void> {
  if (entries.length === 0) return;
  await database.runTransaction(async (transaction) => {
    for (const { id } of entries) {
      await files.deletePath(`cache/${id}`);
      transaction.deleteValue(database.mediaCache, id);
    }
  });
}

function markEntryUsed({ database, clock }: ClientContext, id: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const entry = await database.mediaCache.findById(id);
    if (entry) transaction.saveValue(database.mediaCache, { ...entry, lastUsedAt: clock.now() });
  });
}

/** Returns the local URI of a cached or unsent attachment. */
export async function findCachedMedia(
  context: ClientContext,
  key: string,
  variant: MediaVariant,
): Promise<string | null> {
  const { database, files, media, clock, reportError } = context;
  await media.waitUntilRestored();
  const upload = media.uploadByKey.get(key);
  const stagedPath = upload && findStagedPath(upload.staged, variant);
  const stagedFile = stagedPath ? await files.findFile(stagedPath) : null;
  if (stagedFile) return stagedFile.uri;

  await media.cacheMoveByKey.get(key);
  for (const entry of await database.mediaCache.findByIds(listCacheIds(key))) {
    const isMatch = entry.id === getCacheId(key, variant) || entry.isSentPhoto;
    const file = isMatch ? await files.findFile(entry.path) : null;
    if (!file) continue;
    if (Math.abs(clock.now() - entry.lastUsedAt) >= LAST_USED_RESOLUTION_MS) {
      markEntryUsed(context, entry.id).catch(reportError);
    }
    return file.uri;
  }
  return null;
}

interface NewCacheEntry {
  key: string;
  variant: MediaVariant;
  fileName: string;
  isSentPhoto?: boolean;
}

/** Moves the complete file at sourcePath into the cache, and returns its new URI. */
export async function moveIntoCache(
  context: ClientContext,
  sourcePath: string,
  { key, variant, fileName, isSentPhoto = false }: NewCacheEntry,
): Promise<string> {
  const { database, files, clock } = context;
  const id = getCacheId(key, variant);
  const path = `cache/${id}/${toSafeFileName(fileName)}`;
  const { sizeBytes } = await getStoredFile(files, sourcePath);
  // An entry without a file is a cache miss, whereas a file without an entry would never be evicted.
  const entry = { id, key, path, sizeBytes, lastUsedAt: clock.now(), isSentPhoto };
  await database.runTransaction((transaction) => transaction.saveValue(database.mediaCache, entry));
  await files.moveFile(sourcePath, path);
  return (await getStoredFile(files, path)).uri;
}

export async function trimMediaCache(context: ClientContext): Promise<void> {
  const entries = await context.database.mediaCache.queryValues();
  await deleteEntries(context, selectEvictedEntries(entries, context.clock.now()));
}

/** Deletes the cached files of keys, and cancels their downloads. */
export async function evictMedia(context: ClientContext, keys: string[]): Promise<void> {
  const ids = keys.flatMap(listCacheIds);
  for (const id of ids) context.media.downloadByCacheId.get(id)?.abortController.abort();
  for (const key of keys) await context.media.cacheMoveByKey.get(key);
  await deleteEntries(context, await context.database.mediaCache.findByIds(ids));
}

/** Returns the size in bytes, without unsent media. */
export async function getMediaCacheSize({ database }: ClientContext): Promise<number> {
  return sumSizes(await database.mediaCache.queryValues());
}

export async function clearMediaCache(context: ClientContext): Promise<void> {
  const entries = await context.database.mediaCache.queryValues();
  await deleteEntries(context, entries);
  for (const { key } of entries) context.media.uriChanged.next(key);
}
