const { AndroidConfig, withAndroidManifest, withPlugins, withStringsXml } = require('expo/config-plugins');
const withForegroundService = require('./with-foreground-service');

const { Manifest, Permissions, Resources, Strings } = AndroidConfig;

const CALL_SERVICE = { name: 'app.messagingstories.callservice.CallService', type: 'phoneCall|microphone' };

const CALL_UI_OPTIONS = {
  sounds: ['./assets/sounds/ringtone.wav', './assets/sounds/ringback.wav'],
  defaultRingtoneIos: 'ringtone.wav',
  defaultRingtoneAndroid: 'ringtone.wav',
  defaultDialtone: 'ringback.wav',
  androidEventReceiver: 'app.messagingstories.callservice.CallEventReceiver',
};

// The WebRTC library declares none of the permissions that it needs.
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CHANGE_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.FOREGROUND_SERVICE_PHONE_CALL',
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.WAKE_LOCK',
];

/**
 * expo-callkit-telecom calls FirebaseMessaging.getInstance() at start, which throws without a Firebase app.
 * An app id alone creates one. It has no API key, so the token request fails, and the library only logs that.
 */
function withInactiveFirebase(config) {
  if (config.android?.googleServicesFile) return config;
  const configWithAppId = withStringsXml(config, (stringsConfig) => {
    const appId = Resources.buildResourceItem({
      name: 'google_app_id',
      value: '1:0:android:0',
      translatable: false,
    });
    stringsConfig.modResults = Strings.setStringItem([appId], stringsConfig.modResults);
    return stringsConfig;
  });
  return withAndroidManifest(configWithAppId, (manifestConfig) => {
    const application = Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    Manifest.addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    return manifestConfig;
  });
}

module.exports = function withCalls(config) {
  return withPlugins(config, [
    ['expo-callkit-telecom', CALL_UI_OPTIONS],
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    [Permissions.withPermissions, ANDROID_PERMISSIONS],
    [withForegroundService, CALL_SERVICE],
    withInactiveFirebase,
  ]);
};
