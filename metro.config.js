const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Babel's module transform, which is React Native's default, shares its interop helpers and
// assigns exports. Expo's emits helpers and getters in each module, at 150 KB more bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
