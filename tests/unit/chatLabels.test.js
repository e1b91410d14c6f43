import fc from "fast-check";
import { buildMessagePreview } from "../../functions/domain/chat";
import { formatInboxTime } from "../../lib/chat/chatTimeLabels";

describe("formatInboxTime at 00:30 on 10 July 2027, resort time", () => {
  test.each([
    ["2027-07-09T21:05Z", "00:05"],
    ["2027-07-09T20:55Z", "Yesterday"],
    ["2027-07-08T12:00Z", "Thu 8 Jul"],
    ["2026-08-15T12:00Z", "15 Aug 2026"],
  ])("formats %s as %s", (isoTime, expectedLabel) => {
    expect(
      formatInboxTime(Date.parse(isoTime), Date.parse("2027-07-09T21:30Z")),
    ).toBe(expectedLabel);
  });
});

describe("buildMessagePreview", () => {
  test("puts the body on one line", () => {
    expect(buildMessagePreview("Boat?\n\nAt  six")).toBe("Boat? At six");
  });

  test("never splits a surrogate pair", () => {
    fc.assert(
      fc.property(
        fc.string({ unit: "binary", minLength: 95, maxLength: 120 }),
        (body) => buildMessagePreview(body).isWellFormed(),
      ),
      { seed: 1 },
    );
  });
});
