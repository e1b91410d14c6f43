import { startTcpProxy } from "./tcpProxy.js";

/**
 * Starts one client's network path to the emulators on `ports`. A client that uses the returned `ports`
 * can lose its connection without affecting other clients.
 */
export async function startClientConnection(ports) {
  const auth = await startTcpProxy({ targetPort: ports.auth });
  const firestore = await startTcpProxy({ targetPort: ports.firestore });
  const functions = await startTcpProxy({ targetPort: ports.functions });
  const proxies = [auth, firestore, functions];

  return {
    ports: {
      auth: auth.port,
      firestore: firestore.port,
      functions: functions.port,
    },
    proxies: { auth, firestore, functions },
    disconnect: () => proxies.forEach((proxy) => proxy.disconnect()),
    reconnect: () => proxies.forEach((proxy) => proxy.reconnect()),
    dropNextResponse: (functionName) =>
      functions.dropNextResponse(`/${functionName} HTTP/`),
    close: () => Promise.all(proxies.map((proxy) => proxy.close())),
  };
}
