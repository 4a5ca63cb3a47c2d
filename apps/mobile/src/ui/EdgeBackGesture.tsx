import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

/**
 * Limits the back swipe of its screen to the edge. From iOS 26 that swipe starts anywhere by default, and would
 * compete with the screen's own horizontal gestures.
 */
export function EdgeBackGesture(): ReactNode {
  return <Stack.Screen options={SCREEN_OPTIONS} />;
}
