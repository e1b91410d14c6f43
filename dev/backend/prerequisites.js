import { once } from "node:events";
import { createServer } from "node:net";
import which from "which";
import { LOOPBACK_HOST } from "./addresses.js";

/** A fault in the developer's set-up, whose message is the complete diagnosis. */
export class PrerequisiteError extends Error {}

const REQUIRED_PROGRAMS = [
  {
    command: "java",
    remedy: "install Java 17 or newer, which the Firestore emulator needs",
  },
  {
    command: "firebase",
    remedy: 'run "npm install --global firebase-tools@14"',
  },
];

export function assertProgramsInstalled() {
  for (const { command, remedy } of REQUIRED_PROGRAMS) {
    if (!which.sync(command, { nothrow: true })) {
      throw new PrerequisiteError(`"${command}" is not on PATH: ${remedy}.`);
    }
  }
}

export async function isPortInUse(port) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, "listening");
  } catch (error) {
    if (error.code === "EADDRINUSE") return true;
    throw error;
  }
  await once(server.close(), "close");
  return false;
}

export async function assertPortsAvailable(ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (await isPortInUse(port)) {
      throw new PrerequisiteError(
        `Port ${port} (${name}) is in use: stop the process that holds it, or set GLENDI_PORT_OFFSET to another multiple of 100.`,
      );
    }
  }
}
