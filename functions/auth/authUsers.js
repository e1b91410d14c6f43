import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";

/** Returns the Auth user that matches `identifier`, which is `{ uid }` or `{ email }`, or null. */
export async function findAuthUser(identifier) {
  const { users } = await getAuth().getUsers([identifier]);
  return users[0] ?? null;
}

/** Creates the Auth user of `email`, or returns the one that a concurrent call created. */
export async function createAuthUser(email) {
  try {
    return await getAuth().createUser({
      uid: randomUUID(),
      email,
      emailVerified: true,
    });
  } catch (error) {
    if (error.code !== "auth/email-already-exists") {
      throw error;
    }
    return getAuth().getUserByEmail(email);
  }
}

/** Returns the number of Auth users deleted: 0 if `userId` was deleted already. */
export async function deleteAuthUser(userId) {
  try {
    await getAuth().deleteUser(userId);
    return 1;
  } catch (error) {
    if (error.code !== "auth/user-not-found") {
      throw error;
    }
    return 0;
  }
}
