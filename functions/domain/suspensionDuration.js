import { DAY_MS } from "./durations.js";
import { getResortDate, getResortEpochMs } from "./resortTime.js";

const WEEK_MS = 7 * DAY_MS;

export const SUSPENSION_DURATIONS = ["day", "week", "season"];

/** Returns when a suspension that starts at `nowMs` ends. A season ends with the year, and lasts at least a week. */
export function computeSuspensionEnd(duration, nowMs) {
  if (duration === "day") {
    return nowMs + DAY_MS;
  }
  if (duration === "week") {
    return nowMs + WEEK_MS;
  }
  const year = getResortDate(nowMs).slice(0, 4);
  return Math.max(getResortEpochMs(`${year}-12-31`, "23:59"), nowMs + WEEK_MS);
}
