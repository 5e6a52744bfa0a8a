const path = require('node:path');
const { createMetroConfig } = require('../scripts/create-metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

// Uniwind resolves `cssEntryFile` against the working directory, which is the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: './dev/preview.css' });
