export const PROJECT_ID = "demo-glendi";
export const LOOPBACK_HOST = "127.0.0.1";
export const MAX_TEST_WORKER_COUNT = 3;

const FIRST_PORT = 14000;
const PORTS_PER_BACKEND = 20;
const PORT_NAMES = [
  "preview",
  "phoneBundler",
  "mailInbox",
  "smtp",
  "auth",
  "firestore",
  "functions",
  "objectStore",
  "pushRelay",
  "forecast",
  "firestoreWebSocket",
  "hub",
  "logging",
  "eventarc",
  "tasks",
  "inspector",
];

function buildPortRange(firstPort) {
  return Object.fromEntries(
    PORT_NAMES.map((name, index) => [name, firstPort + index]),
  );
}

function getPortRange(rangeIndex) {
  const offsetText = process.env.GLENDI_PORT_OFFSET ?? "0";
  if (!/^\d{1,4}$/.test(offsetText)) {
    throw new Error(
      `GLENDI_PORT_OFFSET must be an integer from 0 to 9999, received "${offsetText}"`,
    );
  }
  return buildPortRange(
    FIRST_PORT + Number(offsetText) + rangeIndex * PORTS_PER_BACKEND,
  );
}

/** Returns the ports of `npm run dev`, by name. */
export function getDevelopmentPorts() {
  return getPortRange(0);
}

/** Returns the ports of the Jest worker `workerId`, from 1 to MAX_TEST_WORKER_COUNT. */
export function getTestPorts(workerId) {
  return getPortRange(workerId);
}

/** Returns the ports of a command that starts its own backend, such as `npm run screenshots`. */
export function getScriptPorts() {
  return getPortRange(MAX_TEST_WORKER_COUNT + 1);
}

/** Returns the ports of the backend whose `portName` is `port`. An entry point knows only the port that served it. */
export function getSiblingPorts(portName, port) {
  return buildPortRange(Number(port) - PORT_NAMES.indexOf(portName));
}

export function buildObjectStoreUrl({ host = LOOPBACK_HOST, ports }) {
  return `http://${host}:${ports.objectStore}/glendi`;
}
