const { getDefaultConfig } = require('expo/metro-config');

/** Shared by the app and the dev entry, so that both are bundled in the same way. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // On the web, Skia is a WebAssembly file that loads when the map opens.
  config.resolver.assetExts.push('wasm');
  // Inline requires evaluate a module on first use, so start-up runs only what the first screen needs.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
};
