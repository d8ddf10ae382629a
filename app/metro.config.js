const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro sees only these, so nothing under dev/ or test/ can reach a bundle.
  watchFolders: ['../core', '../node_modules'].map((directory) =>
    path.resolve(__dirname, directory),
  ),
});
