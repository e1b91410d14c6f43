// Converts the dates and times that an editor enters, in resort time, to the instants of events.
import * as v from "valibot";
import {
  addCalendarDays,
  countDaysBetween,
  getIsoWeekday,
} from "./calendarDate.js";
import { HOUR_MS } from "./durations.js";
import {
  calendarDateSchema,
  epochMsSchema,
  timeOfDaySchema,
} from "./fieldSchemas.js";
import {
  formatResortTime,
  getResortDate,
  getResortEpochMs,
} from "./resortTime.js";

const MAX_SERIES_DAY_COUNT = 366;

/** Returns the date of the first `endTime` after the start, plus `extraDayCount` days. */
export function getEndDate({ date, startTime, endTime, extraDayCount = 0 }) {
  return addCalendarDays(date, extraDayCount + (endTime > startTime ? 0 : 1));
}

/** Converts `{ date, startTime, endTime, extraDayCount }` to `{ startsAt, endsAt }`. */
export function getEventInterval(schedule) {
  const startsAt = getResortEpochMs(schedule.date, schedule.startTime);
  const endsAt = getResortEpochMs(getEndDate(schedule), schedule.endTime);
  // A start in the hour that March skips moves forward by an hour, which can pass the end.
  return { startsAt, endsAt: endsAt > startsAt ? endsAt : endsAt + HOUR_MS };
}

/** The inverse of getEventInterval. `extraDayCount` is 0 unless the event lasts more than 24 hours. */
export function getEventSchedule({ startsAt, endsAt }) {
  const schedule = {
    date: getResortDate(startsAt),
    startTime: formatResortTime(startsAt),
    endTime: formatResortTime(endsAt),
  };
  return {
    ...schedule,
    extraDayCount: countDaysBetween(
      getEndDate(schedule),
      getResortDate(endsAt),
    ),
  };
}

export function listSeriesDates({ firstDate, lastDate, isoWeekdays }) {
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) =>
    addCalendarDays(firstDate, dayIndex),
  ).filter((date) => isoWeekdays.includes(getIsoWeekday(date)));
}

/** Returns `[{ startsAt, endsAt }]` in date order. Each has the same wall-clock times, across a clock change too. */
export function expandWeeklySeries({
  firstDate,
  lastDate,
  isoWeekdays,
  startTime,
  endTime,
}) {
  return listSeriesDates({ firstDate, lastDate, isoWeekdays }).map((date) =>
    getEventInterval({ date, startTime, endTime }),
  );
}

/** Returns how `nextInterval` differs from `interval`: a number of days, and the times that changed. */
export function getScheduleChange(interval, nextInterval) {
  const { date, ...times } = getEventSchedule(interval);
  const { date: nextDate, ...nextTimes } = getEventSchedule(nextInterval);
  return {
    dayOffset: countDaysBetween(date, nextDate),
    changedTimes: Object.fromEntries(
      Object.entries(nextTimes).filter(
        ([name, value]) => value !== times[name],
      ),
    ),
  };
}

/** Returns the interval of `event` after a change that getScheduleChange found in another event. */
export function rescheduleEvent(event, { dayOffset, changedTimes }) {
  if (dayOffset === 0 && Object.keys(changedTimes).length === 0) {
    return { startsAt: event.startsAt, endsAt: event.endsAt };
  }
  const schedule = getEventSchedule(event);
  return getEventInterval({
    ...schedule,
    ...changedTimes,
    date: addCalendarDays(schedule.date, dayOffset),
  });
}

export const eventDateSchema = v.pipe(
  calendarDateSchema,
  v.check(
    (date) => v.is(epochMsSchema, getResortEpochMs(date, "00:00")),
    "Pick a date before 2100.",
  ),
);

// abortPipeEarly stops at the first failed check, so that an unbounded range is never expanded.
export const seriesDatesSchema = v.config(
  v.pipe(
    v.object({
      firstDate: eventDateSchema,
      lastDate: eventDateSchema,
      isoWeekdays: v.pipe(
        v.array(v.picklist([1, 2, 3, 4, 5, 6, 7])),
        v.nonEmpty("Pick at least one day."),
        v.maxLength(7),
      ),
    }),
    v.forward(
      v.check(
        ({ firstDate, lastDate }) => lastDate >= firstDate,
        "The last date can't be before the first.",
      ),
      ["lastDate"],
    ),
    v.forward(
      v.check(
        ({ firstDate, lastDate }) =>
          countDaysBetween(firstDate, lastDate) < MAX_SERIES_DAY_COUNT,
        "A series can cover at most a year.",
      ),
      ["lastDate"],
    ),
    v.forward(
      v.check(
        (schedule) => listSeriesDates(schedule).length > 0,
        "None of these days falls between the two dates.",
      ),
      ["isoWeekdays"],
    ),
  ),
  { abortPipeEarly: true },
);

export const seriesScheduleSchema = v.intersect([
  seriesDatesSchema,
  v.object({ startTime: timeOfDaySchema, endTime: timeOfDaySchema }),
]);
