const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.WAKE_LOCK',
];

/** Android 14 requires a foreground service type, which react-native-background-actions does not declare. */
module.exports = function withUploadService(config) {
  return withAndroidManifest(
    AndroidConfig.Permissions.withPermissions(config, PERMISSIONS),
    (manifestConfig) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
      application.service = [
        ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE_NAME),
        { $: { 'android:name': SERVICE_NAME, 'android:foregroundServiceType': 'dataSync' } },
      ];
      return manifestConfig;
    },
  );
};
