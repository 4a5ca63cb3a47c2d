import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../../shell/app-services';
import { useSubjectValue } from '../../../store/use-observable';
import type { Theme } from '../../../ui/theme';
import { buildTheme } from './appearance';

export function useSelectedTheme(): Theme {
  const appearance = useSubjectValue(useServices().appearance);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance.themeMode === 'system' ? systemColorScheme : appearance.themeMode;
  return useMemo(() => buildTheme(appearance, colorScheme), [appearance, colorScheme]);
}
