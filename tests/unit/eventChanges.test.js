import { describeEventChange } from "../../functions/notifications/eventChanges";

const EVENT = {
  title: "Foam Party",
  venueId: "club",
  startsAt: Date.parse("2027-07-09T20:00Z"),
  endsAt: Date.parse("2027-07-10T01:00Z"),
  status: "scheduled",
  deletedAt: null,
};
const CANCELLED_EVENT = { ...EVENT, status: "cancelled" };
const NOW_MS = Date.parse("2027-07-09T09:00Z");

test.each([
  [{ status: "cancelled" }, "Cancelled: Foam Party", "Fri 9 Jul, 23:00–04:00"],
  [
    { endsAt: Date.parse("2027-07-10T02:00Z") },
    "New time: Foam Party",
    "Fri 9 Jul, 23:00–05:00 · Blue Bar",
  ],
  [
    { startsAt: Date.parse("2027-07-09T21:30Z"), venueId: "bar" },
    "New time and venue: Foam Party",
    "Sat 10 Jul, 00:30–04:00 (Friday night) · Blue Bar",
  ],
])("describes the change %j", (changedFields, title, body) => {
  const after = { ...EVENT, ...changedFields };

  expect(
    describeEventChange({
      before: EVENT,
      after,
      venueName: "Blue Bar",
      nowMs: NOW_MS,
    }),
  ).toEqual({ title, body });
});

test("announces an undone cancellation", () => {
  expect(
    describeEventChange({
      before: CANCELLED_EVENT,
      after: EVENT,
      nowMs: NOW_MS,
    }).title,
  ).toBe("Back on: Foam Party");
});

test.each([
  ["a new attendee count", EVENT, { ...EVENT, attendeeCount: 5 }, NOW_MS],
  [
    "a new venue of a cancelled event",
    CANCELLED_EVENT,
    { ...CANCELLED_EVENT, venueId: "bar" },
    NOW_MS,
  ],
  [
    "the deletion of a cancelled event",
    CANCELLED_EVENT,
    { deletedAt: NOW_MS },
    NOW_MS,
  ],
  [
    "the deletion of an event that has ended",
    EVENT,
    { deletedAt: EVENT.endsAt },
    EVENT.endsAt,
  ],
])("ignores %s", (description, before, after, nowMs) => {
  expect(describeEventChange({ before, after, nowMs })).toBeNull();
});
