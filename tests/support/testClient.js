import { setLogLevel } from "firebase/firestore";
import { startClientConnection } from "../../dev/backend/clientConnection";
import {
  closeClient,
  createNodeClient,
  signInAsUser,
} from "../../dev/backend/nodeClient";
import { BACKEND_PORTS } from "./backendPorts";
import { addTestCleanup } from "./testCleanup";

// Firestore logs every failed reconnection, which the offline tests cause on purpose.
setLogLevel("silent");

/** Starts a network path to the backend that the test can cut, and closes it after the test. */
export async function startTestConnection() {
  const connection = await startClientConnection(BACKEND_PORTS);
  addTestCleanup(connection.close);
  return connection;
}

/** Creates a Firebase JS SDK client that is signed in as `user`, or a guest's client if there is no `user`. */
export async function createTestClient(user) {
  const connection = await startTestConnection();
  const firebase = createNodeClient(connection.ports);
  addTestCleanup(() => closeClient(firebase));
  if (user) await signInAsUser(firebase, user.id);
  return { firebase, connection };
}
