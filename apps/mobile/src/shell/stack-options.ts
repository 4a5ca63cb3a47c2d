import type { NativeStackNavigationOptions } from 'expo-router';
import type { Theme } from '../ui/theme';

export function getStackOptions({ colors }: Theme): NativeStackNavigationOptions {
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
