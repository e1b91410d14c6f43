import {
  addCalendarDays,
  formatCalendarDate,
} from "../../functions/domain/calendarDate";
import { DAY_MS } from "../../functions/domain/durations";
import { RESORT } from "../../functions/domain/resort";
import {
  formatResortTime,
  getNightDate,
  getResortDate,
} from "../../functions/domain/resortTime";
import { formatResortDateTime } from "../timeLabels";

const EVENING_START_TIME = "17:00";

export const RESORT_TIME_LABEL = `Times are ${RESORT.name} time`;

function isAfterMidnight(epochMs) {
  return getResortDate(epochMs) !== getNightDate(epochMs);
}

function formatTodayOrTonight(epochMs) {
  const isNightTime =
    isAfterMidnight(epochMs) || formatResortTime(epochMs) >= EVENING_START_TIME;
  return isNightTime ? "Tonight" : "Today";
}

/** Between midnight and 06:00 the word "tomorrow" is ambiguous, so no date is tomorrow then. */
function isTomorrow(nightDate, nowMs) {
  return (
    !isAfterMidnight(nowMs) &&
    nightDate === addCalendarDays(getNightDate(nowMs), 1)
  );
}

/** Returns "Friday 9 July". */
export function formatNightDate(nightDate) {
  return formatCalendarDate(nightDate, "EEEE d MMMM");
}

/** Returns "Today", "Tonight" or "Tomorrow", or null for any other `nightDate`. */
export function formatRelativeNight(nightDate, nowMs) {
  if (nightDate === getNightDate(nowMs)) {
    return formatTodayOrTonight(nowMs);
  }
  return isTomorrow(nightDate, nowMs) ? "Tomorrow" : null;
}

/** Returns "Tonight", "Tomorrow" or "Fri 9 Jul"; for a start after midnight, "Fri 9 Jul night". */
export function formatEventDay({ startsAt }, nowMs) {
  const nightDate = getNightDate(startsAt);
  if (nightDate === getNightDate(nowMs)) {
    return formatTodayOrTonight(startsAt);
  }
  const dayText = isTomorrow(nightDate, nowMs)
    ? "Tomorrow"
    : formatCalendarDate(nightDate);
  return isAfterMidnight(startsAt) ? `${dayText} night` : dayText;
}

/** Returns "Tonight · 23:00". */
export function formatEventStart(event, nowMs) {
  return `${formatEventDay(event, nowMs)} · ${formatResortTime(event.startsAt)}`;
}

/** Returns "23:00 – 05:00", with both dates if the event lasts 24 hours or more. */
export function formatEventTimeRange({ startsAt, endsAt }) {
  const formatBoundary =
    endsAt - startsAt < DAY_MS ? formatResortTime : formatResortDateTime;
  return `${formatBoundary(startsAt)} – ${formatBoundary(endsAt)}`;
}
