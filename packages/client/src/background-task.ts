import type { Subscription } from 'rxjs';
import { isTransientError } from './api/errors';
import { Timer } from './clock';
import type { ClientDependencies } from './dependencies';
import { getRetryDelayMs } from './retry-delay';

/** Runs an operation on request, never twice at the same time, and retries it with backoff until it succeeds. */
export class BackgroundTask {
  private readonly retryTimer: Timer;
  private isRunning = false;
  private isRequested = false;
  private failureCount = 0;

  constructor(
    private readonly dependencies: Pick<ClientDependencies, 'clock' | 'reportError'>,
    private readonly lifetime: Subscription,
    private readonly operation: () => Promise<void>,
  ) {
    this.retryTimer = new Timer(dependencies.clock);
    lifetime.add(() => this.retryTimer.cancel());
  }

  /** Any number of requests during a run cause one more run. */
  requestRun(): void {
    this.isRequested = true;
    if (!this.isRunning) void this.runWhileRequested();
  }

  private async runWhileRequested(): Promise<void> {
    this.isRunning = true;
    while (this.isRequested && !this.lifetime.closed) {
      this.isRequested = false;
      this.retryTimer.cancel();
      try {
        await this.operation();
        this.failureCount = 0;
      } catch (error) {
        this.scheduleRetry(error);
      }
    }
    this.isRunning = false;
  }

  private scheduleRetry(error: unknown): void {
    if (this.lifetime.closed) return;
    if (!isTransientError(error)) this.dependencies.reportError(error);
    this.failureCount += 1;
    this.retryTimer.scheduleCallback(getRetryDelayMs(this.failureCount), () => this.requestRun());
  }
}
