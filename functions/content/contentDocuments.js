// The reads and writes of guide content. Each takes the transaction of the callable that uses it.
import { isDeepStrictEqual } from "node:util";
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";
import { convertSnapshot } from "../common/documents.js";
import { createPermissionError } from "../common/errors.js";

const INSTANT_FIELD_NAMES = ["startsAt", "endsAt", "expiresAt"];

function convertToStoredFields(fields) {
  const storedFields = { ...fields, updatedAt: FieldValue.serverTimestamp() };
  for (const fieldName of INSTANT_FIELD_NAMES) {
    if (fieldName in fields) {
      storedFields[fieldName] = Timestamp.fromMillis(fields[fieldName]);
    }
  }
  return storedFields;
}

export function getContentReference(collectionName, id) {
  return getFirestore().collection(collectionName).doc(id);
}

/** Returns the document, which can be a tombstone, or null. */
export async function getContentDocument(transaction, collectionName, id) {
  return convertSnapshot(
    await transaction.get(getContentReference(collectionName, id)),
  );
}

export function isLiveDocument(document) {
  return document !== null && !document.deletedAt;
}

export function assertLiveDocument(document, id) {
  if (!isLiveDocument(document)) {
    throw createPermissionError(
      "content-deleted",
      `id ${id} is deleted or does not exist`,
    );
  }
}

export function createContentDocument(transaction, collectionName, id, fields) {
  transaction.create(getContentReference(collectionName, id), {
    ...convertToStoredFields(fields),
    deletedAt: null,
  });
}

/** Returns the `fields` whose values differ from those of `document`. */
export function getChangedFields(document, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(
      ([fieldName, value]) => !isDeepStrictEqual(value, document[fieldName]),
    ),
  );
}

/** Writes only the changed `fields`. A repeated call writes nothing, so no phone downloads the document again. */
export function updateChangedFields(
  transaction,
  collectionName,
  document,
  fields,
) {
  const changedFields = getChangedFields(document, fields);
  if (Object.keys(changedFields).length > 0) {
    transaction.update(
      getContentReference(collectionName, document.id),
      convertToStoredFields(changedFields),
    );
  }
}

/** Replaces the document with a tombstone, from which a phone that was offline learns of the deletion. */
export function writeTombstone(transaction, collectionName, id) {
  transaction.set(getContentReference(collectionName, id), {
    deletedAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
