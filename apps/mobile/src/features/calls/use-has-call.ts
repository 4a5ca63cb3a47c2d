import { useServices } from '../../shell/app-services';
import { useSubjectValue } from '../../store/use-observable';

/**
 * True while the call screen or the call bar is shown. No expo-video player may be created or started then: on iOS
 * even a muted one sets the audio session to playback, which disables the call's microphone.
 */
export function useHasCall(): boolean {
  return useSubjectValue(useServices().calls.currentCall) !== null;
}
