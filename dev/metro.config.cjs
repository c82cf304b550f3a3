const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// On the web, Skia is a WebAssembly file that loads when the map opens.
config.resolver.assetExts.push('wasm');

module.exports = config;
