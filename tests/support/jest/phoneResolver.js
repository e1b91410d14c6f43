const resolveWithReanimated = require("react-native-reanimated/jest/resolver");

const FIREBASE_CLIENT_PATTERN = /^@?firebase\//;
const NODE_BUILD_PACKAGES = [
  // The React Native build connects through WebChannel. The emulator keeps the listeners of a closed
  // WebChannel session, so every test would slow all later writes.
  "@firebase/firestore",
  // A dependency of firebase-admin, whose only other build is a browser ES module.
  "uuid",
];

function getConditions(request, defaultConditions) {
  if (NODE_BUILD_PACKAGES.includes(request)) {
    return ["require", "node", "default"];
  }
  if (FIREBASE_CLIENT_PATTERN.test(request)) {
    return ["require", "react-native", "default"];
  }
  return defaultConditions;
}

module.exports = function resolveModule(request, options) {
  return resolveWithReanimated(request, {
    ...options,
    conditions: getConditions(request, options.conditions),
  });
};
