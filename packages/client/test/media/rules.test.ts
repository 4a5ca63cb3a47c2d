import { attachmentTypeSchema, MAX_ALBUM_ITEM_COUNT } from '@messenger/protocol';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toSafeFileName } from '../../src/features/media/file-names';
import {
  EVICTION_DELAY_MS,
  MAX_CACHE_BYTES,
  selectEvictedEntries,
} from '../../src/features/media/media-cache';
import { groupMedia } from '../../src/features/media/send-media';

const itemsArbitrary = fc.array(fc.record({ type: fc.constantFrom(...attachmentTypeSchema.options) }));

it('groups every item once, in order', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      expect(groupMedia(items).flat()).toEqual(items);
    }),
  );
});

it('puts only photos and videos in an album', () => {
  fc.assert(
    fc.property(itemsArbitrary, (items) => {
      const albums = groupMedia(items).filter((group) => group.length > 1);
      for (const { type } of albums.flat()) expect(['photo', 'video']).toContain(type);
    }),
  );
});

it('uses the fewest albums that hold all photos', () => {
  fc.assert(
    fc.property(fc.nat(50), (photoCount) => {
      const groups = groupMedia(Array(photoCount).fill({ type: 'photo' }));
      expect(groups).toHaveLength(Math.ceil(photoCount / MAX_ALBUM_ITEM_COUNT));
    }),
  );
});

it('turns any name into one valid path segment', () => {
  const unit = fc.constantFrom('.', '..', '/', '\\', '\0', ' ', '.txt', 'я'.repeat(100), '😀'.repeat(50));
  fc.assert(
    fc.property(fc.string({ unit }), (fileName) => {
      const safeName = toSafeFileName(fileName);
      expect(safeName).not.toMatch(/^\.*$|[/\\\0]/);
      expect(Buffer.byteLength(safeName)).toBeLessThanOrEqual(255);
    }),
  );
});

it('keeps the extension of a name that it shortens', () => {
  expect(toSafeFileName(`${'я'.repeat(300)}.pdf`)).toMatch(/я\.pdf$/);
});

it('keeps exactly the newest entries that fit in the cache', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(MAX_CACHE_BYTES)), (sizes) => {
      const entries = sizes.map((sizeBytes, index) => ({ sizeBytes, lastUsedAt: -index }));
      const evictedEntries = selectEvictedEntries(entries, EVICTION_DELAY_MS);
      let totalBytes = 0;
      for (const entry of entries) {
        totalBytes += entry.sizeBytes;
        expect(evictedEntries.includes(entry)).toBe(totalBytes > MAX_CACHE_BYTES);
      }
    }),
  );
});

it('keeps a new download that is larger than the cache', () => {
  expect(selectEvictedEntries([{ sizeBytes: 2 * MAX_CACHE_BYTES, lastUsedAt: 0 }], 1)).toEqual([]);
});
