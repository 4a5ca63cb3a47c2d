import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../../../shell/app-services';
import type { VoiceState } from './voice-player';

/** Renders the caller only when the result of selectValue changes. The state changes ten times a second. */
export function useVoiceState<Value>(selectValue: (state: VoiceState | null) => Value): Value {
  const { state } = useServices().voicePlayer;
  const subscribeToState = useCallback(
    (onChange: () => void) => {
      const subscription = state.subscribe(onChange);
      return () => subscription.unsubscribe();
    },
    [state],
  );
  return useSyncExternalStore(subscribeToState, () => selectValue(state.value));
}
