const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * From Android 11, Sentry's AnrV2Integration builds its events natively, with an installation id, so they bypass the
 * allow-list in src/services/monitoring/monitoring-events.ts. No JavaScript option removes that integration.
 */
module.exports = function withSentryAnrDisabled(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, 'io.sentry.anr.enable', 'false');
    return manifestConfig;
  });
};
