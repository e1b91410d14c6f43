const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const HERMES_FILES = ["index.js", "{app,components,lib,functions/domain}/**"];
const PRODUCTION_PATHS = [
  "index.js",
  "app.config.js",
  "app",
  "components",
  "config",
  "functions",
  "lib",
  "scripts",
];
const HERMES_MESSAGE = "Hermes does not implement it.";

// Expo's config declares every browser global, which would hide a missing import of `reportError` or `name`.
const REACT_NATIVE_GLOBALS = [
  "AbortController",
  "URL",
  "URLSearchParams",
  "cancelAnimationFrame",
  "clearInterval",
  "clearTimeout",
  "console",
  "fetch",
  "performance",
  "queueMicrotask",
  "requestAnimationFrame",
  "setInterval",
  "setTimeout",
];
const BROWSER_GLOBALS = Object.keys(globals.browser);

const IMPORT_ZONES = [
  { target: ["components", "lib", "functions"], from: "app" },
  { target: ["lib", "functions"], from: "components" },
  { target: "functions", from: "lib" },
  {
    target: ["index.js", "app", "components", "lib", "functions/domain"],
    from: "functions",
    except: ["./domain"],
  },
  { target: PRODUCTION_PATHS, from: ["bench", "dev", "tests"] },
];

module.exports = defineConfig([
  globalIgnores(["android", "ios", "coverage", "**/dist", "**/.expo"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/named": "error",
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: IMPORT_ZONES },
      ],
      "import/no-named-as-default-member": "off",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "no-restricted-globals": [
        "error",
        ...BROWSER_GLOBALS.filter((name) => !(name in globals.node)),
      ],
      "prefer-const": "error",
    },
  },
  {
    ignores: HERMES_FILES,
    languageOptions: { globals: globals.node },
    // These two rules guard Metro's inlining of process.env, which does not apply in Node.
    rules: {
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
    },
  },
  {
    files: ["{bench,tests}/**"],
    languageOptions: { globals: globals.jest },
  },
  {
    files: HERMES_FILES,
    rules: {
      "no-restricted-globals": [
        "error",
        ...BROWSER_GLOBALS.filter(
          (name) => !REACT_NATIVE_GLOBALS.includes(name),
        ),
      ],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: HERMES_MESSAGE },
        { object: "Array", property: "fromAsync", message: HERMES_MESSAGE },
        { object: "Intl", property: "PluralRules", message: HERMES_MESSAGE },
        {
          object: "Intl",
          property: "RelativeTimeFormat",
          message: HERMES_MESSAGE,
        },
        { object: "Intl", property: "Segmenter", message: HERMES_MESSAGE },
        {
          object: "Alert",
          property: "alert",
          message: "Use useConfirmDialog.",
        },
      ],
    },
  },
  {
    files: HERMES_FILES,
    ignores: ["lib/{api,adapters}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?firebase",
              message: "Only lib/api and lib/adapters import Firebase.",
            },
            { regex: "^react-hook-form$", message: "Use lib/formHooks.js." },
          ],
        },
      ],
    },
  },
]);
