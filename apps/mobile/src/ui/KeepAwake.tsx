import { useKeepAwake } from 'expo-keep-awake';

/** Prevents the screen's idle timeout while it is mounted. A locked screen stops playback and recording. */
export function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
