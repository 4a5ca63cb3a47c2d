export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now: () => number;
  /** Runs callback after delayMs, and returns a function that cancels it. */
  startTimer: (delayMs: number, callback: () => void) => () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  startTimer(delayMs, callback) {
    const timeout = setTimeout(callback, delayMs);
    return () => clearTimeout(timeout);
  },
};

/** Holds at most one scheduled callback. */
export class Timer {
  private cancelCallback?: () => void;

  constructor(private readonly clock: Clock) {}

  scheduleCallback(delayMs: number, callback: () => void): void {
    this.cancel();
    this.cancelCallback = this.clock.startTimer(delayMs, callback);
  }

  cancel(): void {
    this.cancelCallback?.();
  }
}
