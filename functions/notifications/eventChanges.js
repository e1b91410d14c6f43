import { formatCalendarDate } from "../domain/calendarDate.js";
import {
  formatResortTime,
  getNightDate,
  getResortDate,
} from "../domain/resortTime.js";

function isScheduled(event) {
  return !event.deletedAt && event.status === "scheduled";
}

/** The app lists an event that starts before 06:00 under the previous night, so the text names both. */
function formatEventTimes({ startsAt, endsAt }) {
  const startDate = getResortDate(startsAt);
  const nightDate = getNightDate(startsAt);
  const text = `${formatCalendarDate(startDate)}, ${formatResortTime(startsAt)}–${formatResortTime(endsAt)}`;
  return nightDate === startDate
    ? text
    : `${text} (${formatCalendarDate(nightDate, "EEEE")} night)`;
}

function getChangeLabel(before, after) {
  if (!isScheduled(before)) {
    return "Back on";
  }
  const hasNewTime =
    before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
  const hasNewVenue = before.venueId !== after.venueId;
  if (hasNewTime) {
    return hasNewVenue ? "New time and venue" : "New time";
  }
  return hasNewVenue ? "New venue" : null;
}

/** Returns the `{ title, body }` that tells attendees of an update, or null if it does not concern them. */
export function describeEventChange({ before, after, venueName, nowMs }) {
  const isUpcoming = [before, after].some(
    (event) => isScheduled(event) && event.endsAt > nowMs,
  );
  if (!isUpcoming) {
    return null;
  }
  if (!isScheduled(after)) {
    return {
      title: `Cancelled: ${before.title}`,
      body: [formatEventTimes(before), after.cancellationReason]
        .filter(Boolean)
        .join(" · "),
    };
  }
  const label = getChangeLabel(before, after);
  if (!label) {
    return null;
  }
  return {
    title: `${label}: ${after.title}`,
    body: [formatEventTimes(after), venueName].filter(Boolean).join(" · "),
  };
}
