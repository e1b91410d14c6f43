import { PrerequisiteError } from "./prerequisites.js";

const TERMINATION_SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"];

/** Resolves on the first termination signal. The caller must then exit, because the signals no longer do. */
export function waitForTerminationSignal() {
  return new Promise((resolve) => {
    for (const signal of TERMINATION_SIGNALS) process.on(signal, resolve);
  });
}

/** Returns a promise that never settles, for a command that runs until it is interrupted. */
export function waitForInterrupt() {
  return new Promise(() => {});
}

/**
 * Runs `main(addCleanup)` as the process's command and then exits. The cleanup functions run in reverse
 * order when `main` settles or a termination signal arrives.
 */
export async function runCommand(main) {
  const cleanups = [];
  const signalPromise = waitForTerminationSignal();
  try {
    await Promise.race([
      main((cleanup) => cleanups.push(cleanup)),
      signalPromise,
    ]);
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode = 1;
  }
  while (cleanups.length > 0) await cleanups.pop()();
  process.exit();
}
