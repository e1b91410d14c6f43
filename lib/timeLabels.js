import { formatCalendarDate } from "../functions/domain/calendarDate";
import {
  formatResortTime,
  getResortDate,
} from "../functions/domain/resortTime";

/** Returns "Fri 9 Jul, 21:05" in resort time. */
export function formatResortDateTime(epochMs) {
  return `${formatCalendarDate(getResortDate(epochMs))}, ${formatResortTime(epochMs)}`;
}

/** Returns "21:05" in resort time, preceded by the date unless it is the date of `nowMs`. */
export function formatRecentTime(epochMs, nowMs) {
  const isCurrentDate = getResortDate(epochMs) === getResortDate(nowMs);
  return isCurrentDate
    ? formatResortTime(epochMs)
    : formatResortDateTime(epochMs);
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

function padToTwoDigits(number) {
  return String(number).padStart(2, "0");
}

/** Formats whole seconds as "3:07", or from one hour as "1:03:07". */
export function formatDuration(totalSeconds) {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padToTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padToTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
}
