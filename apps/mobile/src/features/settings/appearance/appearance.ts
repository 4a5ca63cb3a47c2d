import { createStoredValue } from '@messenger/client';
import type { BehaviorSubject } from 'rxjs';
import { z } from 'zod';
import type { AppDependencies } from '../../../platform/app-dependencies';
import { darkTheme, type GradientColors, lightTheme, type Theme } from '../../../ui/theme';

export type ColorScheme = 'light' | 'dark';

export const themeModeSchema = z.enum(['system', 'light', 'dark']);

export const wallpaperIdsSchema = z.object({
  light: z.enum(['dawn', 'mint', 'peach', 'sky', 'paper']),
  dark: z.enum(['midnight', 'forest', 'ember', 'ocean', 'graphite']),
});

const appearanceSchema = z.object({ themeMode: themeModeSchema, wallpaperIds: wallpaperIdsSchema });
export type Appearance = z.infer<typeof appearanceSchema>;
export type WallpaperId = Appearance['wallpaperIds'][ColorScheme];

export const WALLPAPERS: Record<WallpaperId, GradientColors> = {
  dawn: lightTheme.wallpaper,
  mint: ['#CDEFDD', '#DDF1D6', '#F3F2CF'],
  peach: ['#FFE6C7', '#FFD9CF', '#F9D3E3'],
  sky: ['#BFDDFB', '#D2ECFA', '#DAF4F1'],
  paper: ['#EEEAE1', '#E4DFD4'],
  midnight: darkTheme.wallpaper,
  forest: ['#0A2A20', '#0B1D16', '#080F0C'],
  ember: ['#35131A', '#24101C', '#110A0D'],
  ocean: ['#06293D', '#071B2E', '#050C16'],
  graphite: ['#121214', '#000000'],
};

const DEFAULT_APPEARANCE: Appearance = {
  themeMode: 'system',
  wallpaperIds: { light: 'dawn', dark: 'midnight' },
};

/** Returns this device's stored appearance, and makes the keyboard and the system dialogs follow its theme. */
export function loadAppearance({
  keyValueStore,
  setNativeColorScheme,
}: AppDependencies): BehaviorSubject<Appearance> {
  const appearance = createStoredValue(keyValueStore, 'appearance', appearanceSchema, DEFAULT_APPEARANCE);
  appearance.subscribe(({ themeMode }) =>
    setNativeColorScheme(themeMode === 'system' ? 'unspecified' : themeMode),
  );
  return appearance;
}

export function buildTheme({ wallpaperIds }: Appearance, colorScheme: ColorScheme): Theme {
  return {
    ...(colorScheme === 'dark' ? darkTheme : lightTheme),
    wallpaper: WALLPAPERS[wallpaperIds[colorScheme]],
  };
}
