import { mergeState } from "./store";

/** A listener is briefly disconnected at launch and on each reconnect, which must not flash a notice. */
const OFFLINE_DELAY_MS = 2000;

/** A first download can be slow. With no connection at all, the listener reports a disconnection sooner. */
const FIRST_DOWNLOAD_TIMEOUT_MS = 15_000;

export const INITIAL_SYNC_STATE = {
  isLoading: true,
  isConnected: false,
  isOffline: false,
  syncedAt: null,
};

/** Maintains the INITIAL_SYNC_STATE fields of `store` from a listener's events. */
export function createConnectionMonitor(store) {
  let connectTimer = null;
  let disconnectTimer = null;

  function cancelTimers() {
    clearTimeout(connectTimer);
    clearTimeout(disconnectTimer);
    disconnectTimer = null;
  }

  function markOffline() {
    mergeState(store, { isLoading: false, isOffline: true });
  }

  /** Call it when the listener opens. */
  function markConnecting() {
    connectTimer = setTimeout(() => {
      if (store.getState().isLoading) {
        connectTimer = setTimeout(
          markOffline,
          FIRST_DOWNLOAD_TIMEOUT_MS - OFFLINE_DELAY_MS,
        );
      } else {
        markOffline();
      }
    }, OFFLINE_DELAY_MS);
    mergeState(store, { isConnected: false });
  }

  function markConnected(dataFields) {
    cancelTimers();
    mergeState(store, {
      ...dataFields,
      isLoading: false,
      isConnected: true,
      isOffline: false,
      syncedAt: Date.now(),
    });
  }

  function markDisconnected() {
    if (disconnectTimer === null) {
      disconnectTimer = setTimeout(markOffline, OFFLINE_DELAY_MS);
      mergeState(store, { isConnected: false });
    }
  }

  return { markConnecting, markConnected, markDisconnected, cancelTimers };
}
