import { convertDocumentData } from "../domain/documentData.js";

/** Returns `{ id, ...fields }` with timestamps as epoch milliseconds, or null if the document is absent. */
export function convertSnapshot(snapshot) {
  return snapshot.exists
    ? convertDocumentData(snapshot.id, snapshot.data())
    : null;
}
