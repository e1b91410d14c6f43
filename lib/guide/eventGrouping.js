import { DAY_MS } from "../../functions/domain/durations";
import {
  getNightDate,
  getResortDate,
  getResortEpochMs,
} from "../../functions/domain/resortTime";
import { hasEventEnded } from "./eventStatus";

/** An event that is still running from an earlier night is listed under the current night. */
function getListedTimeMs(event, nowMs) {
  return event.startsAt < nowMs && !hasEventEnded(event, nowMs)
    ? nowMs
    : event.startsAt;
}

function getNightEndMs(nightDate) {
  const nextDate = getResortDate(getResortEpochMs(nightDate, "12:00") + DAY_MS);
  return getResortEpochMs(nextDate, "06:00");
}

/**
 * Returns `[{ nightDate, events }]`. `sortedEvents` are in start order, and either all have ended or none has.
 * It runs on every search keystroke, so it converts one date per night, not one per event.
 */
export function groupEventsByNight(sortedEvents, nowMs) {
  const groups = [];
  let nightEndMs = -Infinity;
  for (const event of sortedEvents) {
    const listedTimeMs = getListedTimeMs(event, nowMs);
    if (listedTimeMs >= nightEndMs) {
      const nightDate = getNightDate(listedTimeMs);
      nightEndMs = getNightEndMs(nightDate);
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
