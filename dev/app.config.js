const createAppConfig = require("../app.config");
const appSettings = require("./appSettings.json");

const {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
} = createAppConfig();

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
  extra: appSettings,
};
