export function createFakeSecurity() {
  const security = {
    timeSinceBootMs: 0,
    isBiometricsEnrolled: false,
    isBiometricsMatch: true,
    isAppSwitcherPrivate: false,
    getTimeSinceBootMs: () => security.timeSinceBootMs,
    hasBiometrics: async () => security.isBiometricsEnrolled,
    verifyBiometrics: async () => security.isBiometricsEnrolled && security.isBiometricsMatch,
    async setAppSwitcherPrivacy(isEnabled) {
      security.isAppSwitcherPrivate = isEnabled;
    },
  };
  return security;
}
