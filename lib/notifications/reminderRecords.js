// A record is `{ eventId, updatedAt, reminder }`: the reminder of an attended event, or null, as of
// the event's `updatedAt`. Records come from the cached events and from data-only pushes.
import { SECOND_MS } from "../../functions/domain/durations";
import { buildEventReminder } from "../../functions/domain/eventReminder";

/** iOS keeps only this many pending notifications. */
const MAX_SCHEDULED_COUNT = 64;
/** iOS rejects a date that has passed by the time the native call runs. */
const MIN_SCHEDULING_LEAD_MS = 5 * SECOND_MS;

export function buildReminderRecords({
  attendedEventIds,
  eventsById,
  venuesById,
}) {
  return [...attendedEventIds]
    .map((eventId) => eventsById.get(eventId))
    .filter(Boolean)
    .map((event) => ({
      eventId: event.id,
      updatedAt: event.updatedAt,
      reminder: buildEventReminder(event, venuesById.get(event.venueId)?.name),
    }));
}

/** Replaces each of `records` that has a newer version in `candidates`. It never adds a record. */
export function applyNewerRecords(records, candidates) {
  return records.map(
    (record) =>
      candidates.find(
        (candidate) =>
          candidate.eventId === record.eventId &&
          candidate.updatedAt > record.updatedAt,
      ) ?? record,
  );
}

function includesReminder(reminders, { eventId, remindAt, title, body }) {
  return reminders.some(
    (reminder) =>
      reminder.eventId === eventId &&
      reminder.remindAt === remindAt &&
      reminder.title === title &&
      reminder.body === body,
  );
}

/** Returns the reminders to cancel and then to schedule, so that `scheduledReminders` match `records`. */
export function computeReminderChanges({ records, scheduledReminders, nowMs }) {
  const reminders = records.map((record) => record.reminder).filter(Boolean);
  const schedulableReminders = reminders
    .filter((reminder) => reminder.remindAt > nowMs + MIN_SCHEDULING_LEAD_MS)
    .sort((first, second) => first.remindAt - second.remindAt)
    .slice(0, MAX_SCHEDULED_COUNT);
  return {
    // An overdue reminder is not obsolete: Android's inexact alarms can still deliver it.
    obsoleteReminders: scheduledReminders.filter(
      (reminder) => !includesReminder(reminders, reminder),
    ),
    missingReminders: schedulableReminders.filter(
      (reminder) => !includesReminder(scheduledReminders, reminder),
    ),
  };
}
