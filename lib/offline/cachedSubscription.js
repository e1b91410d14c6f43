import { reportError } from "../reportError";
import {
  createConnectionMonitor,
  INITIAL_SYNC_STATE,
} from "./connectionMonitor";
import { createStore, mergeState } from "./store";
import { readStoredValue, writeCachedValue } from "./storedValues";

export const INITIAL_SUBSCRIPTION_STATE = {
  ...INITIAL_SYNC_STATE,
  data: undefined,
};

/** Keeps the latest result of the listener `subscribe(observer)`, which must be small enough for one value. */
export function createCachedSubscription({
  storage,
  cacheKey,
  subscribe,
  isPersisted = true,
}) {
  const store = createStore(INITIAL_SUBSCRIPTION_STATE);
  const monitor = createConnectionMonitor(store);
  let unsubscribe = null;

  function handleData(data) {
    const hasChanged = data !== store.getState().data;
    monitor.markConnected({ data });
    if (isPersisted && hasChanged) {
      writeCachedValue(storage, cacheKey, {
        data,
        syncedAt: store.getState().syncedAt,
      });
    }
  }

  async function loadCache() {
    const cachedFields = isPersisted
      ? await readStoredValue(storage, cacheKey).catch(reportError)
      : undefined;
    // The server can answer first, and its data is newer.
    if (cachedFields && store.getState().data === undefined) {
      mergeState(store, { ...cachedFields, isLoading: false });
    }
  }

  function startSync() {
    if (unsubscribe === null) {
      monitor.markConnecting();
      unsubscribe = subscribe({
        onData: handleData,
        onDisconnect: monitor.markDisconnected,
      });
    }
  }

  function stopSync() {
    unsubscribe?.();
    unsubscribe = null;
    monitor.cancelTimers();
  }

  return { store, loadCache, startSync, stopSync };
}
