const createAppConfig = require("../app.config");
const appSettings = require("./appSettings.json");

// Native builds come from the repository root, so the fields that only they use are left out.
const { android, icon, ios, mods, plugins, ...sharedConfig } =
  createAppConfig();

module.exports = { ...sharedConfig, extra: appSettings };
