// These have the shape of a callable's errors, so the outbox and the message table treat both alike.

/** A refusal that the phone decides without asking the server. */
export function createPhotoError(reason, message, cause) {
  return Object.assign(new Error(message, { cause }), {
    code: "functions/invalid-argument",
    details: { reason },
  });
}

/** A failed transfer, which the outbox retries. */
export function createTransferError(message, cause) {
  return Object.assign(new Error(message, { cause }), {
    code: "functions/unavailable",
  });
}
