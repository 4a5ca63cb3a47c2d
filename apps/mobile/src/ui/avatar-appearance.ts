import { splitGraphemes } from 'unicode-segmenter/grapheme';
import type { GradientColors } from './theme';

interface IdentityColors {
  gradient: GradientColors;
  lightThemeText: string;
  darkThemeText: string;
}

export const IDENTITY_COLORS: [IdentityColors, ...IdentityColors[]] = [
  { gradient: ['#2B95F0', '#2F5BEA'], lightThemeText: '#2F5BEA', darkThemeText: '#7DBBFF' },
  { gradient: ['#F0682E', '#E0355A'], lightThemeText: '#C9344F', darkThemeText: '#FF9C85' },
  { gradient: ['#17A673', '#0B7C6F'], lightThemeText: '#0B7C6F', darkThemeText: '#4BD6A0' },
  { gradient: ['#F25A9B', '#C22770'], lightThemeText: '#C22770', darkThemeText: '#FF8FBF' },
  { gradient: ['#D47F00', '#D35A0A'], lightThemeText: '#AD5305', darkThemeText: '#FFBE4D' },
  { gradient: ['#A970F7', '#7A3FE0'], lightThemeText: '#7A3FE0', darkThemeText: '#C49BFF' },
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
