import { getUserDocument } from "../common/callers.js";
import { createPermissionError } from "../common/errors.js";

/** Returns the profile of the user that a report or an editor action targets, or throws `user-not-found`. */
export async function requireTargetUser(userId) {
  const user = await getUserDocument(userId);
  if (!user) {
    throw createPermissionError(
      "user-not-found",
      `userId ${userId} has no users document`,
    );
  }
  return user;
}
