import * as fc from "fast-check";
import {
  formatCoordinates,
  parseCoordinates,
} from "../../functions/domain/coordinates";

const PROPERTY_OPTIONS = { seed: 39386, numRuns: 500 };

const pointArbitrary = fc.record({
  lat: fc
    .integer({ min: -90e6, max: 90e6 })
    .map((microdegrees) => microdegrees / 1e6),
  lon: fc
    .integer({ min: -180e6, max: 180e6 })
    .map((microdegrees) => microdegrees / 1e6),
});

describe("parseCoordinates", () => {
  test.each([
    "39.386, 20.113",
    "39.386,20.113",
    "  39.386\t20.113\n",
    "39,386 20,113",
    "39,386, 20,113",
    "39,386,20,113",
    "39,386; 20,113",
    "(39.3860000, 20.1130000)",
    "+39.386 +20.113",
    "39.38600° N, 20.11300° E",
    "39,38600° Β, 20,11300° Α",
    "39.386n 20.113e",
    "N 39.386, E 20.113",
    "20.113 E, 39.386 N",
    `39°23'09.6"N 20°06'46.8"E`,
    "39° 23′ 9.6″ N, 20° 6′ 46.8″ E",
    "N 39° 23.160' E 020° 06.780'",
    "geo:39.386,20.113?z=17",
    "geo:0,0?q=39.386,20.113(Beach)",
    "https://www.google.com/maps/@39.386,20.113,17z",
    "https://www.google.com/maps/place/Kavos/@39.4,20.1,14z/data=!4m6!3m5!8m2!3d39.386!4d20.113!16s",
    "https://www.google.com/maps/place/Bar/@39.4,20.1,14z/data=!8m2!3d39.5!4d20.2!3m5!8m2!3d39.386!4d20.113",
    "https://www.google.com/maps/search/?api=1&query=39.386%2C20.113",
    "https://www.google.com/maps/search/39.386,+20.113?entry=tts",
    "Dropped pin\nhttps://maps.apple.com/?ll=39.386,20.113&q=Dropped%20Pin",
    "https://maps.apple.com/place?coordinate=39.386000,20.113000&name=Kavos",
    "https://www.openstreetmap.org/?mlat=39.386&mlon=20.113#map=15/39.4/20.1",
    "https://www.openstreetmap.org/#map=17/39.386/20.113",
  ])("parses %j", (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 39.386, lon: 20.113 });
  });

  test.each([
    "-33.9, -70.7",
    "−33,9 −70,7",
    "33.9 S 70.7 W",
    "33,9° Ν, 70,7° Δ",
  ])("parses %j as south and west", (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: -33.9, lon: -70.7 });
  });

  test.each([
    "",
    "Kavos beach",
    "39.386",
    "39,113",
    "3920",
    "39.386, 20.113, 17",
    "39.386.20.113",
    "91, 20.113",
    "39.386, 181",
    "39.386 N, 20.113 N",
    `39°61'00"N 20°06'46"E`,
    "https://maps.app.goo.gl/39x20y",
  ])("returns null for %j", (text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  test("inverts formatCoordinates", () => {
    fc.assert(
      fc.property(pointArbitrary, (point) => {
        expect(parseCoordinates(formatCoordinates(point))).toEqual(point);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test("returns the same point for either decimal separator", () => {
    fc.assert(
      fc.property(
        pointArbitrary,
        fc.constantFrom(".", ","),
        fc.constantFrom(" ", ",", ", ", ";", " / "),
        (point, decimalSeparator, pairSeparator) => {
          const text = [point.lat, point.lon]
            .map((degrees) => degrees.toFixed(6).replace(".", decimalSeparator))
            .join(pairSeparator);

          expect(parseCoordinates(text)).toEqual(point);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  test("returns null or a point within range for any text", () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(..."0123456789.,; -°'\"NSEW"),
    });

    fc.assert(
      fc.property(textArbitrary, (text) => {
        const point = parseCoordinates(text);
        return (
          point === null ||
          (Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180)
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});
