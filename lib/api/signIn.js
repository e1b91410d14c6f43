import { signInWithCustomToken } from "firebase/auth";
import { callFunction } from "./callFunction";
import { getErrorReason } from "./errors";

/**
 * Returns `{ isMailSent, isCodeIncluded, retryAfterMs }`. If the address is rate-limited, `isMailSent` is
 * false and the other fields describe the previous mail, which the user can still use.
 */
export async function requestSignInCode(firebase, email) {
  try {
    return {
      ...(await callFunction(firebase, "requestSignInCode", { email })),
      isMailSent: true,
    };
  } catch (error) {
    if (getErrorReason(error) !== "rate-limited") {
      throw error;
    }
    const { isCodeIncluded, retryAfterMs } = error.details;
    return { isCodeIncluded, retryAfterMs, isMailSent: false };
  }
}

/** `credentials` holds `email`, `clientId`, and `code` or `linkToken`. Returns `{ customToken, profile }`. */
export function verifySignInCode(firebase, credentials) {
  return callFunction(firebase, "verifySignInCode", credentials);
}

/** Returns the id of the Auth user. */
export async function signInAuthUser({ auth }, customToken) {
  const { user } = await signInWithCustomToken(auth, customToken);
  return user.uid;
}
