export const START_BUFFER_SECONDS = 2;
const LOW_BUFFER_SECONDS = 0.3;

export interface PlaybackProgress {
  positionSeconds: number;
  /** The position up to which the video has loaded. */
  bufferedSeconds: number;
  durationSeconds: number;
}

/** A stream waits until START_BUFFER_SECONDS or its remainder has loaded, then plays until the buffer is low. */
export function needsBuffering(
  isBuffering: boolean,
  { positionSeconds, bufferedSeconds, durationSeconds }: PlaybackProgress,
): boolean {
  const hasLoadedToEnd = bufferedSeconds > 0 && bufferedSeconds >= durationSeconds - LOW_BUFFER_SECONDS;
  const requiredSeconds = isBuffering ? START_BUFFER_SECONDS : LOW_BUFFER_SECONDS;
  return !hasLoadedToEnd && bufferedSeconds - positionSeconds < requiredSeconds;
}
