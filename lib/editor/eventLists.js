import { selectUpcomingEvents } from "../guide/eventSelection";
import { hasEventEnded } from "../guide/eventStatus";

function selectFirstEventOfEachSeries(sortedEvents) {
  const eventsBySeriesId = new Map();
  for (const event of sortedEvents) {
    if (event.seriesId && !eventsBySeriesId.has(event.seriesId)) {
      eventsBySeriesId.set(event.seriesId, event);
    }
  }
  return [...eventsBySeriesId.values()];
}

/** `filter` is "upcoming", "series" (the next event of each series) or "past" (latest first). */
export function selectEditorEvents(events, filter, nowMs) {
  if (filter === "past") {
    return events
      .filter((event) => hasEventEnded(event, nowMs))
      .sort((first, second) => second.startsAt - first.startsAt);
  }
  const upcomingEvents = selectUpcomingEvents(events, nowMs);
  return filter === "series"
    ? selectFirstEventOfEachSeries(upcomingEvents)
    : upcomingEvents;
}

/** Returns the number of events in the series of `event` that start after it. */
export function countFollowingEvents(events, event) {
  if (!event.seriesId) {
    return 0;
  }
  return events.filter(
    ({ seriesId, startsAt }) =>
      seriesId === event.seriesId && startsAt > event.startsAt,
  ).length;
}
