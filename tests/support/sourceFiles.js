import { parseSync } from "@babel/core";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { REPOSITORY_ROOT } from "../../dev/backend/repositoryRoot.cjs";

/** Returns `{ filePath, source }` for every module under `directory`, which is relative to the repository. */
export function readSourceFiles(directory) {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true })
    .filter(
      (fileName) =>
        fileName.endsWith(".js") && !fileName.includes("node_modules"),
    )
    .map((fileName) => path.join(directory, fileName))
    .map((filePath) => ({
      filePath,
      source: readFileSync(path.join(REPOSITORY_ROOT, filePath), "utf8"),
    }));
}

export function parseSource(source) {
  return parseSync(source, {
    configFile: false,
    parserOpts: { plugins: ["jsx"] },
  });
}
