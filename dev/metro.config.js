const os = require('node:os');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.join(__dirname, '..')];
// Metro's default is a single worker on two cores.
config.maxWorkers = os.availableParallelism();
// expo-sqlite runs on WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
