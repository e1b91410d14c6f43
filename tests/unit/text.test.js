import fc from "fast-check";
import * as v from "valibot";
import { displayNameSchema } from "../../functions/domain/profile";
import { cleanText } from "../../functions/domain/text";

const textArbitrary = fc.string({
  unit: fc.constantFrom(
    "a",
    "e",
    "\u0301",
    " ",
    "\n",
    "\r",
    "\t",
    "\u200B",
    "\u202E",
    "\u0000",
    "🎉",
    "\uD83C",
  ),
});

describe("cleanText", () => {
  test.each([
    ["white space", "  Ana \t\n Maria ", "Ana Maria"],
    ["a decomposed accent", "Cafe\u0301", "Café"],
    ["a bidirectional override", "Ana\u202E", "Ana"],
    ["only invisible characters", "\u200B\u200D\u3164\u2800\uFE0F ", ""],
  ])("normalizes %s", (title, text, expectedText) => {
    expect(cleanText(text)).toBe(expectedText);
  });

  test("keeps a joined emoji whole", () => {
    expect(cleanText("👩‍👩‍👧")).toBe("👩‍👩‍👧");
  });

  test("keeps at most one blank line in multiline text", () => {
    expect(cleanText("a\r\n\r\n \r\n\r\nb\nc", { isMultiline: true })).toBe(
      "a\n\nb\nc",
    );
  });

  test("is idempotent", () => {
    fc.assert(
      fc.property(textArbitrary, fc.boolean(), (text, isMultiline) => {
        const cleanedText = cleanText(text, { isMultiline });
        expect(cleanText(cleanedText, { isMultiline })).toBe(cleanedText);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test("returns well-formed Unicode", () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(cleanText(text).isWellFormed()).toBe(true);
      }),
      { seed: 2, numRuns: 1000 },
    );
  });
});

describe("displayNameSchema", () => {
  test.each(["A", " A ", "🎉", "A".repeat(31), "\u3164\u3164"])(
    "refuses %j",
    (displayName) => {
      expect(() => v.parse(displayNameSchema, displayName)).toThrow(
        "Your name needs 2 to 30 characters.",
      );
    },
  );

  test("measures the length after cleaning", () => {
    expect(v.parse(displayNameSchema, ` ${"A".repeat(30)} `)).toHaveLength(30);
  });
});
