import { formatCalendarDate } from "../functions/domain/calendarDate";
import {
  formatResortTime,
  getResortDate,
} from "../functions/domain/resortTime";

/** Returns "21:05" in resort time, or "Fri 9 Jul, 21:05" if `epochMs` is not on the date of `nowMs`. */
export function formatRecentTime(epochMs, nowMs) {
  const resortDate = getResortDate(epochMs);
  const time = formatResortTime(epochMs);
  return resortDate === getResortDate(nowMs)
    ? time
    : `${formatCalendarDate(resortDate)}, ${time}`;
}

/** Returns "9 Jul", "9 – 16 Jul" or "28 Jun – 5 Jul". */
export function formatStayRange({ stayStart, stayEnd }) {
  const endText = formatCalendarDate(stayEnd, "d MMM");
  if (stayStart === stayEnd) {
    return endText;
  }
  const isSameMonth = stayStart.slice(0, 7) === stayEnd.slice(0, 7);
  return `${formatCalendarDate(stayStart, isSameMonth ? "d" : "d MMM")} – ${endText}`;
}
