/** Returns `{ id, ...fields }` with each top-level Firestore timestamp as whole epoch milliseconds. */
export function convertDocumentData(id, data) {
  const document = { ...data, id };
  for (const [fieldName, value] of Object.entries(data)) {
    if (typeof value?.toMillis === "function") {
      document[fieldName] = Math.floor(value.toMillis());
    }
  }
  return document;
}
