import fc from "fast-check";
import * as v from "valibot";
import {
  addCalendarDays,
  countDaysBetween,
} from "../../functions/domain/calendarDate";
import {
  isEventInStay,
  isStayOver,
  staySchema,
} from "../../functions/domain/stay";
import { parseSummerTime } from "../support/summerEvents";

const STAY = { stayStart: "2027-07-05", stayEnd: "2027-07-09" };

describe("isEventInStay", () => {
  test.each([
    ["starts at 23:45 on the last date", "07-09T23:45", "07-10T04:00", true],
    ["runs into the first date", "07-04T23:00", "07-05T04:00", true],
    [
      "starts at midnight after the last date",
      "07-10T00:00",
      "07-10T04:00",
      false,
    ],
    ["ends before the first date", "07-04T20:00", "07-04T23:59", false],
  ])("an event that %s", (title, startText, endText, expectedResult) => {
    const event = {
      startsAt: parseSummerTime(startText),
      endsAt: parseSummerTime(endText),
    };

    expect(isEventInStay(event, STAY)).toBe(expectedResult);
  });
});

describe("isStayOver", () => {
  test("is false during the last night", () => {
    expect(isStayOver(STAY, parseSummerTime("07-10T05:59"))).toBe(false);
  });

  test("is true from 06:00 on the next day", () => {
    expect(isStayOver(STAY, parseSummerTime("07-10T06:00"))).toBe(true);
  });
});

describe("staySchema", () => {
  test.each([
    [null, null],
    ["2027-07-01", "2027-07-01"],
    ["2027-07-01", "2027-08-29"],
  ])("accepts %s to %s", (stayStart, stayEnd) => {
    expect(v.parse(staySchema, { stayStart, stayEnd })).toEqual({
      stayStart,
      stayEnd,
    });
  });

  test.each([
    ["2027-07-01", "2027-08-30", "A stay can be at most 60 days."],
    ["2027-07-02", "2027-07-01", "You can't leave before you arrive."],
    ["2027-07-01", null, "Pick the day you leave."],
    [null, "2027-07-01", "Pick the day you arrive."],
    ["2027-02-30", "2027-03-05", "Pick a date."],
  ])("refuses %s to %s", (stayStart, stayEnd, expectedMessage) => {
    expect(() => v.parse(staySchema, { stayStart, stayEnd })).toThrow(
      expectedMessage,
    );
  });
});

test("countDaysBetween inverts addCalendarDays", () => {
  fc.assert(
    fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
      expect(
        countDaysBetween("2027-07-01", addCalendarDays("2027-07-01", dayCount)),
      ).toBe(dayCount);
    }),
    { seed: 1 },
  );
});
