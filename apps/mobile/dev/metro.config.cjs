const { getDefaultConfig } = require('expo/metro-config');
const { writeLicensesAsset } = require('../licenses/build-licenses.cjs');
const { writePageAsset } = require('../pdf-page/build-page.cjs');

const SQLITE_WORKER_NAME = 'sqlite3-worker1.mjs';

writePageAsset();
writeLicensesAsset();

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('txt');

// op-sqlite's browser build loads sqlite3.wasm as an asset.
config.resolver.assetExts.push('wasm');
// sqlite-wasm names its worker by a relative URL without "./", which Metro takes for a package name.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    context,
    moduleName === SQLITE_WORKER_NAME ? `./${moduleName}` : moduleName,
    platform,
  );

module.exports = config;
