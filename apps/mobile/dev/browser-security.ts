import type { DeviceSecurity } from '../src/platform/device-security';

/** A browser has neither biometrics nor an app switcher. */
export const browserSecurity: DeviceSecurity = {
  getTimeSinceBootMs: () => performance.now(),
  hasBiometrics: () => Promise.resolve(false),
  verifyBiometrics: () => Promise.resolve(false),
  setAppSwitcherPrivacy: () => Promise.resolve(),
};
