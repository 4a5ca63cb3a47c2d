import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitText } from '../../src/features/messages/split-text';

const GRAPHEMES = ['a', 'я', ' ', '\n', '😀', 'e\u0301', '👩‍👩‍👧'];
const textArbitrary = fc.string({ unit: fc.constantFrom(...GRAPHEMES), maxLength: 80, size: 'max' });
const maxLengthArbitrary = fc.integer({ min: 1, max: 20 });

it('returns non-blank parts of at most maxLength code points', () => {
  fc.assert(
    fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) => {
      const parts = splitText(text, maxLength);
      expect(parts.filter((part) => part.trim() === '' || Array.from(part).length > maxLength)).toEqual([]);
    }),
  );
});

it('loses only whitespace', () => {
  fc.assert(
    fc.property(textArbitrary, maxLengthArbitrary, (text, maxLength) => {
      expect(splitText(text, maxLength).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});

it('never splits a grapheme that fits in one part', () => {
  const segmenter = new Intl.Segmenter();
  fc.assert(
    fc.property(textArbitrary, fc.integer({ min: 5, max: 20 }), (text, maxLength) => {
      const segments = splitText(text, maxLength).flatMap((part) => [...segmenter.segment(part)]);
      expect(segments.filter(({ segment }) => !GRAPHEMES.includes(segment))).toEqual([]);
    }),
  );
});
