import fc from "fast-check";
import {
  formatResortTime,
  getNightDate,
  getResortDate,
  getResortEpochMs,
} from "../../functions/domain/resortTime";

const athensFormat = new Intl.DateTimeFormat("sv-SE", {
  timeZone: "Europe/Athens",
  dateStyle: "short",
  timeStyle: "short",
});
const epochMsArbitrary = fc.integer({
  min: Date.UTC(2020, 0, 1),
  max: Date.UTC(2040, 0, 1),
});

function formatDateAndTime(epochMs) {
  return `${getResortDate(epochMs)} ${formatResortTime(epochMs)}`;
}

test("agrees with Intl on the date and time in Athens", () => {
  fc.assert(
    fc.property(epochMsArbitrary, (epochMs) => {
      expect(formatDateAndTime(epochMs)).toBe(athensFormat.format(epochMs));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test("getResortEpochMs returns an instant with the given date and time", () => {
  fc.assert(
    fc.property(epochMsArbitrary, (epochMs) => {
      const parsedMs = getResortEpochMs(
        getResortDate(epochMs),
        formatResortTime(epochMs),
      );
      expect(formatDateAndTime(parsedMs)).toBe(formatDateAndTime(epochMs));
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test.each([
  ["2027-03-28T00:59Z", "02:59"],
  ["2027-03-28T01:00Z", "04:00"],
  ["2027-07-09T21:30Z", "00:30"],
  ["2027-10-31T00:59Z", "03:59"],
  ["2027-10-31T01:00Z", "03:00"],
])("formats %s as %s", (isoText, expectedTime) => {
  expect(formatResortTime(Date.parse(isoText))).toBe(expectedTime);
});

test.each([
  ["2027-07-09T21:30Z", "2027-07-09"],
  ["2027-07-10T02:59Z", "2027-07-09"],
  ["2027-07-10T03:00Z", "2027-07-10"],
  ["2027-10-31T03:59Z", "2027-10-30"],
  ["2027-10-31T04:00Z", "2027-10-31"],
])("assigns %s to the night of %s", (isoText, expectedDate) => {
  expect(getNightDate(Date.parse(isoText))).toBe(expectedDate);
});

test("a repeated time in October is its first occurrence", () => {
  expect(getResortEpochMs("2027-10-31", "03:30")).toBe(
    Date.parse("2027-10-31T00:30Z"),
  );
});

test("a skipped time in March moves one hour forward", () => {
  expect(formatResortTime(getResortEpochMs("2027-03-28", "03:30"))).toBe(
    "04:30",
  );
});
