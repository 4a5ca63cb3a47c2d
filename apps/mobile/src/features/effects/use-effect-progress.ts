import { useEffect, useEffectEvent } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Runs once from 0 to 1 over durationMs, then calls onFinished unless the caller has unmounted. */
export function useEffectProgress(durationMs: number, onFinished: () => void): SharedValue<number> {
  const progress = useSharedValue(0);
  const emitFinished = useEffectEvent(onFinished);

  useEffect(() => {
    let isMounted = true;
    const handleFinished = (): void => {
      if (isMounted) emitFinished();
    };
    // ReduceMotion.System would also skip the fade that replaces the particles.
    const config = { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(
      withTiming(1, config, (isFinished) => {
        if (isFinished) scheduleOnRN(handleFinished);
      }),
    );
    return () => {
      isMounted = false;
      cancelAnimation(progress);
    };
  }, [durationMs, progress]);

  return progress;
}
