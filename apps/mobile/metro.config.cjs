const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { writeLicensesAsset } = require('./licenses/build-licenses.cjs');
const { writePageAsset } = require('./pdf-page/build-page.cjs');
const { checkReleaseSettings } = require('./release-settings.cjs');

// Every build loads this file: the development server, an export, Xcode and Gradle.
if (process.env.NODE_ENV === 'production') checkReleaseSettings(process.env);
writePageAsset();
writeLicensesAsset();

// Expo's default configuration, without the parts of Sentry that only a browser or a server can use.
const config = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
  enableSourceContextInDevelopment: false,
});
config.resolver.assetExts.push('txt');
// The defaults lack `module`. @hookform/resolvers/zod then resolves to CommonJS, and adds a second react-hook-form.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
