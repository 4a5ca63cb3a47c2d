import { type Clock, Timer } from '../../clock';

export const CONNECTION_TIMEOUT_MS = 30_000;
export const ICE_RESTART_INTERVAL_MS = 8000;

/** While it runs, audio is expected but does not flow. It requests ICE restarts until the timeout. */
export class ConnectionMonitor {
  private readonly timeoutTimer: Timer;
  private readonly restartTimer: Timer;
  private isRunning = false;

  constructor(
    clock: Clock,
    private readonly listener: { onRestartDue: () => void; onTimeout: () => void },
  ) {
    this.timeoutTimer = new Timer(clock);
    this.restartTimer = new Timer(clock);
  }

  start(): void {
    this.isRunning = true;
    this.timeoutTimer.scheduleCallback(CONNECTION_TIMEOUT_MS, this.listener.onTimeout);
    this.scheduleRestart();
  }

  /** Does nothing unless the monitor is running. */
  requestRestart(): void {
    if (!this.isRunning) return;
    this.scheduleRestart();
    this.listener.onRestartDue();
  }

  stop(): void {
    this.isRunning = false;
    this.timeoutTimer.cancel();
    this.restartTimer.cancel();
  }

  private scheduleRestart(): void {
    this.restartTimer.scheduleCallback(ICE_RESTART_INTERVAL_MS, () => this.requestRestart());
  }
}
