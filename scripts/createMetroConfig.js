const { getDefaultConfig } = require('expo/metro-config');

/** @param {string} projectRoot The directory of the entry point: the repository, or dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('onnx', 'bin');
  config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();
  // A module runs when it is first used, so launch does not pay for the PDF or detection code.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
