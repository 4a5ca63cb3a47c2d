import { describe, expect, it } from 'vitest';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

describe('the iOS project', () => {
  it.each(['Camera', 'Microphone', 'PhotoLibrary'])('explains the %s permission', (name) => {
    expect(readProjectFile('ios/MessagingStories/Info.plist')).toMatch(
      new RegExp(`NS${name}UsageDescription</key>\\s*<string>Messaging Stories `),
    );
  });

  it.each(['Image', 'Movie'])('has a share extension that accepts the type %s', (type) => {
    expect(readProjectFile('ios/expo-sharing-extension/Info.plist')).toContain(
      `NSExtensionActivationSupports${type}WithMaxCount`,
    );
  });

  it.each(['MessagingStories', 'expo-sharing-extension'])('adds the target %s to the app group', (target) => {
    expect(readProjectFile(`ios/${target}/${target}.entitlements`)).toContain('group.app.messagingstories');
  });
});

describe('the Android project', () => {
  it("overrides the allowBackup value of the video compressor's dependency", () => {
    expect(readProjectFile('android/app/src/main/AndroidManifest.xml')).toMatch(
      /<application [^>]*tools:replace="android:allowBackup"/,
    );
  });

  it.each(['SEND', 'SEND_MULTIPLE'])('accepts gallery media through the %s intent', (action) => {
    const intentFilter = readProjectFile('android/app/src/main/AndroidManifest.xml')
      .split('</intent-filter>')
      .find((section) => section.includes(`"android.intent.action.${action}"`));

    expect(intentFilter).toContain('android:mimeType="image/*"');
    expect(intentFilter).toContain('android:mimeType="video/*"');
  });
});
