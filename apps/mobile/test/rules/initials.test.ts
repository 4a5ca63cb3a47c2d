import fc from 'fast-check';
import { getInitials } from '../../src/ui/avatar-appearance';

it('takes the whole first grapheme of the first two words', () => {
  const graphemeArbitrary = fc.constantFrom('a', 'ж', 'e\u0301', '李', 'ש', '👩‍👩‍👧', '🇺🇦');
  const wordsArbitrary = fc.array(fc.array(graphemeArbitrary, { minLength: 1 }));
  const property = fc.property(wordsArbitrary, fc.constantFrom(' ', '  '), (words, separator) => {
    const name = words.map((graphemes) => graphemes.join('')).join(separator);
    const [first = '', second = ''] = words.map(([grapheme]) => grapheme.toUpperCase());

    expect(getInitials(name)).toBe(first + second);
  });
  fc.assert(property, { seed: 1 });
});
