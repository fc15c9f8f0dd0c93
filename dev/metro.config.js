const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the root in watchFolders, Metro ignores edits to src/.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
