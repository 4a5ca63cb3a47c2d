import { describe, expect, it } from 'vitest';
import { setUpNativeProject } from './native-project';

const { readProjectFile } = setUpNativeProject();

const XCODE_PROJECT = 'ios/MessagingStories.xcodeproj/project.pbxproj';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

describe('the iOS project', () => {
  it('has the background mode for silent pushes', () => {
    expect(readProjectFile('ios/MessagingStories/Info.plist')).toContain(
      '<string>remote-notification</string>',
    );
  });

  it('has the APNs entitlement, which PushKit also needs', () => {
    expect(readProjectFile('ios/MessagingStories/MessagingStories.entitlements')).toContain(
      'aps-environment',
    );
  });

  it('embeds the notification service extension', () => {
    expect(readProjectFile(XCODE_PROJECT)).toContain(
      'NotificationService.appex in Embed Foundation Extensions',
    );
  });

  it.each(['notification-service', 'share'])('has a separate target for the %s extension', (name) => {
    expect(readProjectFile(XCODE_PROJECT)).toMatch(
      new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?app.messagingstories.${name}"?;`),
    );
  });
});

describe('the Android project', () => {
  // The call library's service extends the removed one, and passes it every message that is not a call.
  it('has one receiver of FCM messages', () => {
    expect(readProjectFile(ANDROID_MANIFEST)).toMatch(
      /ExpoFirebaseMessagingService"[^>]* tools:node="remove"/,
    );
  });

  it.each(['icon', 'channel_id'])('gives Firebase a default notification %s', (name) => {
    expect(readProjectFile(ANDROID_MANIFEST)).toContain(`firebase.messaging.default_notification_${name}`);
  });

  it('does not apply the Google Services plugin without GOOGLE_SERVICES_FILE', () => {
    expect(readProjectFile('android/app/build.gradle')).not.toContain('google-services');
  });
});
