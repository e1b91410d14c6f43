import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { getSetting } from "../common/settings.js";
import {
  CONTENT_COLLECTION_NAMES,
  createContentSchemas,
  ORDERED_COLLECTION_NAMES,
} from "../domain/contentSchemas.js";
import { idSchema } from "../domain/fieldSchemas.js";
import {
  assertLiveDocument,
  createContentDocument,
  getContentDocument,
  updateChangedFields,
} from "./contentDocuments.js";
import { assertVenueExists, NEW_EVENT_FIELDS } from "./eventDocuments.js";

const argumentsSchema = v.object({
  collectionName: v.picklist(CONTENT_COLLECTION_NAMES),
  id: idSchema,
  fields: v.unknown(),
});

async function getNextPosition(transaction, collectionName) {
  const snapshot = await transaction.get(
    getFirestore()
      .collection(collectionName)
      .orderBy("position", "desc")
      .limit(1),
  );
  return snapshot.empty ? 0 : snapshot.docs[0].get("position") + 1;
}

async function getInitialFields(transaction, collectionName) {
  if (ORDERED_COLLECTION_NAMES.includes(collectionName)) {
    return { position: await getNextPosition(transaction, collectionName) };
  }
  return collectionName === "events" ? NEW_EVENT_FIELDS : {};
}

/** Creates or updates one document. The app chooses `id`, so a repeated call creates no copy. */
export const saveContent = onCall(async (request) => {
  await requireEditor(request);
  const {
    collectionName,
    id,
    fields: inputFields,
  } = parseArguments(argumentsSchema, request.data);
  const fields = parseArguments(
    createContentSchemas(getSetting("MEDIA_BASE_URL"))[collectionName],
    inputFields,
  );

  await getFirestore().runTransaction(async (transaction) => {
    const document = await getContentDocument(transaction, collectionName, id);
    // A past event may keep a venue that has since been deleted.
    if (fields.venueId !== document?.venueId) {
      await assertVenueExists(transaction, fields.venueId);
    }
    if (document) {
      assertLiveDocument(document, id);
      updateChangedFields(transaction, collectionName, document, fields);
    } else {
      const initialFields = await getInitialFields(transaction, collectionName);
      createContentDocument(transaction, collectionName, id, {
        ...initialFields,
        ...fields,
      });
    }
  });
  return { id };
});
