import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitRange } from '../../src/features/media/parts';
import { getCropSpan } from '../../src/features/media/processing/ffmpeg';

it('splitRange selects exactly the bytes of the range', () => {
  const content = Array.from({ length: 100 }, (_value, index) => index);
  fc.assert(
    fc.property(fc.nat(49), fc.nat(50), fc.integer({ min: 1, max: 30 }), (start, length, partSizeBytes) => {
      const end = start + length;
      const bytes = splitRange({ start, end }, partSizeBytes).flatMap(({ partIndex, range }) =>
        content
          .slice(partIndex * partSizeBytes, (partIndex + 1) * partSizeBytes)
          .slice(range.start, range.end + 1),
      );

      expect(bytes).toEqual(content.slice(start, end + 1));
    }),
  );
});

it('getCropSpan returns a non-empty, even span within the frame', () => {
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  fc.assert(
    fc.property(
      fraction,
      fraction,
      fc.integer({ min: 2, max: 4000 }),
      (start, lengthFraction, sidePixels) => {
        const { offset, length } = getCropSpan(start, lengthFraction, sidePixels);

        expect([offset & 1, length & 1]).toEqual([0, 0]);
        expect(length).toBeGreaterThan(0);
        expect(offset + length).toBeLessThanOrEqual(sidePixels);
      },
    ),
  );
});
