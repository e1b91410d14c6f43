import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { getSetting } from "../common/settings.js";
import { createContentSchemas } from "../domain/contentSchemas.js";
import { getScheduleChange, rescheduleEvent } from "../domain/eventSeries.js";
import { idSchema } from "../domain/fieldSchemas.js";
import {
  assertLiveDocument,
  getChangedFields,
  getContentDocument,
  updateChangedFields,
} from "./contentDocuments.js";
import { assertVenueExists, listEventsInScope } from "./eventDocuments.js";

function createArgumentsSchema() {
  return v.object({
    eventId: idSchema,
    fields: createContentSchemas(getSetting("MEDIA_BASE_URL")).events,
  });
}

/**
 * Saves `fields` to the event `eventId`, and makes the same changes to the later events of its series.
 * A field that the save does not change keeps its own value in each of them.
 */
export const updateEventSeries = onCall(async (request) => {
  await requireEditor(request);
  const { eventId, fields } = parseArguments(
    createArgumentsSchema(),
    request.data,
  );
  const { startsAt, endsAt, ...detailFields } = fields;

  return getFirestore().runTransaction(async (transaction) => {
    const editedEvent = await getContentDocument(
      transaction,
      "events",
      eventId,
    );
    assertLiveDocument(editedEvent, eventId);
    const changedFields = getChangedFields(editedEvent, detailFields);
    const scheduleChange = getScheduleChange(editedEvent, { startsAt, endsAt });
    const [events] = await Promise.all([
      listEventsInScope(transaction, editedEvent, { includesFollowing: true }),
      assertVenueExists(transaction, changedFields.venueId),
    ]);
    for (const event of events) {
      updateChangedFields(transaction, "events", event, {
        ...changedFields,
        ...rescheduleEvent(event, scheduleChange),
      });
    }
    return { eventCount: events.length };
  });
});
