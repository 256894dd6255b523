const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const production = require('../metro.config.js');

const config = getDefaultConfig(__dirname);

// The app's source lies outside this workspace.
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts = production.resolver.assetExts;
config.cacheVersion = production.cacheVersion;

module.exports = config;
