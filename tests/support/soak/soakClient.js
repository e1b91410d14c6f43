import { randomUUID } from "node:crypto";
import {
  closeClient,
  createNodeClient,
  signInAsUser,
} from "../../../dev/backend/nodeClient";
import { createFakeFileStore } from "../../../dev/fakes/fakeFileStore";
import { ROOM_CONVERSATION_ID } from "../../../functions/domain/conversationId";
import { createObjectMediaStore } from "../../../lib/adapters/objectMediaStore";
import { subscribeToMessages } from "../../../lib/api/messages";
import { createClientState } from "../../../lib/offline/clientState";
import { createCollectionCache } from "../../../lib/offline/collectionCache";
import {
  buildAccountCacheKey,
  SESSION_KEY,
} from "../../../lib/offline/storageKeys";
import {
  readStoredValue,
  writeDurableValue,
} from "../../../lib/offline/storedValues";
import { BACKEND_PORTS } from "../backendPorts";
import { createMemoryStorage } from "../memoryStorage";
import { addTestCleanup } from "../testCleanup";
import { startTestConnection } from "../testClient";

export const CACHED_MESSAGE_COUNT = 30;

/** A phone without screens: the app's own client state, on a storage that outlives restarts. */
export async function startSoakClient(user) {
  const connection = await startTestConnection();
  const storage = createMemoryStorage();
  const fileStore = createFakeFileStore();
  const roomCacheKey = buildAccountCacheKey(user.id, "room");
  let firebase;
  let clientState;

  async function launchApp() {
    // Auth bypasses the faulty connection, because a phone restores its user from storage and Node cannot.
    firebase = createNodeClient({
      ...connection.ports,
      auth: BACKEND_PORTS.auth,
    });
    await signInAsUser(firebase, user.id);
    const mediaStore = createObjectMediaStore({
      firebase,
      fileStore,
      mediaBaseUrl: process.env.MEDIA_BASE_URL,
    });
    clientState = createClientState({
      services: { firebase, fileStore, mediaStore },
      storage,
      createId: randomUUID,
    });
    await clientState.loadState();
    clientState.startSync();
    const roomQuery = {
      conversationId: ROOM_CONVERSATION_ID,
      limitCount: CACHED_MESSAGE_COUNT,
    };
    clientState.subscriptionRegistry
      .getSubscription({
        cacheKey: roomCacheKey,
        subscribe: (observer) =>
          subscribeToMessages(firebase, roomQuery, observer),
      })
      .addReference();
  }

  async function closeApp() {
    clientState.stopSync();
    await closeClient(firebase);
  }

  function getOutboxes() {
    return clientState.session.store.getState().outboxes;
  }

  await writeDurableValue(storage, SESSION_KEY, {
    userId: user.id,
    email: user.email,
    profile: user,
  });
  await launchApp();
  addTestCleanup(closeApp);

  return {
    userId: user.id,
    connection,
    fileStore,
    getOutboxes,
    getUnsentItems: () =>
      Object.values(getOutboxes())
        .flatMap((outbox) => outbox.store.getState())
        .filter((item) => item.status !== "sent"),
    async restartApp() {
      await closeApp();
      await launchApp();
    },
    restoreConnection() {
      connection.reconnect();
      return clientState.reconnectToServer();
    },
    /** Returns what the next launch would show with no connection. */
    async readStoredCache() {
      return {
        events: (
          await createCollectionCache(storage, "events").readCollection()
        )?.documents,
        attendance: (
          await readStoredValue(
            storage,
            buildAccountCacheKey(user.id, "attendance"),
          )
        )?.data,
        roomMessages: (await readStoredValue(storage, roomCacheKey))?.data,
      };
    },
  };
}
