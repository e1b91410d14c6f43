import { FieldValue, Timestamp, getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { findAuthUser } from "../auth/authUsers.js";
import { getUserDocument, requireAuthUserId } from "../common/callers.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { displayNameSchema } from "../domain/profile.js";
import { staySchema } from "../domain/stay.js";
import { getSuspensionEnd, linkSuspension } from "../moderation/suspensions.js";
import { getAccountDeletionReference } from "./accountDeletions.js";

const argumentsSchema = v.intersect([
  v.object({
    displayName: displayNameSchema,
    hasAcceptedTerms: v.literal(true),
  }),
  staySchema,
]);

function createAccountDeletedError(userId) {
  return createPermissionError(
    "account-deleted",
    `userId ${userId} belongs to a deleted account`,
  );
}

function buildProfile({ displayName, stayStart, stayEnd }, suspensionEndMs) {
  return {
    displayName,
    stayStart,
    stayEnd,
    role: "holidaymaker",
    allowContact: false,
    avatarUrl: null,
    avatarKey: null,
    pushToken: null,
    pushPlatform: null,
    suspendedUntil:
      suspensionEndMs === null ? null : Timestamp.fromMillis(suspensionEndMs),
    termsAcceptedAt: FieldValue.serverTimestamp(),
    createdAt: FieldValue.serverTimestamp(),
  };
}

/** Uses a transaction because a batch cannot require that the deletion record is absent. */
function createProfileIfAbsent(userId, profile) {
  const firestore = getFirestore();
  return firestore.runTransaction(async (transaction) => {
    const [profileSnapshot, deletionSnapshot] = await transaction.getAll(
      firestore.collection("users").doc(userId),
      getAccountDeletionReference(userId),
    );
    if (deletionSnapshot.exists) {
      throw createAccountDeletedError(userId);
    }
    if (!profileSnapshot.exists) {
      transaction.create(profileSnapshot.ref, profile);
    }
  });
}

/** Creates the caller's profile unless it exists, and returns the stored one as `profile`. */
export const createUserProfile = onCall(async (request) => {
  const fields = parseArguments(argumentsSchema, request.data);
  const userId = requireAuthUserId(request);
  // A token can outlive both its Auth user and the deletion record.
  const authUser = await findAuthUser({ uid: userId });
  if (!authUser?.email) {
    throw createAccountDeletedError(userId);
  }

  const suspensionEndMs = await getSuspensionEnd(authUser.email);
  if (suspensionEndMs !== null) {
    await linkSuspension(authUser.email, {
      userId,
      displayName: fields.displayName,
    });
  }
  await createProfileIfAbsent(userId, buildProfile(fields, suspensionEndMs));
  return { profile: await getUserDocument(userId) };
});
