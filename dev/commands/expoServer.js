import { spawn } from "node:child_process";
import path from "node:path";
import { superviseProcess } from "../backend/processSupervisor.js";
import { REPOSITORY_ROOT } from "../backend/repositoryRoot.cjs";

const EXPO_CLI_PATH = path.join(REPOSITORY_ROOT, "node_modules/.bin/expo");
const READY_TEXT = "Waiting on http";

/** Starts Expo's dev server for the entry point in `projectDirectory`, on loopback unless `lanHost` is given. */
export function startExpoServer({
  projectDirectory,
  port,
  lanHost,
  isProductionMode = false,
  onLogLine,
}) {
  const cliArguments = [
    "start",
    projectDirectory,
    "--port",
    String(port),
    lanHost ? "--lan" : "--localhost",
  ];
  const cliProcess = spawn(
    EXPO_CLI_PATH,
    isProductionMode ? [...cliArguments, "--no-dev"] : cliArguments,
    {
      cwd: REPOSITORY_ROOT,
      stdio: ["ignore", "pipe", "pipe"],
      env: {
        EXPO_OFFLINE: "1",
        ...process.env,
        NODE_ENV: isProductionMode ? "production" : "development",
        // Metro calls Promise.withResolvers, which Node 20 lacks.
        NODE_OPTIONS:
          "--require core-js/actual/promise/with-resolvers --dns-result-order=ipv4first",
        EXPO_NO_TELEMETRY: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        REACT_NATIVE_PACKAGER_HOSTNAME: lanHost,
      },
    },
  );
  return superviseProcess(cliProcess, {
    name: `Expo (${projectDirectory})`,
    readyText: READY_TEXT,
    onLogLine,
  });
}
