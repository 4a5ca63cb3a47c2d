import { requireNativeModule } from 'expo';
import { getAudioSession } from 'expo-callkit-telecom';
import { AppRegistry } from 'react-native';
import {
  distinctUntilChanged,
  EMPTY,
  filter,
  firstValueFrom,
  type Observable,
  startWith,
  switchMap,
  take,
} from 'rxjs';
import { t } from '../i18n/translate';

/** Implemented in modules/call-service. */
interface CallServiceModule {
  startService: (title: string, usesMicrophone: boolean) => Promise<void>;
}

/** Runs Android's foreground service during each call. It keeps the microphone and the JavaScript timers running. */
export function runCallService(hasCall: Observable<boolean>, isForeground: Observable<boolean>): void {
  const callService = requireNativeModule<CallServiceModule>('CallService');
  // The service stops itself when this task resolves.
  AppRegistry.registerHeadlessTask('CallService', () => async () => {
    await firstValueFrom(hasCall.pipe(filter((value) => !value)));
  });

  // Android grants a service the microphone only while the app is visible and has the permission.
  const usesMicrophone = isForeground.pipe(
    filter((isVisible) => isVisible && getAudioSession().microphonePermission === 'granted'),
    take(1),
    startWith(false),
  );
  hasCall
    .pipe(
      distinctUntilChanged(),
      switchMap((value) => (value ? usesMicrophone : EMPTY)),
    )
    .subscribe((value) => {
      callService.startService(t('calls.inProgress'), value).catch(console.error);
    });
}
