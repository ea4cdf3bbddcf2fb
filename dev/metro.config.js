const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Expo watches only the workspaces, so edits to the app itself would not reload.
config.watchFolders.push(path.resolve(__dirname, '../app'));

module.exports = config;
