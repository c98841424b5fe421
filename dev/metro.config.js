const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

// The preview is a second Expo project whose source and packages are in the parent directory.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.dirname(__dirname)],
};
