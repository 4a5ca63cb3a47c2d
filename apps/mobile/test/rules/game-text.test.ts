import { formatShortName } from '../../src/features/games/game-text';

it.each([
  ['keeps a first name of 12 graphemes', 'Bartholomeus Smith', 'Bartholomeus'],
  ['truncates a longer name at a grapheme boundary', '👩‍🚀'.repeat(13), `${'👩‍🚀'.repeat(12)}…`],
  ['isolates a right-to-left name', 'مريم', '\u200eمريم\u200e'],
])('formatShortName %s', (_title, displayName, expectedName) => {
  expect(formatShortName({ displayName })).toBe(expectedName);
});
