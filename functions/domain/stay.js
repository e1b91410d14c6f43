import * as v from "valibot";
import { addCalendarDays, countDaysBetween } from "./calendarDate.js";
import { DAY_MS } from "./durations.js";
import { calendarDateSchema } from "./fieldSchemas.js";
import { getNightDate, getResortEpochMs } from "./resortTime.js";

// firestore.rules repeats this limit, because the owner writes the stay directly.
const MAX_STAY_DAY_COUNT = 60;
export const DEFAULT_PERIOD_DAY_COUNT = 14;

/** A stay has both dates or neither (both null), and at most 60 dates, counting both ends. */
export const staySchema = v.pipe(
  v.object({
    stayStart: v.nullish(calendarDateSchema, null),
    stayEnd: v.nullish(calendarDateSchema, null),
  }),
  v.forward(
    v.check(
      ({ stayStart, stayEnd }) => stayStart !== null || stayEnd === null,
      "Pick the day you arrive.",
    ),
    ["stayStart"],
  ),
  v.forward(
    v.check(
      ({ stayStart, stayEnd }) => stayEnd !== null || stayStart === null,
      "Pick the day you leave.",
    ),
    ["stayEnd"],
  ),
  v.forward(
    v.check(
      (stay) => !hasBothDates(stay) || stay.stayEnd >= stay.stayStart,
      "You can't leave before you arrive.",
    ),
    ["stayEnd"],
  ),
  v.forward(
    v.check(
      (stay) =>
        !hasBothDates(stay) || countStayDays(stay) <= MAX_STAY_DAY_COUNT,
      `A stay can be at most ${MAX_STAY_DAY_COUNT} days.`,
    ),
    ["stayEnd"],
  ),
);

export function hasBothDates({ stayStart, stayEnd }) {
  return Boolean(stayStart && stayEnd);
}

export function countStayDays({ stayStart, stayEnd }) {
  return countDaysBetween(stayStart, stayEnd) + 1;
}

/** Returns the first and last millisecond of `stay` in resort time, or of the next 14 days if it is null. */
export function getStayInterval(stay, nowMs) {
  if (!stay) {
    return { startMs: nowMs, endMs: nowMs + DEFAULT_PERIOD_DAY_COUNT * DAY_MS };
  }
  return {
    startMs: getResortEpochMs(stay.stayStart, "00:00"),
    endMs: getResortEpochMs(addCalendarDays(stay.stayEnd, 1), "00:00") - 1,
  };
}

export function isEventInInterval({ startsAt, endsAt }, { startMs, endMs }) {
  return startsAt <= endMs && endsAt >= startMs;
}

/** To filter a list, call getStayInterval once and isEventInInterval for each event. */
export function isEventInStay(event, stay) {
  return isEventInInterval(event, getStayInterval(stay));
}

/** A stay is over once its last night has ended, at 06:00 on the day after `stayEnd`. */
export function isStayOver({ stayEnd }, nowMs) {
  return getNightDate(nowMs) > stayEnd;
}
