import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayProvider } from '../../ui/OverlayProvider';
import { darkTheme, palette, ThemeContext } from '../../ui/theme';

/** The black screen of the camera and the viewer. Unlike Screen, it keeps its size when the keyboard opens. */
export function StoryScreen({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <OverlayProvider>
        <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>{children}</View>
      </OverlayProvider>
    </ThemeContext>
  );
}

/** The rounded area that holds the picture. */
export function StoryFrame({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.frame}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.black },
  frame: { flex: 1, borderRadius: 18, overflow: 'hidden', backgroundColor: darkTheme.colors.background },
});
