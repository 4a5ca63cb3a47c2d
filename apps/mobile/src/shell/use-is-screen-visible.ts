import { useIsFocused } from 'expo-router';
import { use } from 'react';
import { useSubjectValue } from '../store/use-observable';
import { IsCoveredContext } from '../ui/covered-context';
import { useServices } from './app-services';

/** True while the user can see the calling screen. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useSubjectValue(useServices().isForeground);
  const isCovered = use(IsCoveredContext);
  return isFocused && isForeground && !isCovered;
}
