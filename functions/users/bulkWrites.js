import { getFirestore } from "firebase-admin/firestore";

async function writeDocuments(snapshots, addWrite) {
  const bulkWriter = getFirestore().bulkWriter();
  const writePromises = snapshots.map((snapshot) =>
    addWrite(bulkWriter, snapshot.ref),
  );
  // close() never rejects: a failed write rejects only its own promise.
  await Promise.all([...writePromises, bulkWriter.close()]);
  return snapshots.length;
}

/** Deletes every document of `snapshots` and returns their count. */
export function deleteDocuments(snapshots) {
  return writeDocuments(snapshots, (bulkWriter, reference) =>
    bulkWriter.delete(reference),
  );
}

/** Sets `fields` on every document of `snapshots` and returns their count. */
export function updateDocuments(snapshots, fields) {
  return writeDocuments(snapshots, (bulkWriter, reference) =>
    bulkWriter.update(reference, fields),
  );
}
