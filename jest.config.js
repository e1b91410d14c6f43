const { availableParallelism } = require("node:os");
const { MAX_TEST_WORKER_COUNT } = require("./dev/backend/addresses.js");

const SUPPORT_DIRECTORY = "<rootDir>/tests/support/jest";
const SOURCE_PATTERN = "\\.[jt]sx?$";
const UNTRANSPILED_PACKAGES = "firebase/|@firebase|@sentry|@shopify/flash-list";

const COMMON_OPTIONS = {
  roots: ["<rootDir>/tests"],
  restoreMocks: true,
  clearMocks: true,
};

const BACKEND_OPTIONS = {
  globalSetup: `${SUPPORT_DIRECTORY}/startTestBackends.mjs`,
  globalTeardown: `${SUPPORT_DIRECTORY}/stopTestBackends.mjs`,
  setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/backendSetup.js`],
};

function createNodeProject(name, options) {
  const babelOptions = {
    configFile: false,
    plugins: [
      "@babel/plugin-transform-modules-commonjs",
      "@babel/plugin-transform-dynamic-import",
    ],
  };
  return {
    ...COMMON_OPTIONS,
    ...options,
    displayName: name,
    testMatch: [`<rootDir>/tests/${name}/**/*.test.js`],
    transform: { "\\.js$": ["babel-jest", babelOptions] },
  };
}

function createPhoneProject(platform, screenTestPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  const sourceTransform = [transformer, { ...babelOptions, caller }];
  const [packagePattern, ...otherIgnorePatterns] =
    preset.transformIgnorePatterns;
  return {
    ...COMMON_OPTIONS,
    ...BACKEND_OPTIONS,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [
      `<rootDir>/tests/screens/**/${screenTestPattern}`,
      "<rootDir>/tests/acceptance/*.test.js",
    ],
    testEnvironment: `${SUPPORT_DIRECTORY}/phoneEnvironment.js`,
    resolver: `${SUPPORT_DIRECTORY}/phoneResolver.js`,
    setupFilesAfterEnv: [
      `${SUPPORT_DIRECTORY}/phoneSetup.js`,
      ...BACKEND_OPTIONS.setupFilesAfterEnv,
    ],
    transform: {
      [SOURCE_PATTERN]: sourceTransform,
      "node_modules/.+\\.mjs$": sourceTransform,
    },
    transformIgnorePatterns: [
      packagePattern.replace("(?!(", `(?!(${UNTRANSPILED_PACKAGES}|`),
      ...otherIgnorePatterns,
    ],
  };
}

module.exports = {
  // Each worker has its own backend, whose processes need CPU time too.
  maxWorkers: Math.min(
    Math.max(availableParallelism() - 1, 2),
    MAX_TEST_WORKER_COUNT,
  ),
  workerIdleMemoryLimit: "2GB",
  testTimeout: 120_000,
  projects: [
    createNodeProject("unit"),
    createNodeProject("rules", BACKEND_OPTIONS),
    createNodeProject("functions", BACKEND_OPTIONS),
    createNodeProject("preview", BACKEND_OPTIONS),
    createPhoneProject("ios", "*.test.js"),
    createPhoneProject("android", "*.platforms.test.js"),
  ],
};
