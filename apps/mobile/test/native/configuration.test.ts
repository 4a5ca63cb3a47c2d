import { describe, expect, it } from 'vitest';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

const INFO_PLIST = 'ios/MessagingStories/Info.plist';
const XCODE_PROJECT = 'ios/MessagingStories.xcodeproj/project.pbxproj';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

describe('the iOS project', () => {
  it('has the bundle identifier', () => {
    expect(readProjectFile(XCODE_PROJECT)).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.messagingstories"?;/);
  });

  it('registers the URL scheme', () => {
    expect(readProjectFile(INFO_PLIST)).toContain('<string>messagingstories</string>');
  });

  it('has a splash screen', () => {
    expect(readProjectFile('ios/MessagingStories/SplashScreen.storyboard')).toContain('SplashScreenLogo');
  });

  it("uses no library's default permission text", () => {
    expect(readProjectFile(INFO_PLIST)).not.toContain('Allow $(PRODUCT_NAME)');
  });
});

describe('the Android project', () => {
  it('has the application id', () => {
    expect(readProjectFile('android/app/build.gradle')).toContain("applicationId 'app.messagingstories'");
  });

  it('registers the URL scheme', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain('android:scheme="messagingstories"');
  });

  it('is excluded from backups', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
  });
});
