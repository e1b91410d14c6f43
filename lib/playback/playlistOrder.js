function compareByPosition(first, second) {
  return first.position - second.position || first.id.localeCompare(second.id);
}

export function sortByPosition(documents) {
  return [...documents].sort(compareByPosition);
}

/** Returns the `sortedDocuments` after `document`, which may have been deleted from them. */
export function listDocumentsAfter(sortedDocuments, document) {
  return sortedDocuments.filter(
    (candidate) => compareByPosition(candidate, document) > 0,
  );
}

/** Returns the `sortedDocuments` before `document`, which may have been deleted from them. */
export function listDocumentsBefore(sortedDocuments, document) {
  return sortedDocuments.filter(
    (candidate) => compareByPosition(candidate, document) < 0,
  );
}
