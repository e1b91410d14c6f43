import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { convertSnapshot } from "../common/documents.js";
import { parseArguments } from "../common/parseArguments.js";
import { getSetting } from "../common/settings.js";
import { createEventDetailEntries } from "../domain/contentSchemas.js";
import {
  expandWeeklySeries,
  seriesScheduleSchema,
} from "../domain/eventSeries.js";
import { getResortDate } from "../domain/resortTime.js";
import {
  createContentDocument,
  getContentReference,
  isLiveDocument,
  updateChangedFields,
  writeTombstone,
} from "./contentDocuments.js";
import {
  assertVenueExists,
  listSeriesEvents,
  NEW_EVENT_FIELDS,
} from "./eventDocuments.js";

function createArgumentsSchema() {
  return v.object({
    seriesId: v.pipe(v.string(), v.uuid()),
    fields: v.object(createEventDetailEntries(getSetting("MEDIA_BASE_URL"))),
    schedule: seriesScheduleSchema,
  });
}

/** Returns each event's interval by its id, `<seriesId>-<date>`, which is the same in every retry. */
function getIntervalsById(seriesId, schedule) {
  return new Map(
    expandWeeklySeries(schedule).map((interval) => [
      `${seriesId}-${getResortDate(interval.startsAt)}`,
      interval,
    ]),
  );
}

/**
 * Stores a weekly series as ordinary events, all or none. If a response is lost and the editor changes
 * the form before saving again, the second call leaves exactly the events that it describes.
 */
export const saveEventSeries = onCall(async (request) => {
  await requireEditor(request);
  const { seriesId, fields, schedule } = parseArguments(
    createArgumentsSchema(),
    request.data,
  );
  const intervalsById = getIntervalsById(seriesId, schedule);
  const references = [...intervalsById.keys()].map((id) =>
    getContentReference("events", id),
  );

  await getFirestore().runTransaction(async (transaction) => {
    const [snapshots, storedEvents] = await Promise.all([
      transaction.getAll(...references),
      listSeriesEvents(transaction, seriesId),
      assertVenueExists(transaction, fields.venueId),
    ]);
    for (const snapshot of snapshots) {
      const event = convertSnapshot(snapshot);
      const eventFields = {
        ...fields,
        ...intervalsById.get(snapshot.id),
        seriesId,
      };
      if (!event) {
        createContentDocument(transaction, "events", snapshot.id, {
          ...NEW_EVENT_FIELDS,
          ...eventFields,
        });
      } else if (isLiveDocument(event)) {
        updateChangedFields(transaction, "events", event, eventFields);
      }
    }
    for (const event of storedEvents.filter(
      ({ id }) => !intervalsById.has(id),
    )) {
      writeTombstone(transaction, "events", event.id);
    }
  });
  return { eventCount: intervalsById.size };
});
