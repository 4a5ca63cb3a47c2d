import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { displayNameSchema, usernameSchema } from '../src';

describe('displayNameSchema', () => {
  const graphemes = ['a', 'q\u0301', '李', '👍🏽', '🇧🇷', '👨‍👩‍👧‍👦'];

  it.each(graphemes)('accepts 64 repetitions of %s', (grapheme) => {
    expect(displayNameSchema.parse(grapheme.repeat(64))).toBe(grapheme.repeat(64));
  });

  it.each(graphemes)('rejects 65 repetitions of %s', (grapheme) => {
    expect(displayNameSchema.safeParse(grapheme.repeat(65)).success).toBe(false);
  });

  it('counts graphemes in any mixture of scripts', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...graphemes), { minLength: 60, maxLength: 70 }), (parts) => {
        expect(displayNameSchema.safeParse(parts.join('')).success).toBe(parts.length <= 64);
      }),
    );
  });

  it('rejects one grapheme with 2,000 combining marks', () => {
    expect(displayNameSchema.safeParse(`a${'\u0301'.repeat(2000)}`).success).toBe(false);
  });

  it('collapses whitespace', () => {
    expect(displayNameSchema.parse(' Ada \n\t Lovelace ')).toBe('Ada Lovelace');
  });

  it('composes accents', () => {
    expect(displayNameSchema.parse('Jose\u0301')).toBe('Jos\u00e9');
  });

  it.each([
    ['no characters', ''],
    ['only whitespace', ' \n'],
    ['only control characters', '\0\u0007'],
    ['only zero-width characters', '\u200b \u200d'],
    ['only a Hangul filler', '\u3164'],
  ])('rejects a name with %s', (_description, name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (suffix) => {
        const name = displayNameSchema.parse(`A${suffix}`);
        expect(displayNameSchema.parse(name)).toBe(name);
      }),
    );
  });
});

describe('usernameSchema', () => {
  it.each(['Ada_1', 'a'.repeat(32)])('accepts %s', (username) => {
    expect(usernameSchema.parse(username)).toBe(username);
  });

  it('removes a leading @', () => {
    expect(usernameSchema.parse(' @lovelace')).toBe('lovelace');
  });

  it.each(['abcd', 'a'.repeat(33), 'ada lovelace', 'ada-lovelace', 'ирина', 'josé_1'])(
    'rejects %s',
    (username) => {
      expect(usernameSchema.safeParse(username).success).toBe(false);
    },
  );
});
