import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { messageTextSchema, sanitizeText } from '../src';

describe('sanitizeText', () => {
  it('removes NUL', () => {
    expect(sanitizeText('a\0b\0')).toBe('ab');
  });

  it('replaces unpaired surrogates with U+FFFD', () => {
    expect(sanitizeText('\ude00😀\ud83d')).toBe('\ufffd😀\ufffd');
  });

  it('returns well-formed text for any sequence of code units', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom('a', '\0', '\ud83d', '\ude00') }), (text) => {
        expect(sanitizeText(text).isWellFormed()).toBe(true);
      }),
    );
  });

  it('preserves well-formed text without NUL', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(sanitizeText(text)).toBe(text);
      }),
    );
  });
});

describe('messageTextSchema', () => {
  it.each(['a', '😀'])('accepts 4,096 repetitions of %s', (character) => {
    expect(messageTextSchema.safeParse(character.repeat(4096)).success).toBe(true);
  });

  it.each(['a', '😀'])('rejects 4,097 repetitions of %s', (character) => {
    expect(messageTextSchema.safeParse(character.repeat(4097)).success).toBe(false);
  });

  it.each(['', ' \n\t', '\0'])('rejects the blank text %j', (text) => {
    expect(messageTextSchema.safeParse(text).success).toBe(false);
  });

  it('preserves whitespace', () => {
    expect(messageTextSchema.parse('  a\n\n\tb ')).toBe('  a\n\n\tb ');
  });
});
