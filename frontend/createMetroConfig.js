const { getDefaultConfig } = require("expo/metro-config");

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    // Evaluates a module on first use, which keeps scanning, tracing and astronomy out of start-up.
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
