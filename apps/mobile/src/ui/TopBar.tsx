import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from './Gradient';
import { MIN_TOUCH_SIZE } from './theme';

/** The height of a bar's content, without the top inset. */
export const TOP_BAR_HEIGHT = MIN_TOUCH_SIZE;

/** A bar above all screens. Its parent must draw it in front of them. */
export function TopBar({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    // The negative margin makes the bar cover the top inset that the screen below it reserves.
    <Gradient style={{ paddingTop: top, marginBottom: -top }}>
      <StatusBar style="light" />
      {children}
    </Gradient>
  );
}
