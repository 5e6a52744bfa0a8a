const { createMetroConfig } = require('./scripts/create-metro-config');
const { withUniwindConfig } = require('uniwind/metro');

module.exports = withUniwindConfig(createMetroConfig(__dirname), { cssEntryFile: './global.css' });
