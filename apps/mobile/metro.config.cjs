const { getDefaultConfig } = require('expo/metro-config');
const { writePageAsset } = require('./pdf-page/build-page.cjs');

// Every build loads this file: the development server, an export, Xcode and Gradle.
writePageAsset();

module.exports = getDefaultConfig(__dirname);
