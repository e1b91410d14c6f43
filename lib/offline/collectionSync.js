import { DAY_MS, MINUTE_MS } from "../../functions/domain/durations";
import { reportError } from "../reportError";
import { createCollectionCache } from "./collectionCache";
import {
  createConnectionMonitor,
  INITIAL_SYNC_STATE,
} from "./connectionMonitor";
import { createStore, mergeState } from "./store";

/** Server timestamps are not in commit order, so the listener starts this long before the cursor. */
const CURSOR_OVERLAP_MS = MINUTE_MS;
const FULL_READ_INTERVAL_MS = 7 * DAY_MS;

function indexDocuments(documents) {
  return {
    documents,
    documentsById: new Map(
      documents.map((document) => [document.id, document]),
    ),
  };
}

function advanceCursor(cursor, documents) {
  return documents.reduce(
    (greatest, document) => Math.max(greatest, document.updatedAt ?? 0),
    cursor,
  );
}

function isAlreadyApplied(document, documentsById) {
  const storedDocument = documentsById.get(document.id);
  if (document.deletedAt) {
    return storedDocument === undefined;
  }
  return (
    storedDocument === document ||
    JSON.stringify(storedDocument) === JSON.stringify(document)
  );
}

function applyChanges(previousDocumentsById, changedDocuments) {
  const documentsById = new Map(previousDocumentsById);
  for (const document of changedDocuments) {
    if (document.deletedAt) {
      documentsById.delete(document.id);
    } else {
      documentsById.set(document.id, document);
    }
  }
  return { documents: [...documentsById.values()], documentsById };
}

/**
 * Keeps one guide collection on the phone: a full read once a week, and only changes in between.
 * `subscribeToCollection(updatedSinceMs, observer)` listens to the whole collection when given null.
 */
export function createCollectionSync({
  storage,
  collectionName,
  subscribeToCollection,
}) {
  const cache = createCollectionCache(storage, collectionName);
  const store = createStore({ ...INITIAL_SYNC_STATE, ...indexDocuments([]) });
  const monitor = createConnectionMonitor(store);
  let cursor = 0;
  let fullReadAt = 0;
  let unsubscribe = null;

  function getMetadata() {
    return { cursor, fullReadAt, syncedAt: store.getState().syncedAt };
  }

  function replaceListener(updatedSinceMs, onData) {
    unsubscribe?.();
    unsubscribe = subscribeToCollection(updatedSinceMs, {
      onData,
      onDisconnect: monitor.markDisconnected,
    });
  }

  function listenForChanges() {
    replaceListener(Math.max(cursor - CURSOR_OVERLAP_MS, 0), handleChanges);
  }

  function handleChanges(receivedDocuments) {
    const { documentsById } = store.getState();
    const changedDocuments = receivedDocuments.filter(
      (document) => !isAlreadyApplied(document, documentsById),
    );
    cursor = advanceCursor(cursor, receivedDocuments);
    monitor.markConnected(
      changedDocuments.length > 0
        ? applyChanges(documentsById, changedDocuments)
        : {},
    );
    const changedIds = changedDocuments.map((document) => document.id);
    cache.writeChanges(changedIds, store.getState().documents, getMetadata());
  }

  function handleFullRead(receivedDocuments) {
    const documents = receivedDocuments.filter(
      (document) => !document.deletedAt,
    );
    cursor = advanceCursor(0, receivedDocuments);
    fullReadAt = Date.now();
    monitor.markConnected(indexDocuments(documents));
    cache.writeCollection(documents, getMetadata());
    listenForChanges();
  }

  async function loadCache() {
    const cachedCollection = await cache.readCollection().catch(reportError);
    if (cachedCollection) {
      const { documents, metadata } = cachedCollection;
      ({ cursor, fullReadAt } = metadata);
      mergeState(store, {
        ...indexDocuments(documents),
        isLoading: false,
        syncedAt: metadata.syncedAt,
      });
    }
  }

  function startSync() {
    monitor.markConnecting();
    // The absolute value also covers a phone whose clock was ahead at the last full read.
    if (Math.abs(Date.now() - fullReadAt) >= FULL_READ_INTERVAL_MS) {
      replaceListener(null, handleFullRead);
    } else {
      listenForChanges();
    }
  }

  function stopSync() {
    unsubscribe?.();
    unsubscribe = null;
    monitor.cancelTimers();
  }

  return { store, loadCache, startSync, stopSync };
}
