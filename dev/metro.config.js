const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const release = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.watchFolders = [path.join(__dirname, '..')];
config.resolver.assetExts = release.resolver.assetExts;
config.resolver.resolveRequest = release.resolver.resolveRequest;
config.transformer.getTransformOptions = release.transformer.getTransformOptions;

module.exports = config;
