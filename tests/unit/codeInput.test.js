import * as fc from "fast-check";
import { parseCodeInput } from "../../lib/codeInput";

test.each([
  ["a typed digit", "12", "123", "123"],
  ["a deleted digit", "123456", "12345", "12345"],
  ["a code pasted with a space", "", "123 456", "123456"],
  ["a pasted subject line", "", "123456 is your Glendi sign-in code", "123456"],
  ["a code pasted after two digits", "12", "12654321", "654321"],
  ["a code pasted after a full code", "111111", "111111654 321", "654321"],
  ["a digit typed after a full code", "111111", "1111116", "6"],
])("parses %s", (_description, previousCode, text, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test("returns at most six digits for any text", () => {
  fc.assert(
    fc.property(
      fc.string({ maxLength: 200 }),
      fc.stringMatching(/^\d{0,6}$/),
      (text, previousCode) =>
        /^\d{0,6}$/.test(parseCodeInput(previousCode + text, previousCode)),
    ),
    { seed: 1 },
  );
});
