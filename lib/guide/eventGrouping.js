import { getNightDate } from "../../functions/domain/resortTime";
import { hasEventEnded } from "./eventStatus";

/** An event that is still running from an earlier night is listed under the current night. */
function getListedNightDate(event, nowMs) {
  return getNightDate(
    hasEventEnded(event, nowMs)
      ? event.startsAt
      : Math.max(event.startsAt, nowMs),
  );
}

/** Returns `[{ nightDate, events }]`. `sortedEvents` are in start order, and either all have ended or none has. */
export function groupEventsByNight(sortedEvents, nowMs) {
  const groups = [];
  for (const event of sortedEvents) {
    const nightDate = getListedNightDate(event, nowMs);
    if (groups.at(-1)?.nightDate !== nightDate) {
      groups.push({ nightDate, events: [] });
    }
    groups.at(-1).events.push(event);
  }
  return groups;
}

function buildNightItems(sortedEvents, nowMs, keyPrefix) {
  return groupEventsByNight(sortedEvents, nowMs).flatMap(
    ({ nightDate, events }) => [
      { type: "night", key: `${keyPrefix}-${nightDate}`, nightDate },
      ...events.map((event) => ({ type: "event", key: event.id, event })),
    ],
  );
}

/** Returns the rows of the Events list: a toggle for the ended events, if any, then a heading and events per night. */
export function buildEventListItems(sortedEvents, { nowMs, showsEndedEvents }) {
  const endedEvents = sortedEvents.filter((event) =>
    hasEventEnded(event, nowMs),
  );
  const upcomingEvents = sortedEvents.filter(
    (event) => !hasEventEnded(event, nowMs),
  );
  const upcomingItems = buildNightItems(upcomingEvents, nowMs, "upcoming");
  if (endedEvents.length === 0) {
    return upcomingItems;
  }
  const toggleItem = {
    type: "endedToggle",
    key: "ended-toggle",
    eventCount: endedEvents.length,
  };
  const endedItems = showsEndedEvents
    ? buildNightItems(endedEvents, nowMs, "ended")
    : [];
  return [toggleItem, ...endedItems, ...upcomingItems];
}
