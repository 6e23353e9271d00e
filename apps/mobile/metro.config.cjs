const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { writePageAsset } = require('./pdf-page/build-page.cjs');

// Every build loads this file: the development server, an export, Xcode and Gradle.
writePageAsset();

// Expo's default configuration, without the parts of Sentry that only a browser or a server can use.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
  enableSourceContextInDevelopment: false,
});
