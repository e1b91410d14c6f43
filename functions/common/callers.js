import { getFirestore } from "firebase-admin/firestore";
import { isUserSuspended } from "../domain/profile.js";
import { convertSnapshot } from "./documents.js";
import { createPermissionError } from "./errors.js";
import { HttpsError } from "firebase-functions/https";

/** Returns the profile of `userId` with timestamps as epoch milliseconds, or null. */
export async function getUserDocument(userId) {
  return convertSnapshot(
    await getFirestore().collection("users").doc(userId).get(),
  );
}

export function requireAuthUserId(request) {
  if (!request.auth) {
    throw new HttpsError("unauthenticated", "The request has no Auth token", {
      reason: "sign-in-required",
    });
  }
  return request.auth.uid;
}

/** Throws if `user` is null. A deleted user's token stays valid for an hour, so a token is not enough. */
export function assertProfileExists(user) {
  if (!user) {
    throw createPermissionError(
      "sign-in-required",
      "The caller has no users document",
    );
  }
}

export async function requireSignedInUser(request) {
  const user = await getUserDocument(requireAuthUserId(request));
  assertProfileExists(user);
  return user;
}

export async function requireEditor(request) {
  const user = await requireSignedInUser(request);
  if (user.role !== "editor") {
    throw createPermissionError(
      "editor-required",
      `userId ${user.id} does not have the editor role`,
    );
  }
  return user;
}

export function assertNotSuspended(user) {
  if (isUserSuspended(user)) {
    throw createPermissionError("suspended", `userId ${user.id} is suspended`, {
      suspendedUntil: user.suspendedUntil,
    });
  }
}
