// "unauthenticated" is here because a call goes out with no token when the token refresh fails.
const TRANSIENT_CODES = new Set([
  "aborted",
  "cancelled",
  "deadline-exceeded",
  "network-request-failed",
  "resource-exhausted",
  "unauthenticated",
  "unavailable",
]);

/** Returns the code without its "functions/" or "auth/" prefix. */
function getErrorCode(error) {
  return String(error?.code ?? "unknown")
    .split("/")
    .at(-1);
}

/** Returns the `reason` of a refusal, or undefined. */
export function getErrorReason(error) {
  return error?.details?.reason;
}

/** The SDK gives such a call the code "internal" too, and ends its message with the HTTP status 0. */
function isMissingResponseError(error) {
  return error?.code === "functions/internal" && error.message?.endsWith("[0]");
}

export function isInternalError(error) {
  return (
    getErrorReason(error) === undefined &&
    !isMissingResponseError(error) &&
    ["internal", "unknown"].includes(getErrorCode(error))
  );
}

/** Returns whether a missing or weak connection can explain `error`. */
export function isConnectionError(error) {
  return (
    TRANSIENT_CODES.has(getErrorCode(error)) ||
    error?.code === "functions/internal"
  );
}

/** Returns a refusal made on the phone, in the shape of the server's. */
export function createRefusalError(reason, message) {
  return Object.assign(new Error(message), {
    code: "permission-denied",
    details: { reason },
  });
}

/** Returns an error that the outbox retries without limit. */
export function createConnectionError(message, cause) {
  return Object.assign(new Error(message, { cause }), { code: "unavailable" });
}
