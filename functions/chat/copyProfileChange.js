import { isDeepStrictEqual } from "node:util";
import { getFirestore } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";
import { retryOnConflict } from "../common/conflicts.js";
import { buildMemberProfile } from "./chatDocuments.js";

/**
 * Updates each document of `query` with `buildFields(user)`. Triggers can repeat and arrive out of
 * order, so the source is the current profile. The transaction locks that profile, so the update
 * commits before an account deletion or not at all, and cannot restore a deleted user's name.
 */
function copyProfileFields(userReference, query, buildFields) {
  return retryOnConflict(async () => {
    const { docs: targetSnapshots } = await query.select().get();
    if (targetSnapshots.length === 0) {
      return;
    }
    await getFirestore().runTransaction(async (transaction) => {
      const userSnapshot = await transaction.get(userReference);
      if (!userSnapshot.exists) {
        return;
      }
      const fields = buildFields(userSnapshot.data());
      for (const targetSnapshot of targetSnapshots) {
        transaction.update(targetSnapshot.ref, fields);
      }
    });
  });
}

function copyToConversations(userReference) {
  return copyProfileFields(
    userReference,
    getFirestore()
      .collection("conversations")
      .where("memberIds", "array-contains", userReference.id),
    (user) => ({
      [`memberProfiles.${userReference.id}`]: buildMemberProfile(user),
    }),
  );
}

function copyToAttendance(userReference) {
  return copyProfileFields(
    userReference,
    getFirestore()
      .collection("attendance")
      .where("userId", "==", userReference.id),
    (user) => ({ allowContact: user.allowContact }),
  );
}

/** Copies a changed name, avatar or role to the user's conversations, and `allowContact` to their attendance. */
export const copyProfileChange = onDocumentUpdated(
  { document: "users/{userId}", retry: true },
  async (triggerEvent) => {
    const { before, after } = triggerEvent.data;
    if (
      !isDeepStrictEqual(
        buildMemberProfile(before.data()),
        buildMemberProfile(after.data()),
      )
    ) {
      await copyToConversations(after.ref);
    }
    if (before.get("allowContact") !== after.get("allowContact")) {
      await copyToAttendance(after.ref);
    }
  },
);
