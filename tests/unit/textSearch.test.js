import fc from "fast-check";
import {
  matchesSearchQuery,
  normalizeSearchText,
  splitSearchWords,
} from "../../functions/domain/textSearch.js";
import { searchVenues } from "../../lib/guide/guideSearch";

const PROPERTY_OPTIONS = { seed: 20270709, numRuns: 500 };
const wordArbitrary = fc.string({
  unit: fc.constantFrom(..."abcéñüÅXYZάέΐόώσςΚΒΟΣ019"),
  minLength: 1,
});
const wordListArbitrary = fc.array(wordArbitrary, { minLength: 1 });
const unicodeTextArbitrary = fc.string({ unit: "binary" });

function matchesVenueName(text, query) {
  return searchVenues([{ name: text, description: "" }], query).length === 1;
}

describe.each([
  ["matchesSearchQuery", matchesSearchQuery],
  ["searchVenues", matchesVenueName],
])("%s", (_name, matchesQuery) => {
  test.each([
    ["cafe", "Café del Mar"],
    ["CAFÉ", "cafe del mar"],
    ["cafe\u0301", "Café"],
    ["ΚΑΒΟΣ", "Κάβος"],
    ["καβοσ", "Κάβος"],
    ["ΜΟΥΣ", "Μουσική"],
    ["party foam", "Foam Party"],
    ["  foam,party! ", "Foam Party"],
    ["boat", "Speedboat hire"],
    ["nikos", "Niko's Bar"],
    ["Niko’s", "Niko's Bar"],
    ["(80s)", "80s night"],
    ["[foam", "Foam Party"],
  ])("the query %j matches %j", (query, text) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  test.each([
    ["foam beach", "Foam Party"],
    ["foam|beach", "Foam Party"],
    ["mpa", "Foam Party"],
    ["foam", ""],
  ])("the query %j does not match %j", (query, text) => {
    expect(matchesQuery(text, query)).toBe(false);
  });

  test.each(["", "   ", "?!", ".*", "\\", "🎉"])(
    "the query %j has no words and matches any text",
    (query) => {
      expect(matchesQuery("Foam Party", query)).toBe(true);
    },
  );

  test("any text matches itself", () => {
    fc.assert(
      fc.property(unicodeTextArbitrary, (text) => matchesQuery(text, text)),
      PROPERTY_OPTIONS,
    );
  });

  test("a text matches its words in upper case and in reverse order", () => {
    const property = fc.property(wordListArbitrary, (words) =>
      matchesQuery(
        words.join(" "),
        [...words].reverse().join(" ").toUpperCase(),
      ),
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("a text matches every prefix of itself", () => {
    const property = fc.property(
      wordListArbitrary,
      fc.nat(40),
      (words, prefixLength) => {
        const text = words.join(" ");
        return matchesQuery(text, text.slice(0, prefixLength));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test("normalizeSearchText maps full-width letters to ASCII and removes zero-width characters", () => {
  expect(normalizeSearchText("Ｆｏ\u200Bａｍ")).toBe("foam");
});

test("splitSearchWords splits at punctuation and white space", () => {
  expect(splitSearchWords("R&B night,\nΚάβος 2027")).toEqual([
    "r",
    "b",
    "night",
    "καβοσ",
    "2027",
  ]);
});
