import { mkdir, readFile, symlink, writeFile } from "node:fs/promises";
import path from "node:path";
import { LOOPBACK_HOST } from "./addresses.js";
import { REPOSITORY_ROOT } from "./repositoryRoot.cjs";

const EMULATOR_NAMES = [
  "auth",
  "firestore",
  "functions",
  "hub",
  "logging",
  "eventarc",
  "tasks",
];

async function readRepositoryJson(relativePath) {
  return JSON.parse(
    await readFile(path.join(REPOSITORY_ROOT, relativePath), "utf8"),
  );
}

async function writeFirebaseConfig(directory, { ports, shouldWatchFunctions }) {
  const { firestore, functions } = await readRepositoryJson("firebase.json");
  const emulators = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [
      name,
      { host: LOOPBACK_HOST, port: ports[name] },
    ]),
  );
  emulators.firestore.websocketPort = ports.firestoreWebSocket;
  const config = {
    firestore: { rules: path.join(REPOSITORY_ROOT, firestore.rules) },
    // The emulator's file watcher skips the `ignore` patterns.
    functions: { ...functions, ignore: shouldWatchFunctions ? [] : ["source"] },
    emulators: {
      ...emulators,
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await writeFile(
    path.join(directory, "firebase.json"),
    JSON.stringify(config),
  );
}

async function writeFunctionsPackage(directory, settings) {
  const manifest = await readRepositoryJson("functions/package.json");
  const settingLines = Object.entries(settings).map(
    ([name, value]) => `${name}="${value}"`,
  );
  await mkdir(directory);
  await symlink(
    path.join(REPOSITORY_ROOT, "functions"),
    path.join(directory, "source"),
    "junction",
  );
  await writeFile(
    path.join(directory, "package.json"),
    JSON.stringify({ ...manifest, main: `source/${manifest.main}` }),
  );
  await writeFile(
    path.join(directory, ".secret.local"),
    settingLines.join("\n"),
  );
}

/**
 * Writes a Firebase project into `directory` that links to the repository's rules and functions.
 * The CLI reads ports and secrets only from files, so each concurrent backend needs its own project.
 */
export async function writeEmulatorProject(
  directory,
  { ports, settings, shouldWatchFunctions },
) {
  await symlink(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(directory, "node_modules"),
    "junction",
  );
  await writeFirebaseConfig(directory, { ports, shouldWatchFunctions });
  await writeFunctionsPackage(path.join(directory, "functions"), settings);
}
