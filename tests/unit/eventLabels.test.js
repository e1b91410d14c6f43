import { formatAttendedEventsText } from "../../lib/guide/attendedEventsText";
import {
  formatEventStart,
  formatEventTimeRange,
  formatRelativeNight,
} from "../../lib/guide/eventLabels";
import { formatRecentTime, formatStayRange } from "../../lib/timeLabels";
import { buildSummerEvent, parseSummerTime } from "../support/summerEvents";

test.each([
  ["07-09T10:00", "2027-07-09", "Today"],
  ["07-09T17:00", "2027-07-09", "Tonight"],
  ["07-10T02:00", "2027-07-09", "Tonight"],
  ["07-09T23:00", "2027-07-10", "Tomorrow"],
  ["07-10T02:00", "2027-07-10", null],
  ["07-10T02:00", "2027-07-11", null],
  ["07-10T06:00", "2027-07-09", null],
])(
  "at %s, formatRelativeNight(%s) is %s",
  (currentTime, nightDate, expectedText) => {
    expect(formatRelativeNight(nightDate, parseSummerTime(currentTime))).toBe(
      expectedText,
    );
  },
);

test.each([
  ["07-09T14:00", "Today · 14:00"],
  ["07-10T00:30", "Tonight · 00:30"],
  ["07-10T22:00", "Tomorrow · 22:00"],
  ["07-11T01:00", "Tomorrow night · 01:00"],
  ["07-12T22:00", "Mon 12 Jul · 22:00"],
  ["07-13T01:00", "Mon 12 Jul night · 01:00"],
])("at noon on 9 July, a start at %s is %j", (startTime, expectedText) => {
  expect(
    formatEventStart(
      { startsAt: parseSummerTime(startTime) },
      parseSummerTime("07-09T12:00"),
    ),
  ).toBe(expectedText);
});

test.each([
  ["07-10T05:00", "23:00 – 05:00"],
  ["07-11T05:00", "Fri 9 Jul, 23:00 – Sun 11 Jul, 05:00"],
])("the range from 07-09T23:00 to %s is %j", (endTime, expectedText) => {
  expect(
    formatEventTimeRange(buildSummerEvent("Party", "07-09T23:00", endTime)),
  ).toBe(expectedText);
});

test.each([
  ["2027-07-09", "2027-07-09", "9 Jul"],
  ["2027-07-09", "2027-07-16", "9 – 16 Jul"],
  ["2027-06-28", "2027-07-05", "28 Jun – 5 Jul"],
])("a stay from %s to %s is %j", (stayStart, stayEnd, expectedText) => {
  expect(formatStayRange({ stayStart, stayEnd })).toBe(expectedText);
});

test.each([
  ["07-10T00:05", "00:05"],
  ["07-09T23:55", "Fri 9 Jul, 23:55"],
])("on 10 July, formatRecentTime(%s) is %j", (dateTime, expectedText) => {
  expect(
    formatRecentTime(parseSummerTime(dateTime), parseSummerTime("07-10T02:00")),
  ).toBe(expectedText);
});

test("the shared text lists attended events by night and marks a cancellation", () => {
  const events = [
    buildSummerEvent("Foam Party", "07-10T00:30", "07-10T05:00", {
      venueId: "club",
    }),
    buildSummerEvent("Boat Trip", "07-10T11:00", "07-10T16:00", {
      status: "cancelled",
    }),
  ];

  const text = formatAttendedEventsText(
    events,
    new Map([["club", { name: "Zenith" }]]),
    parseSummerTime("07-09T12:00"),
  );

  expect(text.split("\n")).toEqual([
    "My plan in Kavos",
    "",
    "Friday 9 July",
    "00:30 – 05:00 Foam Party at Zenith",
    "",
    "Saturday 10 July",
    "CANCELLED: Boat Trip",
    "",
    "Times are Kavos time.",
  ]);
});
