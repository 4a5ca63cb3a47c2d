import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { codeSchema, newPasswordSchema } from '../src';

describe('codeSchema', () => {
  it.each([' 012 345\n', '012-345', '٠١٢٣٤٥', '０１２３４５'])('normalizes %j', (input) => {
    expect(codeSchema.parse(input)).toBe('012345');
  });

  it.each(['', '12345', '1234567', '12345a', 123456])('rejects %j', (input) => {
    expect(codeSchema.safeParse(input).success).toBe(false);
  });

  it('returns any 6 digits unchanged', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^\d{6}$/), (code) => {
        expect(codeSchema.parse(code)).toBe(code);
      }),
    );
  });
});

describe('newPasswordSchema', () => {
  describe.each(['a', '😀', 'e\u0301'])('with repetitions of %s', (character) => {
    it.each([8, 256])('accepts %i characters', (length) => {
      expect(newPasswordSchema.safeParse(character.repeat(length)).success).toBe(true);
    });

    it.each([7, 257])('rejects %i characters', (length) => {
      expect(newPasswordSchema.safeParse(character.repeat(length)).success).toBe(false);
    });
  });

  it('composes accents', () => {
    expect(newPasswordSchema.parse('cafe\u0301 au lait')).toBe('caf\u00e9 au lait');
  });

  it('preserves surrounding spaces', () => {
    expect(newPasswordSchema.parse(' password ')).toBe(' password ');
  });
});
