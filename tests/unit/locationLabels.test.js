import fc from "fast-check";
import { getDistanceMeters } from "../../functions/domain/geography";
import {
  formatDistance,
  formatRelativePosition,
} from "../../lib/locationLabels";
import { findNearestVenue } from "../../lib/positionReport";

const ORIGIN = { lat: 39.386, lon: 20.113 };

const coordinatesArbitrary = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});

test.each([
  [0, "10 m"],
  [344, "340 m"],
  [996, "1.0 km"],
  [1240, "1.2 km"],
  [9960, "10 km"],
])("formats %d metres as %s", (distanceMeters, expectedText) => {
  expect(formatDistance(distanceMeters)).toBe(expectedText);
});

test.each([
  [{ lat: 39.395, lon: 20.113 }, "1.0 km north"],
  [{ lat: 39.395, lon: 20.1129 }, "1.0 km north"],
  [{ lat: 39.386, lon: 20.117 }, "340 m east"],
  [{ lat: 39.384, lon: 20.1104 }, "320 m south-west"],
])("describes %j as %s", (destination, expectedText) => {
  expect(formatRelativePosition(ORIGIN, destination)).toBe(expectedText);
});

test("no distance exceeds half of the Earth's circumference", () => {
  fc.assert(
    fc.property(
      coordinatesArbitrary,
      coordinatesArbitrary,
      (origin, destination) => {
        expect(getDistanceMeters(origin, destination)).toBeLessThan(20_016_000);
      },
    ),
    { seed: 1 },
  );
});

test("findNearestVenue ignores a venue more than 3 km away", () => {
  expect(findNearestVenue([{ lat: 39.42, lon: 20.113 }], ORIGIN)).toBeNull();
});
