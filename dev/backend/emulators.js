import { spawn } from "node:child_process";
import { PROJECT_ID } from "./addresses.js";
import { superviseProcess } from "./processSupervisor.js";

function spawnFirebaseCli({ directory, ports }) {
  const cliArguments = [
    "emulators:start",
    "--only=auth,firestore,functions",
    `--project=${PROJECT_ID}`,
    // Runs all functions in one process instead of one process per function and concurrent request.
    `--inspect-functions=${ports.inspector}`,
  ];
  return spawn("firebase", cliArguments, {
    cwd: directory,
    stdio: ["ignore", "pipe", "pipe"],
    // A second signal makes the CLI exit without stopping Java, so the terminal's Ctrl-C must not reach it.
    detached: true,
    env: {
      ...process.env,
      // The hub's locator file is named after the project id, which all backends share.
      TMPDIR: directory,
      FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      JAVA_TOOL_OPTIONS: "-Xms64m -XX:+UseSerialGC -XX:TieredStopAtLevel=1",
      METADATA_SERVER_DETECTION: "none",
      NO_UPDATE_NOTIFIER: "1",
      // The CLI otherwise blocks on a registry request for the latest SDK version at each reload.
      npm_config_offline: "true",
    },
  });
}

/** Starts the Auth, Firestore and Functions emulators for the Firebase project in `directory`. */
export function startEmulators({ directory, ports, onLogLine }) {
  return superviseProcess(spawnFirebaseCli({ directory, ports }), {
    name: "The Firebase CLI",
    readyText: "All emulators ready",
    failureText: "Failed to load function definition",
    onLogLine,
  });
}
