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
  getNightDate,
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

function getEventTimes(interval) {
  const { startTime, endTime, extraDayCount } = getEventSchedule(interval);
  return { startTime, endTime, extraDayCount };
}

/** Returns the interval with `times` that is listed under `nightDate`. */
function getIntervalInNight(nightDate, times) {
  const interval = getEventInterval({ ...times, date: nightDate });
  return getNightDate(interval.startsAt) === nightDate
    ? interval
    : getEventInterval({ ...times, date: addCalendarDays(nightDate, 1) });
}

/** Returns how `nextInterval` differs from `interval`: a number of nights, and which of its `nextTimes` changed. */
export function getScheduleChange(interval, nextInterval) {
  const times = getEventTimes(interval);
  const nextTimes = getEventTimes(nextInterval);
  return {
    nightOffset: countDaysBetween(
      getNightDate(interval.startsAt),
      getNightDate(nextInterval.startsAt),
    ),
    nextTimes,
    changedTimes: Object.fromEntries(
      Object.entries(nextTimes).filter(
        ([name, value]) => value !== times[name],
      ),
    ),
  };
}

/** Returns the interval of `event` after a change that getScheduleChange found in another event. */
export function rescheduleEvent(
  event,
  { nightOffset, nextTimes, changedTimes },
) {
  const hasChangedTimes = Object.keys(changedTimes).length > 0;
  if (nightOffset === 0 && !hasChangedTimes) {
    return { startsAt: event.startsAt, endsAt: event.endsAt };
  }
  const nightDate = addCalendarDays(getNightDate(event.startsAt), nightOffset);
  const ownTimes = getEventTimes(event);
  const ownInterval = getIntervalInNight(nightDate, ownTimes);
  const seriesInterval = getIntervalInNight(nightDate, nextTimes);
  const isDisjoint =
    ownInterval.endsAt <= seriesInterval.startsAt ||
    seriesInterval.endsAt <= ownInterval.startsAt;
  // Times of disjoint intervals cannot be merged: a start of 22:00 would make 18:00-21:00 last 23 hours.
  return hasChangedTimes && isDisjoint
    ? seriesInterval
    : getIntervalInNight(nightDate, { ...ownTimes, ...changedTimes });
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
