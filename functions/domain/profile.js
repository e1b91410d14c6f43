import * as v from "valibot";
import { createTextSchema } from "./fieldSchemas.js";

// firestore.rules repeats these two limits, because the owner writes `displayName` directly.
const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

const DISPLAY_NAME_MESSAGE = `Your name needs ${MIN_DISPLAY_NAME_LENGTH} to ${MAX_DISPLAY_NAME_LENGTH} characters.`;

export const displayNameSchema = v.pipe(
  createTextSchema({
    minLength: MIN_DISPLAY_NAME_LENGTH,
    maxLength: MAX_DISPLAY_NAME_LENGTH,
    minLengthMessage: DISPLAY_NAME_MESSAGE,
    maxLengthMessage: DISPLAY_NAME_MESSAGE,
  }),
  // One emoji is two code units but one character.
  v.check(
    (name) => Array.from(name).length >= MIN_DISPLAY_NAME_LENGTH,
    DISPLAY_NAME_MESSAGE,
  ),
);

export function isUserSuspended({ suspendedUntil }, nowMs = Date.now()) {
  return (suspendedUntil ?? 0) > nowMs;
}
