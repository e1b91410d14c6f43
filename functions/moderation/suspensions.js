// A suspension is stored under a keyed hash of the e-mail address, so that it outlasts the account.
import { getFirestore } from "firebase-admin/firestore";
import { retryOnConflict } from "../common/conflicts.js";
import { convertSnapshot } from "../common/documents.js";
import { computeKeyedHash } from "../common/keyedHash.js";
import { isUserSuspended } from "../domain/profile.js";

export function getSuspensionReference(email) {
  return getFirestore().collection("suspensions").doc(computeKeyedHash(email));
}

/** Returns the epoch milliseconds at which the active suspension of `email` ends, or null. */
export async function getSuspensionEnd(email) {
  const suspension = convertSnapshot(await getSuspensionReference(email).get());
  return suspension && isUserSuspended(suspension)
    ? suspension.suspendedUntil
    : null;
}

/** Associates the existing suspension of `email` with a new account, so that lifting it updates that account. */
export async function linkSuspension(email, { userId, displayName }) {
  await getSuspensionReference(email).update({ userId, displayName });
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
