// An observer is `{ onData(data), onDisconnect() }`. `onData` receives only what the server confirmed,
// because offline the SDK reports an empty result instead of an error.
import { onSnapshot } from "firebase/firestore";
import { convertDocumentData } from "../../functions/domain/documentData";
import { getBackoffDelayMs } from "../offline/backoff";
import { reportError } from "../reportError";

const REPORTED_FAILURE_COUNT = 6;

/** Returns `{ id, ...fields }` with timestamps as epoch milliseconds, or null if the document is absent. */
export function convertSnapshot(snapshot) {
  return snapshot.exists()
    ? convertDocumentData(snapshot.id, snapshot.data())
    : null;
}

/** Returns a converter for one listener's query snapshots that keeps the identity of unchanged data. */
function createQueryConverter() {
  const documentsById = new Map();
  let documents = [];

  return (snapshot) => {
    const changes = snapshot.docChanges();
    for (const change of changes) {
      if (change.type === "removed") {
        documentsById.delete(change.doc.id);
      } else {
        documentsById.set(change.doc.id, convertSnapshot(change.doc));
      }
    }
    if (changes.length > 0) {
      documents = snapshot.docs.map(({ id }) => documentsById.get(id));
    }
    return documents;
  };
}

function subscribeWithBackoff(
  source,
  createConverter,
  { onData, onDisconnect },
) {
  let failureCount = 0;
  let retryTimer = null;
  let closeListener;

  function handleSnapshot(snapshot, data) {
    if (snapshot.metadata.fromCache) {
      onDisconnect?.();
    } else {
      failureCount = 0;
      onData(data);
    }
  }

  function handleError(error) {
    failureCount += 1;
    // A sign-out or a demotion denies open listeners for a moment; only a lasting failure is a fault.
    if (failureCount === REPORTED_FAILURE_COUNT) {
      reportError(error);
    }
    retryTimer = setTimeout(openListener, getBackoffDelayMs(failureCount));
    onDisconnect?.(error);
  }

  function openListener() {
    const convertData = createConverter();
    closeListener = onSnapshot(
      source,
      { includeMetadataChanges: true },
      (snapshot) => handleSnapshot(snapshot, convertData(snapshot)),
      handleError,
    );
  }

  openListener();
  return () => {
    clearTimeout(retryTimer);
    closeListener();
  };
}

/** Passes the query's documents to `observer`, and returns the function that unsubscribes. */
export function subscribeToQuery(query, observer) {
  return subscribeWithBackoff(query, createQueryConverter, observer);
}

/** Passes the document, or null if it is absent, to `observer`, and returns the function that unsubscribes. */
export function subscribeToDocument(reference, observer) {
  return subscribeWithBackoff(reference, () => convertSnapshot, observer);
}
