import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import {
  cancellationReasonSchema,
  eventStatusSchema,
} from "../domain/contentSchemas.js";
import { idSchema } from "../domain/fieldSchemas.js";
import {
  assertLiveDocument,
  getContentDocument,
  updateChangedFields,
} from "./contentDocuments.js";
import { listEventsInScope } from "./eventDocuments.js";

const argumentsSchema = v.object({
  eventId: idSchema,
  status: eventStatusSchema,
  cancellationReason: cancellationReasonSchema,
  includesFollowing: v.nullish(v.boolean(), false),
});

/** Cancels or reinstates an event and, with `includesFollowing`, the later events of its series. */
export const setEventStatus = onCall(async (request) => {
  await requireEditor(request);
  const { eventId, status, cancellationReason, includesFollowing } =
    parseArguments(argumentsSchema, request.data);
  const fields = {
    status,
    cancellationReason: status === "cancelled" ? cancellationReason : null,
  };

  return getFirestore().runTransaction(async (transaction) => {
    const selectedEvent = await getContentDocument(
      transaction,
      "events",
      eventId,
    );
    assertLiveDocument(selectedEvent, eventId);
    const events = await listEventsInScope(transaction, selectedEvent, {
      includesFollowing,
    });
    for (const event of events) {
      // A later event that is already cancelled keeps its own reason.
      if (event.id === eventId || event.status !== status) {
        updateChangedFields(transaction, "events", event, fields);
      }
    }
    return { eventCount: events.length };
  });
});
