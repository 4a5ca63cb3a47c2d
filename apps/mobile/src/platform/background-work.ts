import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import BackgroundService from 'react-native-background-actions';
import { concatMap, firstValueFrom, Subject, timer } from 'rxjs';
import { t } from '../i18n/translate';

const FLUSH_TASK_NAME = 'flush-outbox';
const FLUSH_INTERVAL_MINUTES = 15;
/** Android kills an app that stops its foreground service before the service has shown its notification. */
const MIN_SERVICE_DURATION_MS = 2000;

export interface BackgroundWork {
  /**
   * Keeps the app running after it leaves the foreground: on Android with a foreground service, and on
   * iOS for about 30 s. Android allows isActive to be true only in the foreground.
   */
  setUploadServiceActive: (isActive: boolean) => void;
  /** Lets the operating system launch the app to run flushOutbox. Must be called while the bundle loads. */
  registerFlushTask: (flushOutbox: () => Promise<void>) => Promise<void>;
}

async function applyServiceState(isActive: boolean): Promise<void> {
  // The library still reports a service that the operating system has ended as running, so each start is a restart.
  if (BackgroundService.isRunning()) await BackgroundService.stop();
  if (!isActive) return;
  await BackgroundService.start(() => new Promise(() => undefined), {
    taskName: 'upload',
    taskTitle: t('media.uploadNotificationTitle'),
    taskDesc: t('media.uploadNotificationText'),
    taskIcon: { name: 'ic_launcher', type: 'mipmap' },
    foregroundServiceType: ['dataSync'],
  });
  await firstValueFrom(timer(MIN_SERVICE_DURATION_MS));
}

export function createNativeBackgroundWork(): BackgroundWork {
  const stateRequested = new Subject<boolean>();
  stateRequested.pipe(concatMap((isActive) => applyServiceState(isActive).catch(console.error))).subscribe();
  return {
    setUploadServiceActive: (isActive) => stateRequested.next(isActive),
    registerFlushTask(flushOutbox) {
      defineTask(FLUSH_TASK_NAME, () => flushOutbox().then(() => BackgroundTaskResult.Success));
      return registerTaskAsync(FLUSH_TASK_NAME, { minimumInterval: FLUSH_INTERVAL_MINUTES });
    },
  };
}
