import * as fc from "fast-check";
import { buildEventReminder } from "../../functions/domain/eventReminder";
import {
  applyNewerRecords,
  computeReminderChanges,
} from "../../lib/notifications/reminderRecords";

const NOW_MS = Date.parse("2027-07-09T12:00Z");

function buildRecord(eventId, minutesFromNow) {
  const reminder = {
    eventId,
    remindAt: NOW_MS + minutesFromNow * 60_000,
    title: "Party",
    body: "Starts soon",
  };
  return { eventId, updatedAt: 1, reminder };
}

function applyChanges(scheduledReminders, records) {
  const changes = computeReminderChanges({
    records,
    scheduledReminders,
    nowMs: NOW_MS,
  });
  return [
    ...scheduledReminders.filter(
      (reminder) => !changes.obsoleteReminders.includes(reminder),
    ),
    ...changes.missingReminders,
  ];
}

test("a reminder is due one hour before the start, and states that start in resort time", () => {
  const event = {
    id: "a",
    title: "Foam Party",
    status: "scheduled",
    startsAt: Date.parse("2027-07-09T21:30Z"),
  };

  expect(buildEventReminder(event, "Blue Bar")).toEqual({
    eventId: "a",
    remindAt: Date.parse("2027-07-09T20:30Z"),
    title: "Foam Party",
    body: "Starts at 00:30 · Blue Bar",
  });
});

test("schedules no reminder whose time has passed", () => {
  expect(applyChanges([], [buildRecord("a", 0)])).toEqual([]);
});

test("keeps an overdue reminder that the system has yet to deliver", () => {
  const record = buildRecord("a", -5);

  expect(applyChanges([record.reminder], [record])).toEqual([record.reminder]);
});

test("cancels a reminder whose new time has passed", () => {
  expect(
    applyChanges([buildRecord("a", 90).reminder], [buildRecord("a", -30)]),
  ).toEqual([]);
});

test("schedules only the 64 soonest reminders", () => {
  const records = Array.from({ length: 70 }, (value, index) =>
    buildRecord(`event-${70 - index}`, 70 - index),
  );

  const reminders = applyChanges([], records);

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1).eventId).toBe("event-64");
});

test("ignores an older record, and one for an event that is not attended", () => {
  const record = { ...buildRecord("a", 60), updatedAt: 5 };
  const candidates = [
    { eventId: "a", updatedAt: 4, reminder: null },
    { ...buildRecord("b", 60), updatedAt: 9 },
  ];

  expect(applyNewerRecords([record], candidates)).toEqual([record]);
});

test("the future reminders after a sync do not depend on what was scheduled before it", () => {
  const recordsArbitrary = fc
    .dictionary(
      fc.constantFrom("a", "b", "c", "d"),
      fc.integer({ min: 1, max: 4 }),
    )
    .map((minutesByEventId) =>
      Object.entries(minutesByEventId).map((entry) => buildRecord(...entry)),
    );

  fc.assert(
    fc.property(
      recordsArbitrary,
      recordsArbitrary,
      (previousRecords, records) => {
        const reminders = applyChanges(
          applyChanges([], previousRecords),
          records,
        );

        expect(new Set(reminders)).toEqual(
          new Set(records.map((record) => record.reminder)),
        );
      },
    ),
    { seed: 3 },
  );
});
