import {
  getTestPorts,
  MAX_TEST_WORKER_COUNT,
} from "../../../dev/backend/addresses.js";
import { waitForTerminationSignal } from "../../../dev/backend/commandLifecycle.js";
import { reloadFunctions } from "../../../dev/backend/emulatorHub.js";
import { isPortInUse } from "../../../dev/backend/prerequisites.js";
import stopTestBackends from "./stopTestBackends.mjs";

async function prepareBackend(workerId) {
  const ports = getTestPorts(workerId);
  // `npm run test:backend` keeps the first worker's backend running between runs.
  if (await isPortInUse(ports.hub)) {
    await reloadFunctions(ports);
    return;
  }
  const { startBackend } = await import("../../../dev/backend/startBackend.js");
  globalThis.testBackends.push(await startBackend({ ports }));
}

/** Jest skips its global teardown on Ctrl-C, which would leave the emulators holding their ports. */
async function stopBackendsOnSignal(startPromises) {
  await waitForTerminationSignal();
  await Promise.allSettled(startPromises);
  await stopTestBackends();
  process.exit(1);
}

/** Gives each Jest worker its own backend, so that a test can empty the database. */
export default async function startTestBackends({ maxWorkers }) {
  if (maxWorkers > MAX_TEST_WORKER_COUNT) {
    throw new Error(
      `maxWorkers must be at most ${MAX_TEST_WORKER_COUNT}, received ${maxWorkers}`,
    );
  }
  globalThis.testBackends = [];
  const startPromises = Array.from({ length: maxWorkers }, (_, index) =>
    prepareBackend(index + 1),
  );
  stopBackendsOnSignal(startPromises);
  await Promise.all(startPromises);
}
