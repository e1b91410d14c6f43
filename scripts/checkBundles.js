// Fails if a bundle that `npm run build` exported contains a module from outside the production directories.
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../dist");
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|tests)\//;

function readOutputJson(relativePath) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"),
  );
}

function checkBundle(platform, bundlePath) {
  const { sources } = readOutputJson(`${bundlePath}.map`);
  // Without this check, a change of the path format would let every module pass.
  if (!sources.includes("/components/AppRoot.js")) {
    throw new Error(
      `The source map of ${bundlePath} does not list /components/AppRoot.js`,
    );
  }
  const developmentSources = sources.filter((source) =>
    DEVELOPMENT_SOURCE_PATTERN.test(source),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentSources.join(", ")}`,
    );
  }
  const megabyteCount =
    statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(
    `${platform}: ${megabyteCount.toFixed(2)} MB, ${sources.length} modules, none from dev/, tests/ or bench/`,
  );
}

const { fileMetadata } = readOutputJson("metadata.json");
for (const platform of ["ios", "android"]) {
  checkBundle(platform, fileMetadata[platform].bundle);
}
