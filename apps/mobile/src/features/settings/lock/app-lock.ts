import { createStoredValue, type SessionManager } from '@messenger/client';
import { BehaviorSubject, distinctUntilChanged } from 'rxjs';
import type { AppDependencies } from '../../../platform/app-dependencies';
import { hashPin, type PinRecord, pinRecordSchema } from './pin-record';

export const LOCK_TIMEOUT_MS = 60_000;
export const MAX_PIN_ATTEMPT_COUNT = 5;

export type PinResult = 'correct' | 'incorrect' | 'signedOut';

export interface LockState {
  isAppLocked: boolean;
  areHiddenChatsLocked: boolean;
  /** The number of mounted screens that show a hidden chat or the list of them. */
  hiddenScreenCount: number;
}

export function isLockScreenRequired(state: LockState): boolean {
  return state.isAppLocked || (state.areHiddenChatsLocked && state.hiddenScreenCount > 0);
}

/** Owns the PIN, and decides when the app and the hidden chats are locked. */
export class AppLock {
  /** null while no PIN is set. */
  readonly pinRecord: BehaviorSubject<PinRecord | null>;
  readonly state: BehaviorSubject<LockState>;
  private backgroundedAtMs: number | null = null;

  constructor(
    private readonly dependencies: AppDependencies,
    private readonly sessionManager: SessionManager,
  ) {
    this.pinRecord = createStoredValue(dependencies.keyValueStore, 'pin', pinRecordSchema.nullable(), null);
    this.state = new BehaviorSubject<LockState>({
      isAppLocked: this.pinRecord.value !== null,
      areHiddenChatsLocked: true,
      hiddenScreenCount: 0,
    });
    dependencies.isForeground
      .pipe(distinctUntilChanged())
      .subscribe((isForeground) => this.handleForegroundChange(isForeground));
    sessionManager.client.subscribe((client) => {
      if (!client) this.removePin();
    });
  }

  async setPin(pin: string): Promise<void> {
    const salt = this.dependencies.createUuid();
    const hash = await hashPin(pin, salt);
    // The session can end during the hashing. The PIN must not pass to the next account.
    if (!this.sessionManager.client.value) return;
    const allowsBiometrics = this.pinRecord.value?.allowsBiometrics ?? false;
    this.pinRecord.next({ salt, hash, length: pin.length, failedAttemptCount: 0, allowsBiometrics });
  }

  removePin(): void {
    this.pinRecord.next(null);
    this.updateState({ isAppLocked: false, areHiddenChatsLocked: true });
  }

  /** Every PIN prompt calls this, so they share one attempt count. The last failed attempt signs out. */
  async verifyPin(pin: string): Promise<PinResult> {
    if (!this.pinRecord.value) throw new Error('cannot verify a PIN: none is set');
    const { salt, hash, failedAttemptCount } = this.pinRecord.value;
    const attemptCount = failedAttemptCount + 1;
    // Stored before the comparison, so that killing the app cannot undo an attempt.
    this.updatePinRecord({ failedAttemptCount: attemptCount });
    if (attemptCount <= MAX_PIN_ATTEMPT_COUNT && (await hashPin(pin, salt)) === hash) {
      this.updatePinRecord({ failedAttemptCount: 0 });
      return 'correct';
    }
    if (attemptCount < MAX_PIN_ATTEMPT_COUNT) return 'incorrect';
    await this.sessionManager.signOut();
    return 'signedOut';
  }

  /** Call after the PIN or the account password is verified. Hidden chats unlock only if one of their screens is open. */
  unlockScreens(): void {
    this.updateState({ isAppLocked: false, areHiddenChatsLocked: this.state.value.hiddenScreenCount === 0 });
  }

  /** Does nothing unless the user has allowed biometrics. They never unlock hidden chats. */
  async unlockWithBiometrics(): Promise<void> {
    if (!this.pinRecord.value?.allowsBiometrics) return;
    if (await this.dependencies.security.verifyBiometrics()) this.updateState({ isAppLocked: false });
  }

  async setAllowsBiometrics(isRequested: boolean): Promise<void> {
    this.updatePinRecord({
      allowsBiometrics: isRequested && (await this.dependencies.security.verifyBiometrics()),
    });
  }

  /** Returns a function that unregisters the screen. Closing the last one locks the hidden chats. */
  registerHiddenScreen(): () => void {
    this.updateState({ hiddenScreenCount: this.state.value.hiddenScreenCount + 1 });
    return () => {
      const hiddenScreenCount = this.state.value.hiddenScreenCount - 1;
      const areHiddenChatsLocked = this.state.value.areHiddenChatsLocked || hiddenScreenCount === 0;
      this.updateState({ hiddenScreenCount, areHiddenChatsLocked });
    };
  }

  private handleForegroundChange(isForeground: boolean): void {
    const nowMs = this.dependencies.security.getTimeSinceBootMs();
    const hasTimedOut = this.backgroundedAtMs !== null && nowMs - this.backgroundedAtMs >= LOCK_TIMEOUT_MS;
    this.backgroundedAtMs = isForeground ? null : nowMs;
    const isAppLocked = this.state.value.isAppLocked || (hasTimedOut && this.pinRecord.value !== null);
    this.updateState({ isAppLocked, areHiddenChatsLocked: true });
  }

  private updateState(changes: Partial<LockState>): void {
    this.state.next({ ...this.state.value, ...changes });
  }

  private updatePinRecord(changes: Partial<PinRecord>): void {
    if (this.pinRecord.value) this.pinRecord.next({ ...this.pinRecord.value, ...changes });
  }
}
