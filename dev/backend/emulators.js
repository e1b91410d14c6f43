import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { stripVTControlCharacters } from "node:util";
import { PROJECT_ID } from "./addresses.js";

const READY_TEXT = "All emulators ready";
const LOAD_FAILURE_TEXT = "Failed to load function definition";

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
export async function startEmulators({ directory, ports, onLogLine }) {
  const cliProcess = spawnFirebaseCli({ directory, ports });
  const exitPromise = once(cliProcess, "exit");
  const startupLines = [];
  let isStarting = true;

  function interruptCli() {
    if (!cliProcess.killed) cliProcess.kill("SIGINT");
  }

  async function stopEmulators() {
    process.off("exit", interruptCli);
    interruptCli();
    await exitPromise;
  }

  process.on("exit", interruptCli);
  const readyPromise = new Promise((resolve) => {
    for (const input of [cliProcess.stdout, cliProcess.stderr]) {
      createInterface({ input }).on("line", (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        if (isStarting) startupLines.push(line);
        else onLogLine?.(line);
        if (line.includes(READY_TEXT)) resolve();
      });
    }
  });
  await Promise.race([readyPromise, exitPromise]);
  isStarting = false;

  const startupLog = startupLines.join("\n");
  if (
    !startupLog.includes(READY_TEXT) ||
    startupLog.includes(LOAD_FAILURE_TEXT)
  ) {
    await stopEmulators();
    throw new Error(`The Firebase emulators did not start:\n${startupLog}`);
  }
  return { close: stopEmulators };
}
