import fc from "fast-check";
import { addCalendarDays } from "../../functions/domain/calendarDate.js";
import { MINUTE_MS } from "../../functions/domain/durations.js";
import {
  buildEventListItems,
  groupEventsByNight,
} from "../../lib/guide/eventGrouping";
import { buildSummerEvent, parseSummerTime } from "../support/summerEvents";

function buildItemKeys(events, dateTime, { showsEndedEvents = false } = {}) {
  return buildEventListItems(events, {
    nowMs: parseSummerTime(dateTime),
    showsEndedEvents,
  }).map((item) => item.key);
}

test("the night changes at 06:00", () => {
  const events = [
    buildSummerEvent("Disco", "07-10T00:30", "07-10T04:00"),
    buildSummerEvent("Sunrise", "07-10T05:59", "07-10T07:00"),
    buildSummerEvent("Yoga", "07-10T06:00", "07-10T07:00"),
  ];

  expect(buildItemKeys(events, "07-09T12:00")).toEqual([
    "upcoming-2027-07-09",
    "disco",
    "sunrise",
    "upcoming-2027-07-10",
    "yoga",
  ]);
});

test("an event still running from an earlier night is listed under the current night", () => {
  const events = [buildSummerEvent("Festival", "07-07T12:00", "07-11T12:00")];

  expect(buildItemKeys(events, "07-10T02:00")).toEqual([
    "upcoming-2027-07-09",
    "festival",
  ]);
});

describe("ended events", () => {
  const events = [
    buildSummerEvent("Quiz", "07-09T20:00", "07-09T22:00"),
    buildSummerEvent("Party", "07-09T23:00", "07-10T05:00"),
  ];

  test("are collapsed under one row", () => {
    expect(buildItemKeys(events, "07-10T02:00")).toEqual([
      "ended-toggle",
      "upcoming-2027-07-09",
      "party",
    ]);
  });

  test("are listed by night when expanded", () => {
    expect(
      buildItemKeys(events, "07-10T02:00", { showsEndedEvents: true }),
    ).toEqual([
      "ended-toggle",
      "ended-2027-07-09",
      "quiz",
      "upcoming-2027-07-09",
      "party",
    ]);
  });
});

describe("for any events in the week of the October clock change", () => {
  const PROPERTY_OPTIONS = { seed: 20271031, numRuns: 300 };
  const WEEK_START_MS = Date.parse("2027-10-28T00:00Z");
  const instantArbitrary = fc
    .nat(7 * 24 * 60)
    .map((minuteCount) => WEEK_START_MS + minuteCount * MINUTE_MS);
  const sortedEventsArbitrary = fc
    .array(fc.tuple(instantArbitrary, fc.integer({ min: 1, max: 3000 })), {
      maxLength: 40,
    })
    .map((intervals) =>
      intervals
        .map(([startsAt, minuteCount], index) => ({
          id: `event-${index}`,
          startsAt,
          endsAt: startsAt + minuteCount * MINUTE_MS,
        }))
        .sort((first, second) => first.startsAt - second.startsAt),
    );

  function assertForExpandedLists(assertItems) {
    const property = fc.property(
      sortedEventsArbitrary,
      instantArbitrary,
      (events, nowMs) => {
        assertItems(
          buildEventListItems(events, { nowMs, showsEndedEvents: true }),
          events,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  }

  test("every event is listed exactly once", () => {
    assertForExpandedLists((items, events) => {
      const listedIds = items
        .filter((item) => item.type === "event")
        .map((item) => item.key);
      expect(listedIds.sort()).toEqual(events.map((event) => event.id).sort());
    });
  });

  test("row keys are unique", () => {
    assertForExpandedLists((items) => {
      expect(new Set(items.map((item) => item.key)).size).toBe(items.length);
    });
  });

  test("a future event is under its date in Europe/Athens, or the previous date if it starts before 06:00", () => {
    const formatter = new Intl.DateTimeFormat("sv", {
      timeZone: "Europe/Athens",
      dateStyle: "short",
      timeStyle: "short",
    });
    const property = fc.property(sortedEventsArbitrary, (sortedEvents) => {
      for (const { nightDate, events } of groupEventsByNight(
        sortedEvents,
        WEEK_START_MS,
      )) {
        for (const { startsAt } of events) {
          const [startDate, startTime] = formatter.format(startsAt).split(" ");
          expect(nightDate).toBe(
            addCalendarDays(startDate, startTime < "06:00" ? -1 : 0),
          );
        }
      }
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
