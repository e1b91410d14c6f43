import { addCalendarDays } from "../../../functions/domain/calendarDate.js";
import { DAY_MS } from "../../../functions/domain/durations.js";
import { expandWeeklySeries } from "../../../functions/domain/eventSeries.js";
import { getNightDate } from "../../../functions/domain/resortTime.js";
import { DAYTIME_SERIES } from "./content/daytimeSeries.js";
import { NIGHTLIFE_SERIES } from "./content/nightlifeSeries.js";
import { buildSeedId } from "./seededRandom.js";

const SEASON_DAY_COUNT = 70;

/** Returns the events from last night to ten weeks after `nowMs`. The first boat party over a day away is cancelled. */
export function buildEventSchedule(nowMs) {
  const firstDate = addCalendarDays(getNightDate(nowMs), -1);
  const lastDate = addCalendarDays(firstDate, SEASON_DAY_COUNT);
  const events = [...DAYTIME_SERIES, ...NIGHTLIFE_SERIES].flatMap((series) =>
    expandWeeklySeries({ ...series, firstDate, lastDate }).map((interval) => ({
      ...series,
      ...interval,
      id: buildSeedId("events", `${series.title} ${interval.startsAt}`),
      seriesId: buildSeedId("eventSeries", series.title),
      status: "scheduled",
      cancellationReason: null,
    })),
  );

  const cancelledEvent = events.find(
    (event) => event.venueKey === "kalypso" && event.startsAt > nowMs + DAY_MS,
  );
  cancelledEvent.status = "cancelled";
  cancelledEvent.cancellationReason =
    "Strong winds are forecast. Tickets are valid for any other sailing, or refunded at the hut.";
  return events;
}
