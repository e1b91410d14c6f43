import { HOUR_MS } from "./durations.js";
import { formatResortTime } from "./resortTime.js";

const REMINDER_LEAD_TIME_MS = HOUR_MS;

/** Returns the reminder of an attended `event`, or null if the event is cancelled or deleted. */
export function buildEventReminder(event, venueName) {
  if (event.deletedAt || event.status === "cancelled") {
    return null;
  }
  // Android can deliver a reminder late, so the text states the start time instead of the time remaining.
  const startText = `Starts at ${formatResortTime(event.startsAt)}`;
  return {
    eventId: event.id,
    remindAt: event.startsAt - REMINDER_LEAD_TIME_MS,
    title: event.title,
    body: venueName ? `${startText} · ${venueName}` : startText,
  };
}
