import type { Clock } from '../../src';

/** A clock whose time moves only through advanceClock. */
export class FakeClock implements Clock {
  private time = Date.now();
  private readonly timers = new Set<{ dueAt: number; callback: () => void }>();

  now = () => this.time;

  startTimer = (delayMs: number, callback: () => void) => {
    const timer = { dueAt: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Returns the remaining time in ms of each running timer. */
  listTimerDelays() {
    return [...this.timers].map((timer) => timer.dueAt - this.time);
  }

  /** Runs the timers that become due, in order. It does not wait for the asynchronous work that they start. */
  advanceClock(durationMs: number) {
    const endTime = this.time + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((first, second) => first.dueAt - second.dueAt);
      if (!timer || timer.dueAt > endTime) break;
      this.timers.delete(timer);
      this.time = Math.max(this.time, timer.dueAt);
      timer.callback();
    }
    this.time = endTime;
  }
}
