const { AndroidConfig, withPlugins } = require('expo/config-plugins');
const withForegroundService = require('./with-foreground-service');

const UPLOAD_SERVICE = { name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask', type: 'dataSync' };
const PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.WAKE_LOCK',
];

/** Android 14 requires a foreground service type, which react-native-background-actions does not declare. */
module.exports = function withUploadService(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS],
    [withForegroundService, UPLOAD_SERVICE],
  ]);
};
