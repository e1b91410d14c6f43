import * as fc from "fast-check";
import * as v from "valibot";
import { emailSchema, signInCodeSchema } from "../../functions/domain/signIn";

describe("emailSchema", () => {
  test.each([
    [" User@Example.com ", "user@example.com"],
    [
      "sean.o'brien+kavos@mail.example.ie",
      "sean.o'brien+kavos@mail.example.ie",
    ],
    ["ana@example.com\u00A0", "ana@example.com"],
  ])("parses %j as %j", (text, expectedEmail) => {
    expect(v.parse(emailSchema, text)).toBe(expectedEmail);
  });

  test.each([
    "ana",
    "ana@example",
    "ana@example,com",
    "ana@example..com",
    "ana maria@example.com",
    "ana@example.com, eve@example.com",
    "ana@example.com\nBcc: eve@example.com",
  ])("refuses %j", (text) => {
    expect(() => v.parse(emailSchema, text)).toThrow(
      "Enter an email address like name@example.com.",
    );
  });

  test("ignores letter case and surrounding white space", () => {
    const emailArbitrary = fc.stringMatching(
      /^[a-z\d_+]{1,20}@[a-z]{1,20}\.[a-z]{2,6}$/,
    );

    fc.assert(
      fc.property(
        emailArbitrary,
        (email) => v.parse(emailSchema, `\t${email.toUpperCase()} `) === email,
      ),
      { seed: 1 },
    );
  });
});

describe("signInCodeSchema", () => {
  test.each(["012345", "012 345", " 012-345\n"])("parses %j", (text) => {
    expect(v.parse(signInCodeSchema, text)).toBe("012345");
  });

  test.each(["", "12345", "1234567", "12345a"])("refuses %j", (text) => {
    expect(() => v.parse(signInCodeSchema, text)).toThrow(
      "Enter the 6 digits from the email.",
    );
  });
});
