import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { GradientColors } from './theme';

interface IdentityColors {
  gradient: GradientColors;
  lightThemeText: string;
  darkThemeText: string;
}

const IDENTITY_COLORS: [IdentityColors, ...IdentityColors[]] = [
  { gradient: ['#4DB3FF', '#2F5BEA'], lightThemeText: '#2F5BEA', darkThemeText: '#7DBBFF' },
  { gradient: ['#FF9A62', '#F04D6B'], lightThemeText: '#C9344F', darkThemeText: '#FF9C85' },
  { gradient: ['#4BD6A0', '#0E9384'], lightThemeText: '#0B7C6F', darkThemeText: '#4BD6A0' },
  { gradient: ['#FF85B8', '#D6337F'], lightThemeText: '#C22770', darkThemeText: '#FF8FBF' },
  { gradient: ['#FFBE4D', '#F07D1C'], lightThemeText: '#AD5305', darkThemeText: '#FFBE4D' },
  { gradient: ['#B985FF', '#7A3FE0'], lightThemeText: '#7A3FE0', darkThemeText: '#C49BFF' },
];

/** Returns the same colors for the same id on every device. */
export function getIdentityColors(id: string): IdentityColors {
  return IDENTITY_COLORS[Number.parseInt(id.slice(0, 6), 16) % IDENTITY_COLORS.length] ?? IDENTITY_COLORS[0];
}

/** Returns the first grapheme of each of the first two words. */
export function getInitials(name: string): string {
  const words = name.split(' ').filter(Boolean).slice(0, 2);
  return words
    .map((word) => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase();
}
