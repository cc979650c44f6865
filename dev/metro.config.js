const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this folder, and Metro would silently ignore edits to it.
config.watchFolders = [resolve(__dirname, '..')];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]\.cache[\\/](dev|test-|page-)/,
].flat();

module.exports = config;
