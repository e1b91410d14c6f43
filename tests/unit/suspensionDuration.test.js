import * as fc from "fast-check";
import { computeSuspensionEnd } from "../../functions/domain/suspensionDuration";

test.each([
  ["day", "2027-07-09T20:00Z", "2027-07-10T20:00Z"],
  ["week", "2027-07-09T20:00Z", "2027-07-16T20:00Z"],
  ["season", "2027-07-09T20:00Z", "2027-12-31T21:59Z"],
  ["season", "2027-12-30T12:00Z", "2028-01-06T12:00Z"],
])("a %s from %s ends at %s", (duration, startTime, expectedEndTime) => {
  expect(computeSuspensionEnd(duration, Date.parse(startTime))).toBe(
    Date.parse(expectedEndTime),
  );
});

test("a season is never shorter than a week", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: Date.UTC(2025, 0), max: Date.UTC(2040, 0) }),
      (nowMs) => {
        expect(computeSuspensionEnd("season", nowMs)).toBeGreaterThanOrEqual(
          computeSuspensionEnd("week", nowMs),
        );
      },
    ),
    { seed: 7 },
  );
});
