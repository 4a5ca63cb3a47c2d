import { use, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { IsCoveredContext } from './covered-context';

/** While the caller is mounted, Android's back button calls onPress instead of leaving the screen. */
export function useBackButton(onPress: () => void): void {
  const isCovered = use(IsCoveredContext);
  useEffect(() => {
    if (Platform.OS !== 'android' || isCovered) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [onPress, isCovered]);
}
