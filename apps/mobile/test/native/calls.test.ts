import { RING_TIMEOUT_MS } from '@messenger/protocol';
import { describe, expect, it } from 'vitest';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

const INFO_PLIST = 'ios/MessagingStories/Info.plist';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const SOUND_NAMES = ['ringtone', 'ringback'];

describe('the iOS project', () => {
  it.each(['voip', 'audio'])('has the background mode %s', (mode) => {
    const [backgroundModes] = /<key>UIBackgroundModes<\/key>.*?<\/array>/s.exec(readProjectFile(INFO_PLIST));

    expect(backgroundModes).toContain(`<string>${mode}</string>`);
  });

  it('rings for as long as the server does', () => {
    expect(readProjectFile(INFO_PLIST)).toMatch(
      new RegExp(`IncomingCallTimeout</key>\\s*<integer>${RING_TIMEOUT_MS / 1000}<`),
    );
  });

  it.each(SOUND_NAMES)('plays the bundled %s', (soundName) => {
    expect(readProjectFile(INFO_PLIST)).toContain(`<string>${soundName}.wav</string>`);
    expect(readProjectFile('ios/MessagingStories.xcodeproj/project.pbxproj')).toContain(
      `${soundName}.wav in Resources`,
    );
  });
});

describe('the Android project', () => {
  it('declares the foreground service of a call', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toMatch(
      /CallService"[^>]* android:foregroundServiceType="phoneCall\|microphone"/,
    );
  });

  it.each([
    'FOREGROUND_SERVICE_PHONE_CALL',
    'FOREGROUND_SERVICE_MICROPHONE',
    'RECORD_AUDIO',
    'ACCESS_NETWORK_STATE',
  ])('requests %s', (permission) => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(`"android.permission.${permission}"/>`);
  });

  it('registers the receiver that starts the app for a pushed call', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toMatch(/CallEventReceiver".*?ACTION_CALL_EVENT/s);
  });

  it("has Telecom's minimum SDK version", () => {
    expect(readProjectFile('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });

  it.each(SOUND_NAMES)('plays the bundled %s', (soundName) => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(`android:value="${soundName}"`);
    expect(readProjectFile(`android/app/src/main/res/raw/${soundName}.wav`)).toMatch(/^RIFF/);
  });

  it('has an inactive Firebase app when google-services.json is not configured', () => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toContain('google_app_id');
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(
      'firebase_messaging_auto_init_enabled" android:value="false"',
    );
  });
});
