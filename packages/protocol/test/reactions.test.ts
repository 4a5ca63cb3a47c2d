import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { emojiSchema, normalizeEmoji } from '../src';

const QUALIFIED_EMOJI = ['👍', '👍🏽', '❤️', '❤️‍🔥', '☝🏿', '1️⃣', '🇧🇷', '🏳️‍🌈', '👁️‍🗨️', '🏋🏽‍♀️', '👨‍👩‍👧‍👦'];

describe('normalizeEmoji', () => {
  it('returns the fully qualified form for any placement of variation selectors', () => {
    const selectorsArbitrary = fc.array(fc.constantFrom('', '\ufe0e', '\ufe0f'));
    fc.assert(
      fc.property(fc.constantFrom(...QUALIFIED_EMOJI), selectorsArbitrary, (emoji, selectors) => {
        const characters = Array.from(emoji.replaceAll('\ufe0f', ''));
        const variant = characters.map((character, index) => character + (selectors[index] ?? '')).join('');

        expect(normalizeEmoji(variant)).toBe(emoji);
      }),
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...QUALIFIED_EMOJI.join(''), 'a', '\0') }), (text) => {
        expect(normalizeEmoji(normalizeEmoji(text))).toBe(normalizeEmoji(text));
      }),
    );
  });
});

describe('emojiSchema', () => {
  it.each(QUALIFIED_EMOJI)('accepts %s', (emoji) => {
    expect(emojiSchema.parse(emoji)).toBe(emoji);
  });

  it.each(['', 'a', 'a\ufe0f', '1', '👍👍', '👍 ', '\ud83d'])('rejects %j', (text) => {
    expect(emojiSchema.safeParse(text).success).toBe(false);
  });
});
