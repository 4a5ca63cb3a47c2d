import fc from 'fast-check';
import { isRightToLeft, splitLinks } from '../../src/features/messages/bubble/text-format';

const FRAGMENTS = [
  'https://',
  'HTTP://',
  'javascript:',
  'file:///',
  'ftp://',
  'tel:',
  'mailto:',
  'Example.com',
  '+123',
  '@',
  '/',
  '(',
  ' ',
  '\n',
  '\r\n',
  '❤️',
  'İ',
  'שלום',
];
const textArbitrary = fc.string({
  unit: fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({ unit: 'grapheme', maxLength: 1 })),
});

function listUrls(text) {
  return splitLinks(text).flatMap((segment) => segment.url ?? []);
}

describe('splitLinks', () => {
  it('preserves the text', () => {
    const property = fc.property(textArbitrary, (text) => {
      expect(
        splitLinks(text)
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('links only the allowed schemes', () => {
    const property = fc.property(textArbitrary, (text) => {
      for (const url of listUrls(text)) {
        expect(['http', 'https', 'mailto', 'tel']).toContain(url.split(':')[0].toLowerCase());
      }
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it.each([
    ['See example.com.', ['https://example.com']],
    ['(http://example.com/a?b=1)', ['http://example.com/a?b=1']],
    ['Write to ann@example.com', ['mailto:ann@example.com']],
    ['tel:+442079460123', ['tel:+442079460123']],
    ['javascript:alert(1) ftp://example.com', []],
  ])('finds the links of "%s"', (text, expectedUrls) => {
    expect(listUrls(text)).toEqual(expectedUrls);
  });
});

describe('isRightToLeft', () => {
  it.each([
    ['ש', true],
    ['م', true],
    ['a', false],
    ['Ж', false],
    ['中', false],
  ])('follows the first letter %s', (letter, expected) => {
    const prefixArbitrary = fc.string({ unit: fc.constantFrom('1', '٣', ' ', '"', '👍') });
    const property = fc.property(prefixArbitrary, textArbitrary, (prefix, suffix) => {
      expect(isRightToLeft(prefix + letter + suffix)).toBe(expected);
    });
    fc.assert(property, { seed: 1 });
  });
});
