import { getAuth } from "firebase-admin/auth";
import { getUserDocument } from "../../functions/common/callers.js";

/** Returns what `storeLaunchState` needs to start the app signed in as the user, without a mailed code. */
export async function readAccountState({ userId, email }) {
  const [customToken, profile] = await Promise.all([
    getAuth().createCustomToken(userId),
    getUserDocument(userId),
  ]);
  return { customToken, session: { userId, email, profile } };
}
