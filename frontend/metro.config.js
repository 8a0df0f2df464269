const { createMetroConfig } = require("./createMetroConfig");

module.exports = createMetroConfig(module.path);
