const { withGradleProperties } = require("expo/config-plugins");

const SIZE_PROPERTY = {
  type: "property",
  key: "AsyncStorage_db_size_in_MB",
  value: "50",
};

/** A config plugin that raises AsyncStorage's 6 MB limit on Android, which a large season's cache can reach. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [
      ...modConfig.modResults.filter(({ key }) => key !== SIZE_PROPERTY.key),
      SIZE_PROPERTY,
    ],
  }));
};
