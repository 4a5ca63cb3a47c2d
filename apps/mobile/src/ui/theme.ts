import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type GradientColors = readonly [string, string, ...string[]];

const lightColors = {
  background: '#FFFFFF',
  surface: '#F1F3F8',
  groupedBackground: '#F1F3F8',
  card: '#FFFFFF',
  text: '#12141C',
  secondaryText: '#626A7D',
  separator: '#E3E6EE',
  accent: '#2F5BEA',
  onAccent: '#FFFFFF',
  accentTint: 'rgba(47, 91, 234, 0.1)',
  success: '#12915A',
  danger: '#D92D3A',
  incomingBubble: '#FFFFFF',
  pressed: 'rgba(18, 20, 28, 0.06)',
  highlight: 'rgba(47, 91, 234, 0.2)',
  chip: 'rgba(48, 52, 72, 0.68)',
};

export interface Theme {
  isDark: boolean;
  colors: typeof lightColors;
  wallpaper: GradientColors;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  wallpaper: ['#DCE7FF', '#EDE3FB', '#FDE8E4'],
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    background: '#0F1118',
    surface: '#1C1F2B',
    groupedBackground: '#0F1118',
    card: '#1C1F2B',
    text: '#F2F4FA',
    secondaryText: '#9AA2B6',
    separator: '#262A38',
    accent: '#86A4FF',
    onAccent: '#0F1118',
    accentTint: 'rgba(134, 164, 255, 0.14)',
    success: '#3DD68C',
    danger: '#FF7079',
    incomingBubble: '#222636',
    pressed: 'rgba(242, 244, 250, 0.08)',
    highlight: 'rgba(134, 164, 255, 0.24)',
    chip: 'rgba(52, 56, 78, 0.85)',
  },
  wallpaper: ['#0C1330', '#171030', '#0B0D14'],
};

/** Colors that are the same in both themes. */
export const palette = {
  white: '#FFFFFF',
  dimWhite: 'rgba(255, 255, 255, 0.88)',
  whiteTint: 'rgba(255, 255, 255, 0.18)',
  black: '#000000',
  blackTint: 'rgba(0, 0, 0, 0.18)',
  scrim: 'rgba(8, 9, 14, 0.62)',
  readTick: '#8CF5D2',
  like: '#FF4D6D',
  blue: '#2F5BEA',
  purple: '#7A3FE0',
  teal: '#0E9384',
  pink: '#D6337F',
  orange: '#F07D1C',
  red: '#D92D3A',
  gray: '#626A7D',
};

export const primaryGradient: GradientColors = [palette.blue, palette.purple];
export const storyRingGradient: GradientColors = ['#FF8A3D', '#F0427C', palette.purple];

export const MIN_TOUCH_SIZE = 44;
export const SCREEN_PADDING = 16;
export const FLOATING_SHADOW = '0 2px 8px rgba(18, 20, 28, 0.16)';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
