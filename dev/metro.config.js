const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

// The app's source is outside this folder, and Metro would silently ignore edits to it.
config.watchFolders = [resolve(__dirname, '..')];
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]\.cache[\\/](dev|test-|page-)/,
].flat();

module.exports = config;
