import { reportError } from "../reportError";
import { getBackoffDelayMs } from "./backoff";
import { getFieldsAfterFailure } from "./sendFailures";
import { createStore } from "./store";
import { readStoredValue, writeDurableValue } from "./storedValues";

/** A send can succeed while the listeners' stream is stalled, which Firestore detects only after 45 s. */
const DEFAULT_SENT_RETENTION_MS = 60_000;
const CLEANUP_INTERVAL_MS = 5000;

const QUEUED_FIELDS = {
  status: "queued",
  reason: null,
  progress: 0,
  internalErrorCount: 0,
};

/**
 * A persisted queue that sends its items one at a time, in order, at least once.
 * - `sendItem(item, { onProgress, signal })` must be safe to repeat.
 * - `releaseItem(item)` frees what an item holds outside the queue, when the item is removed.
 * - `isConnected()` returns whether Firestore has a live connection.
 * - `sentRetentionMs` is how long a sent item keeps showing its effect, while the listeners deliver the result.
 */
export function createOutbox({
  storage,
  storageKey,
  createId,
  isConnected,
  sendItem,
  releaseItem,
  sentRetentionMs = DEFAULT_SENT_RETENTION_MS,
}) {
  const store = createStore([]);
  const unsavedIds = new Set();
  let lastWrite = Promise.resolve();
  let isRunning = false;
  let activeSend = null;
  let failureCount = 0;
  let retryTimer = null;
  let cleanupTimer = null;

  function findItem(id) {
    return store.getState().find((item) => item.id === id);
  }

  function updateItem(id, fields) {
    store.setState(
      store
        .getState()
        .map((item) => (item.id === id ? { ...item, ...fields } : item)),
    );
  }

  /** Writes the items after every earlier write, and resolves to whether that succeeded. */
  function saveItems() {
    lastWrite = lastWrite.then(async () => {
      try {
        await writeDurableValue(storage, storageKey, store.getState());
        return true;
      } catch (error) {
        reportError(error);
        return false;
      }
    });
    return lastWrite;
  }

  async function removeItems(shouldRemove) {
    const removedItems = store.getState().filter(shouldRemove);
    if (removedItems.length === 0) {
      return;
    }
    store.setState(
      store.getState().filter((item) => !removedItems.includes(item)),
    );
    await saveItems();
    await Promise.all(removedItems.map((item) => releaseItem?.(item))).catch(
      reportError,
    );
  }

  /** The absolute value also covers a clock that was ahead at `sentAt`. */
  function isItemExpired({ status, sentAt }) {
    return (
      status === "sent" && Math.abs(Date.now() - sentAt) >= sentRetentionMs
    );
  }

  function scheduleCleanup() {
    if (
      cleanupTimer !== null ||
      !store.getState().some((item) => item.status === "sent")
    ) {
      return;
    }
    cleanupTimer = setTimeout(() => {
      cleanupTimer = null;
      if (isConnected()) {
        removeItems(isItemExpired);
      }
      scheduleCleanup();
    }, CLEANUP_INTERVAL_MS);
  }

  /** Sends `item`, and returns its next `fields` with the `error`, if any. */
  async function attemptSend(item, signal) {
    try {
      await sendItem(item, {
        signal,
        onProgress: (progress) => updateItem(item.id, { progress }),
      });
      return { fields: { status: "sent", reason: null, sentAt: Date.now() } };
    } catch (error) {
      return {
        error,
        fields: {
          ...getFieldsAfterFailure(item, error, { isConnected: isConnected() }),
          progress: 0,
        },
      };
    }
  }

  function recordResult(id, { fields, error }) {
    updateItem(id, fields);
    saveItems();
    scheduleCleanup();
    failureCount = fields.status === "queued" ? failureCount + 1 : 0;
    if (fields.status === "queued") {
      retryTimer = setTimeout(
        resumeSending,
        error.details?.retryAfterMs ?? getBackoffDelayMs(failureCount),
      );
    } else if (fields.reason === "internal") {
      reportError(error);
    }
  }

  async function sendNextItem() {
    const item = store.getState().find(({ status }) => status === "queued");
    if (
      !isRunning ||
      activeSend !== null ||
      retryTimer !== null ||
      !item ||
      unsavedIds.has(item.id)
    ) {
      return;
    }
    const controller = new AbortController();
    activeSend = { id: item.id, controller };
    const result = await attemptSend(item, controller.signal);
    activeSend = null;
    if (!controller.signal.aborted) {
      recordResult(item.id, result);
    }
    sendNextItem();
  }

  function resumeSending() {
    clearTimeout(retryTimer);
    retryTimer = null;
    sendNextItem();
  }

  async function saveThenSend(id) {
    unsavedIds.add(id);
    if (!(await saveItems())) {
      updateItem(id, { status: "failed", reason: "storage-full" });
    }
    unsavedIds.delete(id);
    sendNextItem();
  }

  return {
    store,

    /**
     * Adds an item, unless `id` is already in the queue. Resolves once it is stored or marked as failed.
     * It replaces any item with the same `targetKey`, so that a retry of that one cannot undo it.
     */
    async enqueue({ id = createId(), targetKey = id, ...fields }) {
      if (findItem(id)) {
        return;
      }
      store.setState([
        ...store.getState(),
        { id, targetKey, ...fields, createdAt: Date.now(), ...QUEUED_FIELDS },
      ]);
      await Promise.all([
        saveThenSend(id),
        removeItems((item) => item.targetKey === targetKey && item.id !== id),
      ]);
    },

    retry(id) {
      updateItem(id, QUEUED_FIELDS);
      return saveThenSend(id);
    },

    discard(id) {
      if (activeSend?.id === id) {
        activeSend.controller.abort();
      }
      return removeItems((item) => item.id === id);
    },

    async loadItems() {
      const items = (await readStoredValue(storage, storageKey)) ?? [];
      store.setState(items.map((item) => ({ ...item, progress: 0 })));
    },

    startSending() {
      isRunning = true;
      scheduleCleanup();
      resumeSending();
    },

    /** Sends at once, without waiting for the backoff delay. */
    flushItems() {
      failureCount = 0;
      resumeSending();
    },

    stopSending() {
      isRunning = false;
      activeSend?.controller.abort();
      clearTimeout(retryTimer);
      clearTimeout(cleanupTimer);
      cleanupTimer = null;
    },

    async clearItems() {
      await removeItems(() => true);
      await lastWrite;
      await storage.removeItem(storageKey);
    },
  };
}
