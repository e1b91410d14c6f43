import {
  findOverlappingEvents,
  selectStayEvents,
  selectUpcomingEvents,
  selectUpcomingVenueEvents,
} from "../../lib/guide/eventSelection";
import { getEventPhase } from "../../lib/guide/eventStatus";
import { buildSummerEvent, parseSummerTime } from "../support/summerEvents";

const NOW_MS = parseSummerTime("07-09T12:00");
const STAY = { stayStart: "2027-07-09", stayEnd: "2027-07-12" };
const partyEvent = buildSummerEvent("Party", "07-09T23:00", "07-10T05:00", {
  venueId: "club",
});

describe("getEventPhase", () => {
  test.each([
    ["07-09T22:59", "upcoming"],
    ["07-09T23:00", "inProgress"],
    ["07-10T02:00", "inProgress"],
    ["07-10T05:00", "ended"],
  ])("at %s, an event from 23:00 to 05:00 is %s", (dateTime, expectedPhase) => {
    expect(getEventPhase(partyEvent, parseSummerTime(dateTime))).toBe(
      expectedPhase,
    );
  });

  test("a cancelled event is never in progress", () => {
    expect(
      getEventPhase(
        { ...partyEvent, status: "cancelled" },
        parseSummerTime("07-10T02:00"),
      ),
    ).toBe("cancelled");
  });
});

describe("selectStayEvents", () => {
  test.each([
    ["starts at 23:45 on the last date", "07-12T23:45", "07-13T04:00", 1],
    ["starts at midnight after the last date", "07-13T00:00", "07-13T04:00", 0],
    ["runs into the first date", "07-08T23:00", "07-09T03:00", 1],
    ["ends before the first date", "07-08T20:00", "07-08T23:59", 0],
  ])(
    "an event that %s (%s to %s) is listed %i times",
    (_description, start, end, expectedCount) => {
      expect(
        selectStayEvents([buildSummerEvent("Party", start, end)], STAY, NOW_MS),
      ).toHaveLength(expectedCount);
    },
  );

  test("covers the next 14 days when there is no stay", () => {
    const includedEvent = buildSummerEvent(
      "Included",
      "07-23T11:00",
      "07-23T15:00",
    );
    const excludedEvent = buildSummerEvent(
      "Excluded",
      "07-23T13:00",
      "07-23T15:00",
    );

    expect(
      selectStayEvents([excludedEvent, includedEvent], null, NOW_MS),
    ).toEqual([includedEvent]);
  });
});

test("selectUpcomingEvents orders by start time, then by id, and omits ended events", () => {
  const events = [
    partyEvent,
    buildSummerEvent("Karaoke", "07-09T23:00", "07-10T01:00"),
    buildSummerEvent("Yoga", "07-09T08:00", "07-09T09:00"),
    buildSummerEvent("Sailing", "07-09T10:00", "07-09T16:00"),
  ];

  expect(selectUpcomingEvents(events, NOW_MS).map((event) => event.id)).toEqual(
    ["sailing", "karaoke", "party"],
  );
});

test("selectUpcomingVenueEvents omits the events of other venues", () => {
  const quizEvent = buildSummerEvent("Quiz", "07-09T20:00", "07-09T22:00", {
    venueId: "pub",
  });

  expect(
    selectUpcomingVenueEvents([quizEvent, partyEvent], "club", NOW_MS),
  ).toEqual([partyEvent]);
});

describe("findOverlappingEvents", () => {
  test("maps each of two overlapping events to the other", () => {
    const discoEvent = buildSummerEvent("Disco", "07-10T01:00", "07-10T03:00");

    const overlappingEventsById = findOverlappingEvents(
      [partyEvent, discoEvent],
      NOW_MS,
    );

    expect(Object.fromEntries(overlappingEventsById)).toEqual({
      party: discoEvent,
      disco: partyEvent,
    });
  });

  test("ignores an event that ends when the other starts", () => {
    const dinnerEvent = buildSummerEvent(
      "Dinner",
      "07-09T21:00",
      "07-09T23:00",
    );

    expect(findOverlappingEvents([dinnerEvent, partyEvent], NOW_MS).size).toBe(
      0,
    );
  });

  test("ignores a cancelled event", () => {
    const discoEvent = buildSummerEvent("Disco", "07-10T01:00", "07-10T03:00", {
      status: "cancelled",
    });

    expect(findOverlappingEvents([partyEvent, discoEvent], NOW_MS).size).toBe(
      0,
    );
  });
});
