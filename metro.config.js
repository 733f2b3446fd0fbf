const { getDefaultConfig } = require('@react-native/metro-config');

// The default config enables `inlineRequires`, which defers loading each screen until it is opened.
module.exports = getDefaultConfig(__dirname);
