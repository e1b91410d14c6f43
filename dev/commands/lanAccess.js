import { networkInterfaces } from "node:os";
import { PrerequisiteError } from "../backend/prerequisites.js";
import { startTcpProxy } from "../backend/tcpProxy.js";

const PHONE_PORT_NAMES = ["auth", "firestore", "functions", "objectStore"];

/** Returns GLENDI_LAN_HOST, or this computer's first external IPv4 address. */
export function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanHost =
    process.env.GLENDI_LAN_HOST ??
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)
      ?.address;
  if (!lanHost) {
    throw new PrerequisiteError(
      "--lan found no network address: join the phone's Wi-Fi, or set GLENDI_LAN_HOST.",
    );
  }
  return lanHost;
}

/** Forwards the ports that a phone needs from `lanHost`. The debugger, the hub and the inbox stay on loopback. */
export function openLanPorts(lanHost, ports) {
  return Promise.all(
    PHONE_PORT_NAMES.map((name) =>
      startTcpProxy({
        host: lanHost,
        port: ports[name],
        targetPort: ports[name],
      }),
    ),
  );
}
