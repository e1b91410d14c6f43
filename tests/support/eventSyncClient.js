import { resetConnection } from "../../lib/api/connection";
import { subscribeToGuideCollection } from "../../lib/api/guideContent";
import { createCollectionSync } from "../../lib/offline/collectionSync";
import { createMemoryStorage } from "./memoryStorage";
import { addTestCleanup } from "./testCleanup";
import { createTestClient } from "./testClient";
import { waitUntil } from "./waitUntil";

/** Starts another phone's synchronization of events, and waits for its first read. */
export async function startEventSyncClient() {
  const { firebase, connection } = await createTestClient(null);
  const { store, startSync, stopSync } = createCollectionSync({
    storage: createMemoryStorage(),
    collectionName: "events",
    subscribeToCollection: (updatedSinceMs, observer) =>
      subscribeToGuideCollection(
        firebase,
        { collectionName: "events", updatedSinceMs },
        observer,
      ),
  });
  startSync();
  addTestCleanup(stopSync);
  await waitUntil(() => store.getState().syncedAt);
  return {
    disconnect: connection.disconnect,
    reconnect() {
      connection.reconnect();
      return resetConnection(firebase);
    },
    getEvents: () =>
      [...store.getState().documents].sort(
        (first, second) => first.startsAt - second.startsAt,
      ),
  };
}
