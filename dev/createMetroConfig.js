const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

/** Returns the Metro config of the dev entry point in `projectRoot`, which imports from the repository root. */
module.exports = function createMetroConfig(projectRoot) {
  return {
    ...getDefaultConfig(projectRoot),
    watchFolders: [path.resolve(__dirname, "..")],
  };
};
