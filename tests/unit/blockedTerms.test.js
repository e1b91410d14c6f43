import * as fc from "fast-check";
import * as v from "valibot";
import {
  containsBlockedTerm,
  termsTextSchema,
} from "../../functions/domain/blockedTerms";

test.each([
  ["ass", "What an ASS!"],
  ["cafe", "Meet at the Café"],
  ["μαλάκας", "ΜΑΛΑΚΑΣ"],
  ["fake id", "Need a fake\n  ID?"],
  ["fake id", "fake-id"],
  ["scam", "sc\u200Dam"],
  ["scam", "ｓｃａｍ"],
  ["scam", "🔥scam🔥"],
])("the term %j matches %j", (term, text) => {
  expect(containsBlockedTerm(text, [term])).toBe(true);
});

test.each([
  ["ass", "First class bass"],
  ["κάβος", "καβοσκάλα"],
  ["fake id", "A fake idea"],
  ["a.c", "abc"],
  ["scam", ""],
])("the term %j does not match %j", (term, text) => {
  expect(containsBlockedTerm(text, [term])).toBe(false);
});

test.each([
  [" , ", "Type a word or phrase."],
  ["scam, ***", "Each term needs a letter or a digit."],
  ["a".repeat(51), "Keep each term to 50 characters."],
])("refuses the input %j", (text, expectedMessage) => {
  expect(() => v.parse(termsTextSchema, text)).toThrow(expectedMessage);
});

test.each(["a$$", "$hit", "@ss", "c***"])(
  "refuses %j, which would match a different word without its symbols",
  (text) => {
    expect(() => v.parse(termsTextSchema, text)).toThrow(
      "A term can't start or end with a symbol",
    );
  },
);

test("every accepted term matches a sentence that contains it, and not an empty text", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", minLength: 1 }), (text) => {
      const { success, output: terms } = v.safeParse(termsTextSchema, text);
      fc.pre(success);

      expect(containsBlockedTerm(`before ${terms[0]} after`, terms)).toBe(true);
      expect(containsBlockedTerm("", terms)).toBe(false);
    }),
    { seed: 7, numRuns: 500 },
  );
});
