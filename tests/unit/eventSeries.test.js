import * as fc from "fast-check";
import * as v from "valibot";
import { addCalendarDays } from "../../functions/domain/calendarDate";
import {
  expandWeeklySeries,
  getEventInterval,
  getEventSchedule,
  getScheduleChange,
  rescheduleEvent,
  seriesScheduleSchema,
} from "../../functions/domain/eventSeries";

const PROPERTY_OPTIONS = { seed: 20113, numRuns: 200 };

const SEASON_SCHEDULE = {
  firstDate: "2027-05-03",
  lastDate: "2027-10-03",
  isoWeekdays: [5],
  startTime: "23:00",
  endTime: "04:00",
};

const athensFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: "Europe/Athens",
  weekday: "short",
  hour: "2-digit",
  minute: "2-digit",
});
const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];

const dateArbitrary = fc
  .integer({ min: 0, max: 3650 })
  .map((dayCount) => addCalendarDays("2026-01-01", dayCount));
const timeArbitrary = fc
  .integer({ min: 0, max: 95 })
  .map((quarterIndex) =>
    new Date(quarterIndex * 15 * 60_000).toISOString().slice(11, 16),
  );
// March skips the hour from 03:00.
const dailyTimeArbitrary = timeArbitrary.filter(
  (time) => !time.startsWith("03"),
);

function createInterval(startText, endText) {
  return { startsAt: Date.parse(startText), endsAt: Date.parse(endText) };
}

