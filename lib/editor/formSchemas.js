// Each schema takes a form's values and outputs a callable's fields. The rules are the server's own.
import * as v from "valibot";
import {
  cancellationReasonSchema,
  createContentSchemas,
  createEventDetailEntries,
} from "../../functions/domain/contentSchemas";
import {
  isMapLink,
  parseCoordinates,
} from "../../functions/domain/coordinates";
import {
  eventDateSchema,
  getEventInterval,
  seriesScheduleSchema,
} from "../../functions/domain/eventSeries";
import { timeOfDaySchema } from "../../functions/domain/fieldSchemas";
import { getResortEpochMs } from "../../functions/domain/resortTime";

export function createEventFormSchema(mediaBaseUrl) {
  return v.pipe(
    v.object({
      ...createEventDetailEntries(mediaBaseUrl),
      date: eventDateSchema,
      startTime: timeOfDaySchema,
      endDate: v.nullable(eventDateSchema),
      endTime: timeOfDaySchema,
    }),
    v.transform((values) => {
      const { startsAt, endsAt } = getEventInterval(values);
      return {
        ...values,
        startsAt,
        endsAt: values.endDate
          ? getResortEpochMs(values.endDate, values.endTime)
          : endsAt,
      };
    }),
    createContentSchemas(mediaBaseUrl).events,
  );
}

export function createSeriesFormSchema(mediaBaseUrl) {
  return v.pipe(
    v.intersect([
      v.object(createEventDetailEntries(mediaBaseUrl)),
      seriesScheduleSchema,
    ]),
    v.transform(
      ({
        firstDate,
        lastDate,
        isoWeekdays,
        startTime,
        endTime,
        ...fields
      }) => ({
        fields,
        schedule: { firstDate, lastDate, isoWeekdays, startTime, endTime },
      }),
    ),
  );
}

export function createCancellationFormSchema() {
  return v.object({ cancellationReason: cancellationReasonSchema });
}

function getCoordinatesErrorMessage({ input }) {
  if (isMapLink(input)) {
    return "This link doesn't contain coordinates. In the map app, hold the spot and copy its numbers.";
  }
  return "Tap the map, or enter a latitude and a longitude, such as 39.386, 20.113.";
}

export function createVenueFormSchema(mediaBaseUrl) {
  return v.pipe(
    v.object({
      ...v.omit(createContentSchemas(mediaBaseUrl).venues, ["lat", "lon"])
        .entries,
      coordinatesText: v.pipe(
        v.string(),
        v.check(
          (text) => parseCoordinates(text) !== null,
          getCoordinatesErrorMessage,
        ),
      ),
    }),
    v.transform(({ coordinatesText, ...fields }) => ({
      ...fields,
      ...parseCoordinates(coordinatesText),
    })),
  );
}

/** `durationSec` is not entered: the form reads it from the audio file. */
export function createTrackFormSchema(mediaBaseUrl) {
  return v.omit(createContentSchemas(mediaBaseUrl).tracks, ["durationSec"]);
}

export function createVideoFormSchema(mediaBaseUrl) {
  return createContentSchemas(mediaBaseUrl).videos;
}

export function createUsefulNumberFormSchema(mediaBaseUrl) {
  return createContentSchemas(mediaBaseUrl).usefulNumbers;
}

export function createAnnouncementFormSchema(mediaBaseUrl) {
  const announcementSchema = createContentSchemas(mediaBaseUrl).announcements;
  return v.pipe(
    v.object({
      text: announcementSchema.entries.text,
      expiryDate: eventDateSchema,
      expiryTime: timeOfDaySchema,
    }),
    v.transform(({ text, expiryDate, expiryTime }) => ({
      text,
      expiresAt: getResortEpochMs(expiryDate, expiryTime),
    })),
    announcementSchema,
  );
}
