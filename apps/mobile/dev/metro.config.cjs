const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writeLicensesAsset } = require('../licenses/build-licenses.cjs');
const { writePageAsset } = require('../pdf-page/build-page.cjs');

writePageAsset();
writeLicensesAsset();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('txt');

// op-sqlite's browser build loads sqlite3.wasm as an asset, and sqlite-wasm names its worker by a bare specifier.
config.resolver.assetExts.push('wasm');
config.resolver.nodeModulesPaths.push(path.dirname(require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm')));

module.exports = config;
