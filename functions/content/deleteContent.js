import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { CONTENT_COLLECTION_NAMES } from "../domain/contentSchemas.js";
import { idSchema } from "../domain/fieldSchemas.js";
import {
  getContentDocument,
  isLiveDocument,
  writeTombstone,
} from "./contentDocuments.js";
import { listEventsInScope } from "./eventDocuments.js";

const argumentsSchema = v.object({
  collectionName: v.picklist(CONTENT_COLLECTION_NAMES),
  id: idSchema,
  includesFollowing: v.nullish(v.boolean(), false),
});

async function assertNoUpcomingEvents(transaction, venueId) {
  const snapshot = await transaction.get(
    getFirestore()
      .collection("events")
      .where("venueId", "==", venueId)
      .where("endsAt", ">", Timestamp.now()),
  );
  if (!snapshot.empty) {
    throw createPermissionError(
      "venue-has-events",
      `venueId ${venueId} has ${snapshot.size} upcoming events`,
      {
        eventCount: snapshot.size,
        eventTitles: [
          ...new Set(snapshot.docs.map((event) => event.get("title"))),
        ],
      },
    );
  }
}

/** Deletes one document and, for an event with `includesFollowing`, the later events of its series. */
export const deleteContent = onCall(async (request) => {
  await requireEditor(request);
  const { collectionName, id, includesFollowing } = parseArguments(
    argumentsSchema,
    request.data,
  );

  return getFirestore().runTransaction(async (transaction) => {
    const document = await getContentDocument(transaction, collectionName, id);
    if (!isLiveDocument(document)) {
      return { deletedCount: 0 };
    }
    if (collectionName === "venues") {
      await assertNoUpcomingEvents(transaction, id);
    }
    const documents =
      collectionName === "events"
        ? await listEventsInScope(transaction, document, { includesFollowing })
        : [document];
    for (const { id: documentId } of documents) {
      writeTombstone(transaction, collectionName, documentId);
    }
    return { deletedCount: documents.length };
  });
});
