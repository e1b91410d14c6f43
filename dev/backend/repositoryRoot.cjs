// CommonJS, because Jest cannot load a module that uses import.meta.
const path = require("node:path");

exports.REPOSITORY_ROOT = path.resolve(__dirname, "../..");
