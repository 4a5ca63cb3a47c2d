import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildSearchSnippet, extractSearchWords } from '../src';

const textArbitrary = fc.string({
  unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom(..."aZ9éßıİςЁй東が한 '\\:&")),
});

describe('extractSearchWords', () => {
  it('returns only words of 1 to 32 code points that need no quoting in a tsquery', () => {
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 1, max: 40 }), (text, repeatCount) => {
        for (const word of extractSearchWords(text.repeat(repeatCount))) {
          expect(word).toMatch(/^[^\s'\\:*&|!()<>]{1,32}$/u);
        }
      }),
    );
  });

  it('returns the same words for each Unicode normalization form', () => {
    fc.assert(
      fc.property(textArbitrary, fc.constantFrom('NFC', 'NFD', 'NFKC', 'NFKD'), (text, form) => {
        expect(extractSearchWords(text.normalize(form))).toEqual(extractSearchWords(text));
      }),
    );
  });

  it('ignores case', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'azéßıæøłđσςάёйա ') }), (text) => {
        expect(extractSearchWords(text.toUpperCase())).toEqual(extractSearchWords(text));
      }),
    );
  });

  it('returns a prefix of one of the words for each word of a partly typed text', () => {
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
        const words = extractSearchWords(prefix + suffix);
        for (const queryWord of extractSearchWords(prefix)) {
          expect(words.some((word) => word.startsWith(queryWord))).toBe(true);
        }
      }),
    );
  });
});

describe('buildSearchSnippet', () => {
  it.each([
    ['Lunch with José', 'jose', 'Lunch with José'],
    ['We had a very long lunch with José today', 'jose', '…José today'],
    ['We had a very long lunch with José today', 'dinner', 'We had a very long lunch with José today'],
    [`${'あ'.repeat(30)}東京です`, '東京', '…東京です'],
  ])('converts %j with the query %j to %j', (text, query, expectedSnippet) => {
    expect(buildSearchSnippet(text, query)).toBe(expectedSnippet);
  });

  it('has the match in its first 30 characters after any prefix', () => {
    fc.assert(
      fc.property(textArbitrary, fc.nat(20), (prefix, repeatCount) => {
        const snippet = buildSearchSnippet(`${prefix.repeat(repeatCount)} keyword`, 'keyword');
        expect(snippet.slice(0, 30)).toContain('keyword');
      }),
    );
  });
});
