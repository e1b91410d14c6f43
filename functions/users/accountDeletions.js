import { FieldValue, getFirestore } from "firebase-admin/firestore";

export function getAccountDeletionReference(userId) {
  return getFirestore().collection("accountDeletions").doc(userId);
}

/**
 * Deletes the profile, which ends all access, and records the deletion in the same batch.
 * purgeUserData works from that record, so the deletion completes whatever fails afterwards.
 */
export async function startAccountDeletion(userId, { shouldDeleteMessages }) {
  const firestore = getFirestore();
  const batch = firestore.batch();
  batch.delete(firestore.collection("users").doc(userId));
  batch.set(getAccountDeletionReference(userId), {
    shouldDeleteMessages,
    requestedAt: FieldValue.serverTimestamp(),
  });
  await batch.commit();
}
