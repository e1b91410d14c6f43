// A calendar date is a "YYYY-MM-DD" string. It has no time zone, and compares correctly as a string.
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { formatISO } from "date-fns/formatISO";
import { getISODay } from "date-fns/getISODay";
import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the calendar date that the Date `localDate` has in the device's time zone. */
function getCalendarDate(localDate) {
  return formatISO(localDate, { representation: "date" });
}

export function addCalendarDays(calendarDate, dayCount) {
  return getCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns `lastDate` minus `firstDate` in days. */
export function countDaysBetween(firstDate, lastDate) {
  return differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(calendarDate) {
  return getISODay(parseISO(calendarDate));
}

/** Formats `calendarDate` with a date-fns `pattern`; the default gives "Fri 9 Jul". */
export function formatCalendarDate(calendarDate, pattern = "EEE d MMM") {
  return format(parseISO(calendarDate), pattern);
}
