import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme, useTheme } from '../../../ui/theme';

function buildNotebookTheme(
  theme: Theme,
  { paper, grid, ink }: Record<'paper' | 'grid' | 'ink', string>,
): Theme {
  return {
    ...theme,
    colors: { ...theme.colors, background: paper, onAccent: paper, separator: grid, text: ink, accent: ink },
  };
}

const lightNotebookTheme = buildNotebookTheme(lightTheme, {
  paper: '#FDFBF3',
  grid: '#C5DAF0',
  ink: '#1F3F9E',
});
const darkNotebookTheme = buildNotebookTheme(darkTheme, {
  paper: '#101A38',
  grid: '#2B3E72',
  ink: '#C3D3FF',
});

export function useNotebookTheme(): Theme {
  return useTheme().isDark ? darkNotebookTheme : lightNotebookTheme;
}

export const notebookStyles = StyleSheet.create({
  italic: { fontStyle: 'italic' },
  caption: { fontStyle: 'italic', textAlign: 'center' },
});
