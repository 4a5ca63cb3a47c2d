const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-compressor depends on a fork of TAndroidLame, whose upstream manifest sets allowBackup="true".
 * Gradle's manifest merger rejects the conflict with the app's value unless tools:replace names the attribute.
 */
module.exports = function withBackupOverride(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });
};
