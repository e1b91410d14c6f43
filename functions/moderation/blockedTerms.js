import { getFirestore } from "firebase-admin/firestore";
import { createPermissionError } from "../common/errors.js";
import {
  BLOCKED_TERMS_PATH,
  containsBlockedTerm,
} from "../domain/blockedTerms.js";

/** Throws `blocked-term` if `text` contains one. The error omits the term, because only editors may read the list. */
export async function assertNoBlockedTerm(text) {
  const snapshot = await getFirestore().doc(BLOCKED_TERMS_PATH).get();
  if (containsBlockedTerm(text, snapshot.get("terms") ?? [])) {
    throw createPermissionError(
      "blocked-term",
      "The text contains a blocked term",
    );
  }
}

/** Atomically replaces the list with the result of `computeTerms(terms)`. */
export function updateBlockedTerms(computeTerms) {
  const reference = getFirestore().doc(BLOCKED_TERMS_PATH);
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    transaction.set(reference, {
      terms: computeTerms(snapshot.get("terms") ?? []),
    });
  });
}
