import { requireNativeModule } from 'expo';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';
import { t } from '../i18n/translate';

const MAX_BLUR_INTENSITY = 1;

export interface DeviceSecurity {
  /** Unlike Date.now(), the user cannot change it. Unlike performance.now(), it includes device sleep. */
  getTimeSinceBootMs: () => number;
  hasBiometrics: () => Promise<boolean>;
  /** Shows the Face ID or fingerprint prompt. Resolves to false if it fails or is cancelled. */
  verifyBiometrics: () => Promise<boolean>;
  setAppSwitcherPrivacy: (isEnabled: boolean) => Promise<void>;
}

async function verifyBiometrics(): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage: t('lock.biometricsPrompt'),
    cancelLabel: t('general.cancel'),
    biometricsSecurityLevel: 'strong',
    // The PIN protects against someone who knows the device's passcode.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  return success;
}

function setAppSwitcherPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    // FLAG_SECURE blanks the app switcher's image. It also prevents screenshots.
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  }
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

export function createNativeSecurity(): DeviceSecurity {
  // The app's own module, in modules/boot-clock.
  const bootClock = requireNativeModule<Pick<DeviceSecurity, 'getTimeSinceBootMs'>>('BootClock');
  return {
    getTimeSinceBootMs: () => bootClock.getTimeSinceBootMs(),
    hasBiometrics: async () => (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG,
    verifyBiometrics,
    setAppSwitcherPrivacy,
  };
}
