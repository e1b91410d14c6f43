import { getEventSchedule } from "../../functions/domain/eventSeries";
import { getResortDate } from "../../functions/domain/resortTime";

/** Returns the values of EventDetailFields for `event`, or blank ones if it is undefined. */
export function getEventDetailValues(event) {
  return {
    title: event?.title ?? "",
    venueId: event?.venueId ?? null,
    description: event?.description ?? "",
    imageUrl: event?.imageUrl ?? "",
    priceText: event?.priceText ?? "",
    bookingUrl: event?.bookingUrl ?? "",
  };
}

/** A null `endDate` means that the event ends at the first `endTime` after its start. */
export function getEventScheduleValues(event) {
  if (!event) {
    return { date: null, startTime: null, endDate: null, endTime: null };
  }
  const { extraDayCount, ...schedule } = getEventSchedule(event);
  return {
    ...schedule,
    endDate: extraDayCount > 0 ? getResortDate(event.endsAt) : null,
  };
}
