const resolveWithReanimated = require("react-native-reanimated/jest/resolver");

const FIREBASE_CLIENT_PATTERN = /^@?firebase\//;
// firebase-admin's dependencies export only a browser ES module unless the "node" condition is set.
const NODE_ONLY_PACKAGES = ["uuid"];

function getConditions(request, defaultConditions) {
  if (FIREBASE_CLIENT_PATTERN.test(request))
    return ["require", "react-native", "default"];
  if (NODE_ONLY_PACKAGES.includes(request))
    return ["require", "node", "default"];
  return defaultConditions;
}

module.exports = function resolveModule(request, options) {
  return resolveWithReanimated(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
  });
};
