import "./grpcReconnection";
import { deleteApp } from "firebase-admin/app";
import { LOOPBACK_HOST, PROJECT_ID } from "../../../dev/backend/addresses";
import { connectAdminApp } from "../../../dev/backend/adminConnection";
import { BACKEND_PORTS } from "../backendPorts";
import { runTestCleanups } from "../testCleanup";
import { waitUntil } from "../waitUntil";

const adminApp = connectAdminApp({ ports: BACKEND_PORTS });

async function deleteResource(port, path) {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}${path}`, {
    method: "DELETE",
  });
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `DELETE ${path} failed with status ${response.status}: ${body}`,
    );
  }
}

function resetBackendData() {
  return Promise.all([
    deleteResource(
      BACKEND_PORTS.firestore,
      `/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
    ),
    deleteResource(BACKEND_PORTS.mailInbox, "/api/email/all"),
    deleteResource(BACKEND_PORTS.pushRelay, "/notifications"),
  ]);
}

// Firestore refuses the reset while a trigger of the previous test holds a transaction lock.
beforeEach(() => waitUntil(resetBackendData));
afterEach(runTestCleanups);
afterAll(() => deleteApp(adminApp));
