import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { BehaviorSubject } from 'rxjs';
import { AppLock, LOCK_TIMEOUT_MS } from '../../src/features/settings/lock/app-lock';
import { createFakeSecurity } from '../support/fake-security';

const PIN = '258036';

function createDevice() {
  const storedValues = new Map();
  const client = new BehaviorSubject({});
  const dependencies = {
    keyValueStore: {
      getString: (key) => storedValues.get(key),
      set: (key, value) => storedValues.set(key, value),
    },
    isForeground: new BehaviorSubject(true),
    security: createFakeSecurity(),
    createUuid: randomUUID,
  };
  const sessionManager = { client, signOut: async () => client.next(null) };
  return {
    security: dependencies.security,
    storedValues,
    sessionManager,
    launchLock: () => new AppLock(dependencies, sessionManager),
    simulateBackground(durationMs) {
      dependencies.isForeground.next(false);
      dependencies.security.timeSinceBootMs += durationMs;
      dependencies.isForeground.next(true);
    },
  };
}

async function createDeviceWithPin() {
  const device = createDevice();
  const appLock = device.launchLock();
  await appLock.setPin(PIN);
  return { ...device, appLock };
}

async function submitWrongPins(appLock, attemptCount) {
  for (let index = 0; index < attemptCount; index++) await appLock.verifyPin('000000');
}

it('locks exactly when one stay in the background reaches the timeout', async () => {
  const { appLock, simulateBackground, security } = await createDeviceWithPin();
  const duration = fc.oneof(
    fc.nat(LOCK_TIMEOUT_MS * 1.2),
    fc.constantFrom(LOCK_TIMEOUT_MS - 1, LOCK_TIMEOUT_MS),
  );

  fc.assert(
    fc.property(fc.array(duration, { maxLength: 4 }), (durationsMs) => {
      appLock.unlockScreens();
      security.timeSinceBootMs += LOCK_TIMEOUT_MS;
      durationsMs.forEach(simulateBackground);
      return appLock.state.value.isAppLocked === durationsMs.some((durationMs) => durationMs >= 60_000);
    }),
    { seed: 1 },
  );
});

it('is locked synchronously at launch, before the first render', async () => {
  const { launchLock } = await createDeviceWithPin();

  expect(launchLock().state.value.isAppLocked).toBe(true);
});

it('never locks the app without a PIN', () => {
  const device = createDevice();
  const appLock = device.launchLock();

  device.simulateBackground(LOCK_TIMEOUT_MS);

  expect(appLock.state.value.isAppLocked).toBe(false);
});

it('does not store the PIN itself', async () => {
  const { storedValues } = await createDeviceWithPin();

  expect(Object.values(JSON.parse(storedValues.get('pin')))).not.toContain(PIN);
});

it('counts wrong attempts across a restart', async () => {
  const { appLock, launchLock } = await createDeviceWithPin();
  await submitWrongPins(appLock, 4);

  expect(await launchLock().verifyPin('000000')).toBe('signedOut');
});

it('stores an attempt before its result is known', async () => {
  const { appLock, launchLock } = await createDeviceWithPin();

  const verification = appLock.verifyPin('000000');

  expect(launchLock().pinRecord.value.failedAttemptCount).toBe(1);
  await verification;
});

it('resets the attempt count after the right PIN', async () => {
  const { appLock } = await createDeviceWithPin();
  await submitWrongPins(appLock, 4);

  await appLock.verifyPin(PIN);

  expect(await appLock.verifyPin('000000')).toBe('incorrect');
});

it('deletes the PIN at sign-out', async () => {
  const { sessionManager, storedValues } = await createDeviceWithPin();

  await sessionManager.signOut();

  expect(storedValues.get('pin')).toBe('null');
});

describe('a biometric check', () => {
  async function createLockedDevice({ allowsBiometrics }) {
    const device = await createDeviceWithPin();
    device.security.isBiometricsEnrolled = true;
    await device.appLock.setAllowsBiometrics(allowsBiometrics);
    device.simulateBackground(LOCK_TIMEOUT_MS);
    return device;
  }

  it('unlocks the app', async () => {
    const { appLock } = await createLockedDevice({ allowsBiometrics: true });

    await appLock.unlockWithBiometrics();

    expect(appLock.state.value.isAppLocked).toBe(false);
  });

  it('does not unlock the app when it fails', async () => {
    const { appLock, security } = await createLockedDevice({ allowsBiometrics: true });
    security.isBiometricsMatch = false;

    await appLock.unlockWithBiometrics();

    expect(appLock.state.value.isAppLocked).toBe(true);
  });

  it('does not unlock the app unless the user has allowed it', async () => {
    const { appLock } = await createLockedDevice({ allowsBiometrics: false });

    await appLock.unlockWithBiometrics();

    expect(appLock.state.value.isAppLocked).toBe(true);
  });

  it('does not unlock an open hidden chat', async () => {
    const { appLock } = await createLockedDevice({ allowsBiometrics: true });
    appLock.registerHiddenScreen();

    await appLock.unlockWithBiometrics();

    expect(appLock.state.value.areHiddenChatsLocked).toBe(true);
  });
});

it('keeps hidden chats locked when the app is unlocked on another screen', async () => {
  const appLock = (await createDeviceWithPin()).launchLock();

  appLock.unlockScreens();

  expect(appLock.state.value).toMatchObject({ isAppLocked: false, areHiddenChatsLocked: true });
});
