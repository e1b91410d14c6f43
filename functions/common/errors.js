import * as logger from "firebase-functions/logger";
import { HttpsError } from "firebase-functions/https";

/** A refusal. The app maps `reason` to the text that users see, in lib/errorMessages.js. */
export function createPermissionError(reason, message, extraDetails = {}) {
  return new HttpsError("permission-denied", message, {
    reason,
    ...extraDetails,
  });
}

export function createArgumentError(reason, message, extraDetails = {}) {
  return new HttpsError("invalid-argument", message, {
    reason,
    ...extraDetails,
  });
}

/** A dependency is down, so the caller should retry. Logs `cause`, which the caller must not see. */
export function createUnavailableError(message, cause) {
  logger.error(message, cause);
  return new HttpsError("unavailable", message);
}
