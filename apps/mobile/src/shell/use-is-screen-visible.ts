import { useIsFocused } from 'expo-router';
import { useSubjectValue } from '../store/use-observable';
import { useServices } from './app-services';

/** True while the user can see the calling screen. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useSubjectValue(useServices().isForeground);
  return isFocused && isForeground;
}
