import { useEffect } from 'react';
import { BehaviorSubject } from 'rxjs';
import { useSubjectValue } from '../../../store/use-observable';

const suspensionCount = new BehaviorSubject(0);

/**
 * Stops video autoplay while isActive. On iOS every start or stop of an expo-video player, even a muted one, sets
 * the audio session to playback, which disables the microphone.
 */
export function useAutoplaySuspension(isActive: boolean): void {
  useEffect(() => {
    if (!isActive) return;
    suspensionCount.next(suspensionCount.value + 1);
    return () => suspensionCount.next(suspensionCount.value - 1);
  }, [isActive]);
}

export function useIsAutoplaySuspended(): boolean {
  return useSubjectValue(suspensionCount) > 0;
}
