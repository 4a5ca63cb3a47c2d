import { expect, it } from 'vitest';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

const INFO_PLIST = 'ios/MessagingStories/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

it('declares the Android upload service as dataSync', () => {
  expect(readProjectFile(ANDROID_MANIFEST)).toContain(
    'RNBackgroundActionsTask" android:foregroundServiceType="dataSync"',
  );
});

it.each(['FOREGROUND_SERVICE_DATA_SYNC', 'WAKE_LOCK'])('requests the Android permission %s', (permission) => {
  expect(readProjectFile(ANDROID_MANIFEST)).toContain(`"android.permission.${permission}"/>`);
});

it('permits the iOS background task', () => {
  expect(readProjectFile(INFO_PLIST)).toContain(
    '<string>com.expo.modules.backgroundtask.processing</string>',
  );
  expect(readProjectFile(INFO_PLIST)).toContain('<string>processing</string>');
});
