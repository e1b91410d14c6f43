import { mergeState } from "./store";

/** A listener is briefly disconnected at launch and on each reconnect, which must not flash a notice. */
const OFFLINE_DELAY_MS = 2000;

export const INITIAL_SYNC_STATE = {
  isLoading: true,
  isConnected: false,
  isOffline: false,
  syncedAt: null,
};

/** Maintains the INITIAL_SYNC_STATE fields of `store` from a listener's events. */
export function createConnectionMonitor(store) {
  let offlineTimer = null;

  function cancelTimer() {
    clearTimeout(offlineTimer);
    offlineTimer = null;
  }

  function markConnected(dataFields) {
    cancelTimer();
    mergeState(store, {
      ...dataFields,
      isLoading: false,
      isConnected: true,
      isOffline: false,
      syncedAt: Date.now(),
    });
  }

  function markDisconnected() {
    if (offlineTimer === null) {
      offlineTimer = setTimeout(
        () => mergeState(store, { isLoading: false, isOffline: true }),
        OFFLINE_DELAY_MS,
      );
      mergeState(store, { isConnected: false });
    }
  }

  return { markConnected, markDisconnected, cancelTimer };
}
