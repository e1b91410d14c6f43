import { RESORT } from "../../functions/domain/resort";
import { groupEventsByNight } from "./eventGrouping";
import {
  formatEventTimeRange,
  formatNightDate,
  RESORT_TIME_LABEL,
} from "./eventLabels";
import { isEventCancelled } from "./eventStatus";

function formatEventLine(event, venue) {
  const prefix = isEventCancelled(event)
    ? "CANCELLED:"
    : formatEventTimeRange(event);
  return venue
    ? `${prefix} ${event.title} at ${venue.name}`
    : `${prefix} ${event.title}`;
}

/** Returns the shared text for `upcomingEvents`, which are in start order. Its dates are absolute, as it may be read later. */
export function formatAttendedEventsText(upcomingEvents, venuesById, nowMs) {
  const nightSections = groupEventsByNight(upcomingEvents, nowMs).map(
    ({ nightDate, events }) => {
      const eventLines = events.map((event) =>
        formatEventLine(event, venuesById.get(event.venueId)),
      );
      return [formatNightDate(nightDate), ...eventLines].join("\n");
    },
  );
  return [
    `My plan in ${RESORT.name}`,
    ...nightSections,
    `${RESORT_TIME_LABEL}.`,
  ].join("\n\n");
}
