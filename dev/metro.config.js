const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.unstable_conditionNames = appConfig.resolver.unstable_conditionNames;
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts = [...config.resolver.assetExts, 'wasm'];

module.exports = config;
