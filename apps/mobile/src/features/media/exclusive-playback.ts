import { useEffect, useEffectEvent } from 'react';

let interruptActivePlayer: (() => void) | undefined;

/** Stops the player that holds the audio output, for example before a recording or a call starts. */
export function interruptPlayback(): void {
  const interrupt = interruptActivePlayer;
  interruptActivePlayer = undefined;
  interrupt?.();
}

/**
 * Lets one player be audible at a time. When `isActive` becomes true, the previously active player is interrupted;
 * `onInterrupt` is called when another player does the same to this one, and must pause it.
 */
export function useExclusivePlayback(isActive: boolean, onInterrupt: () => void): void {
  const handleInterrupt = useEffectEvent(onInterrupt);

  useEffect(() => {
    if (!isActive) return;
    const interrupt = (): void => {
      handleInterrupt();
    };
    interruptPlayback();
    interruptActivePlayer = interrupt;
    return () => {
      if (interruptActivePlayer === interrupt) interruptActivePlayer = undefined;
    };
  }, [isActive]);
}
