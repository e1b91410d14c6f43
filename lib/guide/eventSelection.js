import {
  getStayInterval,
  isEventInInterval,
} from "../../functions/domain/stay";
import { hasEventEnded, isEventAttendable } from "./eventStatus";

// The id breaks ties, so that the order does not depend on the order of synchronization.
function compareEvents(first, second) {
  return first.startsAt - second.startsAt || (first.id < second.id ? -1 : 1);
}

/** Returns the events that satisfy `isIncluded`, by start time. */
function selectEvents(events, isIncluded) {
  return events.filter(isIncluded).sort(compareEvents);
}

/** Returns the events that overlap `stay`, or the next 14 days if `stay` is null. */
export function selectStayEvents(events, stay, nowMs) {
  const interval = getStayInterval(stay, nowMs);
  return selectEvents(events, (event) => isEventInInterval(event, interval));
}

export function selectUpcomingEvents(events, nowMs) {
  return selectEvents(events, (event) => !hasEventEnded(event, nowMs));
}

export function selectAttendedEvents(events, attendedEventIds) {
  return selectEvents(events, (event) => attendedEventIds.has(event.id));
}

export function selectUpcomingVenueEvents(events, venueId, nowMs) {
  return selectEvents(
    events,
    (event) => event.venueId === venueId && !hasEventEnded(event, nowMs),
  );
}

/** Maps the id of each attendable event to the first other attendable event that overlaps it. */
export function findOverlappingEvents(events, nowMs) {
  const attendableEvents = events.filter((event) =>
    isEventAttendable(event, nowMs),
  );
  const overlappingEventsById = new Map();
  for (const event of attendableEvents) {
    const overlappingEvent = attendableEvents.find(
      (other) =>
        other !== event &&
        other.startsAt < event.endsAt &&
        event.startsAt < other.endsAt,
    );
    if (overlappingEvent) {
      overlappingEventsById.set(event.id, overlappingEvent);
    }
  }
  return overlappingEventsById;
}
