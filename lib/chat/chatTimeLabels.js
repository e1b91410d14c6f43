import {
  countDaysBetween,
  formatCalendarDate,
} from "../../functions/domain/calendarDate";
import {
  formatResortTime,
  getResortDate,
} from "../../functions/domain/resortTime";

/** Returns "Today", "Yesterday" or "Fri 9 Jul", with the year if it is not that of `nowMs`. */
export function formatMessageDay(calendarDate, nowMs) {
  const currentDate = getResortDate(nowMs);
  if (calendarDate === currentDate) {
    return "Today";
  }
  if (countDaysBetween(calendarDate, currentDate) === 1) {
    return "Yesterday";
  }
  const isCurrentYear = calendarDate.slice(0, 4) === currentDate.slice(0, 4);
  return formatCalendarDate(
    calendarDate,
    isCurrentYear ? "EEE d MMM" : "d MMM yyyy",
  );
}

/** Returns the resort time of `epochMs` if it is on the date of `nowMs`, and otherwise its day. */
export function formatInboxTime(epochMs, nowMs) {
  const calendarDate = getResortDate(epochMs);
  return calendarDate === getResortDate(nowMs)
    ? formatResortTime(epochMs)
    : formatMessageDay(calendarDate, nowMs);
}
