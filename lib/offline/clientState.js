import { CONTENT_COLLECTION_NAMES } from "../../functions/domain/contentSchemas";
import { resetConnection } from "../api/connection";
import { fetchForecast } from "../api/forecast";
import { subscribeToGuideCollection } from "../api/guideContent";
import { reportError } from "../reportError";
import { createCollectionSync } from "./collectionSync";
import { createForecastCache } from "./forecastCache";
import { createLocalSettings } from "./localSettings";
import { createSession } from "./session";
import { CACHE_KEY_PREFIX } from "./storageKeys";
import { createDerivedStore } from "./store";
import { createSubscriptionRegistry } from "./subscriptionRegistry";

function createGuideSyncs(firebase, storage) {
  const entries = CONTENT_COLLECTION_NAMES.map((collectionName) => [
    collectionName,
    createCollectionSync({
      storage,
      collectionName,
      subscribeToCollection: (updatedSinceMs, observer) =>
        subscribeToGuideCollection(
          firebase,
          { collectionName, updatedSinceMs },
          observer,
        ),
    }),
  ]);
  return Object.fromEntries(entries);
}

/** The guide's listeners are always open, so together they show the state of the connection. */
function summarizeConnection(...syncStates) {
  return {
    isConnected: syncStates.some((syncState) => syncState.isConnected),
    isOffline: syncStates.every((syncState) => syncState.isOffline),
  };
}

/** Everything that the app keeps on the phone and in step with the server. It has no React dependency. */
export function createClientState({ services, storage, createId }) {
  const { firebase } = services;
  const localSettings = createLocalSettings(storage);
  const forecastCache = createForecastCache({
    storage,
    fetchForecast: () => fetchForecast(firebase),
  });
  const subscriptionRegistry = createSubscriptionRegistry(storage);
  const guideSyncsByName = createGuideSyncs(firebase, storage);
  const guideSyncs = Object.values(guideSyncsByName);
  const connectionStore = createDerivedStore(
    guideSyncs.map((sync) => sync.store),
    summarizeConnection,
  );
  const isConnected = () => connectionStore.getState().isConnected;
  const session = createSession({
    services,
    storage,
    createId,
    isConnected,
    subscriptionRegistry,
  });
  let lastReset = Promise.resolve();

  function flushOutboxes() {
    Object.values(session.store.getState()?.outboxes ?? {}).forEach((outbox) =>
      outbox.flushItems(),
    );
  }

  connectionStore.subscribe(() => {
    if (isConnected()) {
      flushOutboxes();
    }
  });

  /**
   * Reads AsyncStorage only; it never waits for the network or for Auth. A part that fails is reported
   * and the others still load, because the emergency numbers must stay reachable.
   */
  async function loadState() {
    const loads = [
      localSettings.loadSettings(),
      session.loadSession(),
      forecastCache.loadCache(),
      ...guideSyncs.map((sync) => sync.loadCache()),
    ];
    await Promise.all(loads.map((load) => load.catch(reportError)));
  }

  function startSync() {
    guideSyncs.forEach((sync) => sync.startSync());
    session.store.getState()?.startSync();
  }

  function stopSync() {
    guideSyncs.forEach((sync) => sync.stopSync());
    session.store.getState()?.stopSync();
    subscriptionRegistry.removeSubscriptions(CACHE_KEY_PREFIX);
  }

  /** Skips the backoff delays of Firestore and the outboxes. Resets run one at a time, as the SDK requires. */
  function reconnectToServer() {
    lastReset = lastReset
      .then(() => resetConnection(firebase))
      .catch(reportError);
    flushOutboxes();
    return lastReset;
  }

  return {
    localSettings,
    session,
    guideSyncsByName,
    forecastCache,
    subscriptionRegistry,
    connectionStore,
    loadState,
    startSync,
    stopSync,
    reconnectToServer,
  };
}
