import { useEffect, useEffectEvent } from 'react';

let interruptActivePlayer: (() => void) | undefined;

/** Stops the player that holds the audio output, for example before a recording or a call starts. */
export function interruptPlayback(): void {
  const interruptPlayer = interruptActivePlayer;
  interruptActivePlayer = undefined;
  interruptPlayer?.();
}

/**
 * Lets one player be audible at a time: interrupts the active player, and returns a function that releases the output.
 * onInterrupt is called when another player acquires the output, and must pause this one.
 */
export function acquireAudioOutput(onInterrupt: () => void): () => void {
  interruptPlayback();
  interruptActivePlayer = onInterrupt;
  return () => {
    if (interruptActivePlayer === onInterrupt) interruptActivePlayer = undefined;
  };
}

/** Holds the audio output while isActive. */
export function useExclusivePlayback(isActive: boolean, onInterrupt: () => void): void {
  const handleInterrupt = useEffectEvent(onInterrupt);

  useEffect(() => {
    if (!isActive) return;
    return acquireAudioOutput(() => handleInterrupt());
  }, [isActive]);
}
