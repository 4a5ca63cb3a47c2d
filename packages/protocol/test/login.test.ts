import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createLoginSchema, normalizeTypedText, parseLogin, parsePhoneNumber } from '../src';

describe('parsePhoneNumber', () => {
  it.each([
    ['spaces', '+44 20 7946 0958'],
    ['dashes', '+44-20-7946-0958'],
    ['non-breaking dashes', '+44\u201120\u20117946\u20110958'],
    ['brackets', '+44 (20) 7946 0958'],
    ['a bracketed country code', '(+44) 20 7946 0958'],
    ['a bracketed trunk prefix', '+44 (0)20 7946 0958'],
    ['a 00 prefix', '0044 20 7946 0958'],
    ['Arabic-Indic digits', '+٤٤٢٠٧٩٤٦٠٩٥٨'],
    ['full-width characters', '＋４４２０７９４６０９５８'],
    ['direction marks', '\u202a+44 20 7946 0958\u202c'],
    ['an Arabic letter mark', '\u061c+44 20 7946 0958'],
  ])('normalizes a number with %s', (_description, input) => {
    expect(parsePhoneNumber(input)).toBe('+442079460958');
  });

  it('resolves a national number with regionCode', () => {
    expect(parsePhoneNumber('020 7946 0958', 'GB')).toBe('+442079460958');
  });

  it('prefers the country code in the input to regionCode', () => {
    expect(parsePhoneNumber('0044 20 7946 0958', 'US')).toBe('+442079460958');
  });

  it.each([undefined, 'ZZ'])('rejects a national number when regionCode is %s', (regionCode) => {
    expect(parsePhoneNumber('020 7946 0958', regionCode)).toBeUndefined();
  });

  it.each(['', '+', '+44 20', '+44207946095812345', 'call +442079460958'])('rejects %j', (input) => {
    expect(parsePhoneNumber(input, 'GB')).toBeUndefined();
  });

  it('returns the same number for any prefix, separator and numbering system', () => {
    const numberingSystems = [
      'latn',
      'arab',
      'arabext',
      'deva',
      'beng',
      'tamldec',
      'thai',
      'mymr',
      'khmr',
      'fullwide',
    ];
    fc.assert(
      fc.property(
        fc.stringMatching(/^44207\d{7}$/),
        fc.constantFrom('+', '00'),
        fc.constantFrom('', ' ', '-', '.', '\u00a0'),
        fc.constantFrom(...numberingSystems),
        (digits, prefix, separator, numberingSystem) => {
          const { format } = new Intl.NumberFormat('en', { numberingSystem });
          const input = prefix + [...digits].map((digit) => format(Number(digit))).join(separator);
          expect(parsePhoneNumber(input)).toBe(`+${digits}`);
        },
      ),
    );
  });
});

describe('parseLogin', () => {
  it.each([' ada@example.com\n', 'Ada@EXAMPLE.com', '\u200bada@example.com', 'ａｄａ＠example.com'])(
    'normalizes %j',
    (input) => {
      expect(parseLogin(input)).toBe('ada@example.com');
    },
  );

  it.each(['a.da+chat@example.com', "o'brien@mail.example.co.uk"])('returns %s unchanged', (email) => {
    expect(parseLogin(email)).toBe(email);
  });

  it.each([
    'ada',
    'ada@',
    '@example.com',
    'a da@example.com',
    'ada\0@example.com',
    'ada@example.com\nBcc: b@example.com',
  ])('rejects %j', (input) => {
    expect(parseLogin(input)).toBeUndefined();
  });

  it('rejects an address of more than 254 characters', () => {
    expect(parseLogin(`${'a'.repeat(243)}@example.com`)).toBeUndefined();
  });

  it('accepts its own result without regionCode', () => {
    fc.assert(
      fc.property(fc.oneof(fc.emailAddress(), fc.stringMatching(/^\+?\d{9,13}$/)), (input) => {
        const login = parseLogin(input, 'GB');
        fc.pre(login !== undefined);
        expect(parseLogin(login)).toBe(login);
      }),
    );
  });
});

describe('createLoginSchema', () => {
  it('applies regionCode', () => {
    expect(createLoginSchema('US').parse('(202) 555-0123')).toBe('+12025550123');
  });

  it('rejects arbitrary text without throwing', () => {
    const schema = createLoginSchema();
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (input) => {
        expect(schema.safeParse(input).success).toBe(false);
      }),
    );
  });
});

describe('normalizeTypedText', () => {
  it('preserves the letters of a script whose digits it converts', () => {
    expect(normalizeTypedText('कमल१२')).toBe('कमल12');
  });
});
