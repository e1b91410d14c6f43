import fc from "fast-check";
import * as v from "valibot";
import { buildDialUrl, phoneSchema } from "../../functions/domain/phoneNumber";
import { groupUsefulNumbers } from "../../lib/usefulNumbers";

test.each([
  ["+30 210 779 3777", "tel:+302107793777"],
  ["112", "tel:112"],
  ["(26620) 00–000", "tel:2662000000"],
  ["+44 (0)20 7946 0000", "tel:+442079460000"],
  ["\u202A+30 210.779.3777\u202C", "tel:+302107793777"],
])("dials %j as %s", (phone, expectedUrl) => {
  expect(buildDialUrl(phone)).toBe(expectedUrl);
});

test("separators never change the dialled digits", () => {
  const digitGroupsArbitrary = fc.array(fc.stringMatching(/^\d{1,4}$/), {
    minLength: 1,
    maxLength: 4,
  });
  fc.assert(
    fc.property(
      digitGroupsArbitrary,
      fc.constantFrom(" ", "-", ".", "\u00A0", " – "),
      (digitGroups, separator) => {
        expect(buildDialUrl(digitGroups.join(separator))).toBe(
          `tel:${digitGroups.join("")}`,
        );
      },
    ),
    { seed: 1 },
  );
});

test.each([
  "",
  "12",
  "call us",
  "26620 00000 / 26620 00001",
  "112;ext=1",
  "*#06#",
])("phoneSchema refuses %j", (phone) => {
  expect(v.is(phoneSchema, phone)).toBe(false);
});

test("a national number that an editor also entered is listed once", () => {
  const [emergencyGroup] = groupUsefulNumbers([
    { id: "1", group: "emergency", label: "SOS", phone: "1 1 2" },
  ]);

  expect(emergencyGroup.entries.map((entry) => entry.phone)).toEqual([
    "112",
    "100",
    "166",
    "199",
    "108",
  ]);
});
