import { onAuthStateChanged, signOut } from "firebase/auth";
import { createConnectionError } from "./errors";

/** Calls `onUserId` with the Auth user's id, or null, once Auth has started and on each change. */
export function subscribeToAuthUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

/** Throws unless requests now carry the token of `userId`. */
export async function assertAuthUser({ auth }, userId) {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) {
    throw createConnectionError(`userId ${userId} is not the Auth user`);
  }
}

export function signOutAuthUser({ auth }) {
  return signOut(auth);
}
