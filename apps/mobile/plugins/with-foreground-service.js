const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares the Android service with the class name `name` and the foregroundServiceType `type`. */
module.exports = function withForegroundService(config, { name, type }) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== name),
      { $: { 'android:name': name, 'android:foregroundServiceType': type, 'android:exported': 'false' } },
    ];
    return manifestConfig;
  });
};
