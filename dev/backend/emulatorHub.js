import { LOOPBACK_HOST } from "./addresses.js";

async function sendHubCommand(ports, command) {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.hub}/functions/${command}`,
    // The hub can close an idle connection while a bulk write blocks the event loop.
    { method: "PUT", headers: { Connection: "close" } },
  );
  if (!response.ok) {
    throw new Error(
      `Emulator hub command ${command} failed with status ${response.status}`,
    );
  }
}

/** Loads the functions' current source into the emulator on `ports`, and enables its triggers. */
export function reloadFunctions(ports) {
  return sendHubCommand(ports, "enableBackgroundTriggers");
}

/** Runs `writeData` with Firestore triggers disabled, so that a bulk write queues no function calls. */
export async function runWithoutTriggers(ports, writeData) {
  await sendHubCommand(ports, "disableBackgroundTriggers");
  try {
    return await writeData();
  } finally {
    await reloadFunctions(ports);
  }
}
