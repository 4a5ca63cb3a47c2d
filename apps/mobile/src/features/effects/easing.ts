/** Rises from 0 at time 0 to 1 at time duration, and is clamped outside that interval. */
export function getFadeIn(time: number, duration: number): number {
  'worklet';
  return Math.min(1, Math.max(0, time / duration));
}

/** Falls from 1 at time 1 - duration to 0 at time 1. */
export function getFadeOut(time: number, duration: number): number {
  'worklet';
  return getFadeIn(1 - time, duration);
}

export function getFadeInOut(time: number, duration: number): number {
  'worklet';
  return getFadeIn(time, duration) * getFadeOut(time, duration);
}

/** The cubic, decelerating form of getFadeIn. */
export function getEaseOut(time: number, duration: number): number {
  'worklet';
  return 1 - (1 - getFadeIn(time, duration)) ** 3;
}
