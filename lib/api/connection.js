import { disableNetwork, enableNetwork } from "firebase/firestore";

/** Reopens Firestore's connection at once. Its own reconnect backoff reaches 90 s. */
export async function resetConnection({ firestore }) {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}
