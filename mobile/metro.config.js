const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const watchFolders = ['node_modules', 'core', 'mobile', 'dev'].map(name =>
  path.join(__dirname, '..', name),
);

module.exports = mergeConfig(getDefaultConfig(__dirname), { watchFolders });
