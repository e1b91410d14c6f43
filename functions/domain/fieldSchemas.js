// Building blocks of the schemas that forms and callables share. Their messages are shown to users.
import * as v from "valibot";
import { isCalendarDate } from "./calendarDate.js";
import { cleanText } from "./text.js";

/** The end of the year 2099. Firestore rejects timestamps after 9999, so the bound must exist. */
const MAX_EPOCH_MS = Date.UTC(2100, 0, 1);

/** A document or user id. It excludes "/", and also "_", which joins the parts of a derived id. */
export const idSchema = v.pipe(
  v.string(),
  v.regex(
    /^[A-Za-z0-9-]{1,64}$/,
    "Expected 1 to 64 letters, digits or hyphens.",
  ),
);

export const calendarDateSchema = v.pipe(
  v.string("Pick a date."),
  v.check(isCalendarDate, "Pick a date."),
);

export const timeOfDaySchema = v.pipe(
  v.string("Pick a time."),
  v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, "Pick a time."),
);

export const epochMsSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(0),
  v.maxValue(MAX_EPOCH_MS),
);

/** Returns a schema that cleans text and then checks its length in UTF-16 code units. */
export function createTextSchema({
  minLength = 1,
  maxLength,
  isMultiline = false,
  minLengthMessage = "Fill this in.",
  maxLengthMessage = `Use at most ${maxLength} characters.`,
}) {
  return v.pipe(
    v.string(minLengthMessage),
    // Refuses grossly oversized input before any time is spent on cleaning it.
    v.maxLength(maxLength * 4 + 1000, maxLengthMessage),
    v.transform((text) => cleanText(text, { isMultiline })),
    v.minLength(minLength, minLengthMessage),
    v.maxLength(maxLength, maxLengthMessage),
  );
}
