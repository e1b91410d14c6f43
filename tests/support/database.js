import { getFirestore } from "firebase-admin/firestore";
import { convertInstants } from "../../dev/backend/convertInstants";
import { convertSnapshot } from "../../functions/common/documents";
import { waitUntil } from "./waitUntil";

// CANCELLED and UNKNOWN: the emulator's answers to a write that coincides with the end of a listener's stream.
const STREAM_CLOSURE_CODES = [1, 2];

async function retryAfterStreamClosure(commitWrite) {
  try {
    await commitWrite();
  } catch (error) {
    if (!STREAM_CLOSURE_CODES.includes(error.code)) throw error;
    await commitWrite();
  }
}

/** Returns `{ id, ...fields }` with instants in epoch milliseconds, or null if `path` does not exist. */
export async function readDocument(path) {
  return convertSnapshot(await getFirestore().doc(path).get());
}

export async function readCollection(path) {
  const snapshot = await getFirestore().collection(path).get();
  return snapshot.docs.map(convertSnapshot);
}

export function waitForDocument(path, expectedFields) {
  return waitUntil(async () =>
    expect(await readDocument(path)).toMatchObject(expectedFields),
  );
}

/** Replaces the document at `path`. A number in a field named `…At` or `…Until` is stored as a timestamp. */
export async function writeDocument(path, fields) {
  await retryAfterStreamClosure(() =>
    getFirestore().doc(path).set(convertInstants(fields)),
  );
}

export async function updateDocument(path, fields) {
  await retryAfterStreamClosure(() =>
    getFirestore().doc(path).update(convertInstants(fields)),
  );
}
