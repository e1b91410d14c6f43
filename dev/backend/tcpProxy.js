import { once } from "node:events";
import { connect, createServer } from "node:net";
import { LOOPBACK_HOST } from "./addresses.js";

/** Starts a TCP proxy from `host`:`port` to the loopback `targetPort`, with controls that inject network faults. */
export async function startTcpProxy({
  host = LOOPBACK_HOST,
  port = 0,
  targetPort,
}) {
  const targetSocketsByClient = new Map();
  let orphanedSockets = [];
  let isConnected = true;
  let pendingDrop = null;

  function forwardConnection(clientSocket) {
    const targetSocket = connect({
      host: LOOPBACK_HOST,
      port: targetPort,
      noDelay: true,
    });
    targetSocketsByClient.set(clientSocket, targetSocket);
    clientSocket.on("data", (chunk) => {
      if (!pendingDrop || !chunk.includes(pendingDrop.requestText)) return;
      const { onDrop } = pendingDrop;
      pendingDrop = null;
      targetSocket.unpipe(clientSocket);
      targetSocket.resume().once("data", () => {
        clientSocket.resetAndDestroy();
        onDrop();
      });
    });
    clientSocket.on("close", () => {
      if (targetSocketsByClient.delete(clientSocket)) targetSocket.destroy();
    });
    targetSocket.on("error", () => clientSocket.destroy());
    clientSocket.pipe(targetSocket).pipe(clientSocket);
  }

  function closeOrphanedSockets() {
    orphanedSockets.forEach((socket) => socket.destroy());
    orphanedSockets = [];
  }

  // As with a lost signal, the server's side stays open. The Firestore emulator fails any write that
  // coincides with the end of a listener's connection, and a test often writes right after a cut.
  function cutConnections() {
    isConnected = false;
    closeOrphanedSockets();
    for (const [clientSocket, targetSocket] of targetSocketsByClient) {
      orphanedSockets.push(targetSocket.unpipe(clientSocket).resume());
      clientSocket.destroy();
    }
    targetSocketsByClient.clear();
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    clientSocket.on("error", () => clientSocket.destroy());
    if (isConnected) forwardConnection(clientSocket);
    else clientSocket.resetAndDestroy();
  });
  await once(server.listen(port, host), "listening");

  return {
    port: server.address().port,
    disconnect: cutConnections,
    reconnect() {
      isConnected = true;
    },
    /** Forwards the next request that contains `requestText`, and resolves after discarding its response. */
    dropNextResponse(requestText) {
      return new Promise((resolve) => {
        pendingDrop = { requestText, onDrop: resolve };
      });
    },
    async close() {
      cutConnections();
      closeOrphanedSockets();
      await once(server.close(), "close");
    },
  };
}
