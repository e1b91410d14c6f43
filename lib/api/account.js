import { callFunction } from "./callFunction";

/** Returns the stored profile. */
export async function createUserProfile(firebase, fields) {
  const { profile } = await callFunction(firebase, "createUserProfile", fields);
  return profile;
}

export function deleteUserAccount(firebase, { shouldDeleteMessages }) {
  return callFunction(firebase, "deleteUserAccount", { shouldDeleteMessages });
}
