import { getErrorReason, isConnectionError } from "./api/errors";
import { getReasonMessage } from "./errorMessages";
import { reportError } from "./reportError";

/** Returns the user's text for a refusal, or null for a fault that a retry can overcome. Reports an unexpected `error`. */
export function getSignInRefusalMessage(error) {
  if (isConnectionError(error)) {
    return null;
  }
  const reason = getErrorReason(error);
  if (reason === undefined) {
    reportError(error);
    return null;
  }
  return getReasonMessage(reason);
}
