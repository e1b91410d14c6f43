// A suspension is stored under a keyed hash of the e-mail address, so that it outlasts the account.
// Its `mailboxHash` is the same for every alias of that address.
import { FieldValue, getFirestore, Timestamp } from "firebase-admin/firestore";
import { getUserDocument } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { convertSnapshot } from "../common/documents.js";
import { computeKeyedHash } from "../common/keyedHash.js";
import { getMailboxAddress } from "../domain/mailbox.js";
import { isUserSuspended } from "../domain/profile.js";

export function getSuspensionReference(email) {
  return getFirestore().collection("suspensions").doc(computeKeyedHash(email));
}

export function computeMailboxHash(email) {
  return computeKeyedHash(getMailboxAddress(email));
}

export function buildSuspension(
  email,
  { userId, displayName, suspendedUntilMs },
) {
  return {
    userId,
    displayName,
    mailboxHash: computeMailboxHash(email),
    suspendedUntil: Timestamp.fromMillis(suspendedUntilMs),
    createdAt: FieldValue.serverTimestamp(),
  };
}

/** Returns the epoch milliseconds at which the last active suspension of `email` or an alias ends, or null. */
export async function getSuspensionEnd(email) {
  const snapshot = await getFirestore()
    .collection("suspensions")
    .where("mailboxHash", "==", computeMailboxHash(email))
    .get();
  const endTimes = snapshot.docs
    .map(convertSnapshot)
    .filter((suspension) => isUserSuspended(suspension))
    .map((suspension) => suspension.suspendedUntil);
  return endTimes.length > 0 ? Math.max(...endTimes) : null;
}

/** Records the suspension that the new account `userId` inherits, so that an editor can see it and lift it. */
export async function linkSuspension(email, { userId, displayName }) {
  const [user, suspendedUntilMs] = await Promise.all([
    getUserDocument(userId),
    getSuspensionEnd(email),
  ]);
  if (!user && suspendedUntilMs !== null) {
    await getSuspensionReference(email).set(
      buildSuspension(email, { userId, displayName, suspendedUntilMs }),
    );
  }
}

/** Removes the identity of a deleted account from its suspension, which stays active. Returns the count updated. */
export function anonymizeSuspension(userId) {
  return retryOnConflict(async () => {
    const snapshot = await getFirestore()
      .collection("suspensions")
      .where("userId", "==", userId)
      .get();
    await Promise.all(
      snapshot.docs.map((suspension) =>
        // The precondition fails if a new account was linked after the query.
        suspension.ref.update(
          { userId: null, displayName: null },
          { lastUpdateTime: suspension.updateTime },
        ),
      ),
    );
    return snapshot.size;
  });
}
