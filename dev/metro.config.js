const { createMetroConfig } = require("@roomrose/frontend/createMetroConfig");

const config = createMetroConfig(module.path);
// In a browser, expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push("wasm");

module.exports = config;
