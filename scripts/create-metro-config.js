const { getDefaultConfig } = require('expo/metro-config');

/** Returns the Metro settings that the phone app and the browser preview share. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  // React Native's own defaults, in place of Expo's: a module is evaluated on first use, so the
  // calendar and map libraries cost nothing at startup, and the Hermes bytecode is smaller.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: false, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
