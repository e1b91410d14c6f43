import { getFirestore } from "firebase-admin/firestore";
import { createPermissionError } from "../common/errors.js";
import {
  BLOCKED_TERMS_PATH,
  containsBlockedTerm,
} from "../domain/blockedTerms.js";

export function getBlockedTermsReference() {
  return getFirestore().doc(BLOCKED_TERMS_PATH);
}

/** Throws `blocked-term` if `text` contains one. The error omits the term, because only editors may read the list. */
export function assertNoBlockedTermFromSnapshot(text, termsSnapshot) {
  if (containsBlockedTerm(text, termsSnapshot.get("terms") ?? [])) {
    throw createPermissionError(
      "blocked-term",
      "The text contains a blocked term",
    );
  }
}

export async function assertNoBlockedTerm(text) {
  assertNoBlockedTermFromSnapshot(text, await getBlockedTermsReference().get());
}

/** Atomically replaces the list with the result of `computeTerms(terms)`. */
export function updateBlockedTerms(computeTerms) {
  const reference = getBlockedTermsReference();
  return getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    transaction.set(reference, {
      terms: computeTerms(snapshot.get("terms") ?? []),
    });
  });
}
