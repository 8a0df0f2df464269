// Expo transpiles only the config file itself, not the TypeScript that it imports.
const { require: requireTypeScript } = require("tsx/cjs/api");

const config = requireTypeScript("../frontend/app.config.ts", module.filename).default;

module.exports = {
  ...config,
  platforms: [...config.platforms, "web"],
  web: { favicon: config.icon },
};