describe("getEventInterval", () => {
  test("ends an event from 22:00 to 02:00 four hours later, on the next day", () => {
    const interval = getEventInterval({
      date: "2027-07-09",
      startTime: "22:00",
      endTime: "02:00",
    });

    expect(interval).toEqual(
      createInterval("2027-07-09T19:00Z", "2027-07-09T23:00Z"),
    );
  });

  test("adds extraDayCount to the end", () => {
    const interval = getEventInterval({
      date: "2027-07-09",
      startTime: "12:00",
      endTime: "18:00",
      extraDayCount: 2,
    });

    expect(interval).toEqual(
      createInterval("2027-07-09T09:00Z", "2027-07-11T15:00Z"),
    );
  });

  test("ends after the start around both clock changes", () => {
    const scheduleArbitrary = fc.record({
      date: fc.constantFrom(
        "2027-03-27",
        "2027-03-28",
        "2027-10-30",
        "2027-10-31",
      ),
      startTime: timeArbitrary,
      endTime: timeArbitrary,
    });

    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const { startsAt, endsAt } = getEventInterval(schedule);
        return endsAt > startsAt;
      }),
      {
        ...PROPERTY_OPTIONS,
        examples: [
          [{ date: "2027-03-28", startTime: "03:30", endTime: "04:00" }],
        ],
      },
    );
  });

  test("is inverted by getEventSchedule", () => {
    const scheduleArbitrary = fc.record({
      date: dateArbitrary,
      startTime: dailyTimeArbitrary,
      endTime: dailyTimeArbitrary,
      extraDayCount: fc.integer({ min: 0, max: 12 }),
    });

    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        expect(getEventSchedule(getEventInterval(schedule))).toEqual(schedule);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("expandWeeklySeries", () => {
  test("gives one event for each of 22 weeks", () => {
    expect(expandWeeklySeries(SEASON_SCHEDULE)).toHaveLength(22);
  });

  test("keeps 23:00 across October's clock change", () => {
    const intervals = expandWeeklySeries({
      ...SEASON_SCHEDULE,
      firstDate: "2027-10-25",
      lastDate: "2027-11-01",
      isoWeekdays: [1],
    });

    expect(intervals).toEqual([
      createInterval("2027-10-25T20:00Z", "2027-10-26T01:00Z"),
      createInterval("2027-11-01T21:00Z", "2027-11-02T02:00Z"),
    ]);
  });

  test("starts once a week on each chosen weekday at startTime, according to Intl", () => {
    fc.assert(
      fc.property(
        dateArbitrary,
        fc.integer({ min: 1, max: 30 }),
        fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
        dailyTimeArbitrary,
        (firstDate, weekCount, isoWeekdays, startTime) => {
          const lastDate = addCalendarDays(firstDate, weekCount * 7 - 1);

          const intervals = expandWeeklySeries({
            firstDate,
            lastDate,
            isoWeekdays,
            startTime,
            endTime: "05:00",
          });

          expect(new Set(intervals.map(({ startsAt }) => startsAt)).size).toBe(
            weekCount * isoWeekdays.length,
          );
          expect(
            new Set(
              intervals.map(({ startsAt }) => athensFormat.format(startsAt)),
            ),
          ).toEqual(
            new Set(
              isoWeekdays.map(
                (isoWeekday) => `${WEEKDAY_NAMES[isoWeekday - 1]} ${startTime}`,
              ),
            ),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("rescheduleEvent", () => {
  const editedInterval = createInterval(
    "2027-10-22T23:00+03:00",
    "2027-10-23T04:00+03:00",
  );
  const laterInterval = createInterval(
    "2027-11-05T23:00+02:00",
    "2027-11-06T06:00+02:00",
  );

  test("applies a changed start time and keeps the event's own end time", () => {
    const change = getScheduleChange(
      editedInterval,
      createInterval("2027-10-22T21:00+03:00", "2027-10-23T04:00+03:00"),
    );

    expect(rescheduleEvent(laterInterval, change)).toEqual(
      createInterval("2027-11-05T21:00+02:00", "2027-11-06T06:00+02:00"),
    );
  });

  test("moves a start past midnight to the next date", () => {
    const change = getScheduleChange(
      editedInterval,
      createInterval("2027-10-23T00:30+03:00", "2027-10-23T04:00+03:00"),
    );

    expect(rescheduleEvent(laterInterval, change)).toEqual(
      createInterval("2027-11-06T00:30+02:00", "2027-11-06T06:00+02:00"),
    );
  });

  test("keeps an event that starts after midnight in its night", () => {
    const change = getScheduleChange(
      editedInterval,
      createInterval("2027-10-22T22:00+03:00", "2027-10-23T04:00+03:00"),
    );

    const interval = rescheduleEvent(
      createInterval("2027-11-06T00:30+02:00", "2027-11-06T06:00+02:00"),
      change,
    );

    expect(interval).toEqual(
      createInterval("2027-11-05T22:00+02:00", "2027-11-06T06:00+02:00"),
    );
  });

  test("applies both times to an event that ends before the new start time", () => {
    const change = getScheduleChange(
      editedInterval,
      createInterval("2027-10-22T22:00+03:00", "2027-10-23T04:00+03:00"),
    );

    const interval = rescheduleEvent(
      createInterval("2027-11-05T18:00+02:00", "2027-11-05T21:00+02:00"),
      change,
    );

    expect(interval).toEqual(
      createInterval("2027-11-05T22:00+02:00", "2027-11-06T04:00+02:00"),
    );
  });

  test("keeps an event's own times when only the date changes", () => {
    const change = getScheduleChange(
      editedInterval,
      createInterval("2027-10-23T23:00+03:00", "2027-10-24T04:00+03:00"),
    );

    const interval = rescheduleEvent(
      createInterval("2027-11-05T18:00+02:00", "2027-11-05T21:00+02:00"),
      change,
    );

    expect(interval).toEqual(
      createInterval("2027-11-06T18:00+02:00", "2027-11-06T21:00+02:00"),
    );
  });

  test("keeps the exact instants when the schedule has not changed", () => {
    const repeatedHourInterval = createInterval(
      "2027-10-30T23:00+03:00",
      "2027-10-31T03:30+02:00",
    );

    const interval = rescheduleEvent(
      repeatedHourInterval,
      getScheduleChange(editedInterval, editedInterval),
    );

    expect(interval).toEqual(repeatedHourInterval);
  });
});

describe("seriesScheduleSchema", () => {
  test.each([
    [{ isoWeekdays: [] }, "isoWeekdays", "Pick at least one day."],
    [
      { lastDate: "2027-05-02" },
      "lastDate",
      "The last date can't be before the first.",
    ],
    [
      { lastDate: "2028-05-03" },
      "lastDate",
      "A series can cover at most a year.",
    ],
    [{ lastDate: "9999-12-31" }, "lastDate", "Pick a date before 2100."],
    [
      { lastDate: "2027-05-06" },
      "isoWeekdays",
      "None of these days falls between the two dates.",
    ],
    [{ firstDate: "2027-02-30" }, "firstDate", "Pick a date."],
    [{ startTime: "24:00" }, "startTime", "Pick a time."],
  ])("refuses %j", (overrides, expectedPath, expectedMessage) => {
    const { issues } = v.safeParse(seriesScheduleSchema, {
      ...SEASON_SCHEDULE,
      ...overrides,
    });

    expect(v.flatten(issues).nested).toEqual({
      [expectedPath]: [expectedMessage],
    });
  });
});
