import {
  getErrorReason,
  isConnectionError,
  isInternalError,
} from "../api/errors";

const MAX_INTERNAL_ERROR_COUNT = 5;

/**
 * Returns the fields of an outbox `item` after its send threw `error`: status "queued" to send it
 * again, or "failed" to hand it to the user.
 */
export function getFieldsAfterFailure(item, error, { isConnected }) {
  const reason = getErrorReason(error);
  if (reason === "rate-limited") {
    return { status: "queued", reason };
  }
  if (isInternalError(error)) {
    // A truncated response gives the same error as a crash, so it counts only while Firestore is connected.
    const internalErrorCount = isConnected
      ? item.internalErrorCount + 1
      : item.internalErrorCount;
    return internalErrorCount < MAX_INTERNAL_ERROR_COUNT
      ? { status: "queued", reason: null, internalErrorCount }
      : { status: "failed", reason: "internal", internalErrorCount };
  }
  if (isConnectionError(error)) {
    return { status: "queued", reason: null };
  }
  return { status: "failed", reason: reason ?? "internal" };
}
