import { DefaultTheme, type Theme as NavigationTheme } from 'expo-router';
import type { Theme } from '../ui/theme';

/** A native stack shows this background around its screens during a transition. */
export function getNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };
}
