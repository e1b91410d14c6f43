import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { convertSnapshot } from "../common/documents.js";
import { parseArguments } from "../common/parseArguments.js";
import { sortByIdOrder } from "../domain/contentOrder.js";
import { ORDERED_COLLECTION_NAMES } from "../domain/contentSchemas.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { updateChangedFields } from "./contentDocuments.js";

const MAX_ID_COUNT = 2000;

const argumentsSchema = v.object({
  collectionName: v.picklist(ORDERED_COLLECTION_NAMES),
  orderedIds: v.pipe(v.array(idSchema), v.maxLength(MAX_ID_COUNT)),
});

/** Numbers the live documents of the collection from 0, in the order of `orderedIds`. */
export const reorderContent = onCall(async (request) => {
  await requireEditor(request);
  const { collectionName, orderedIds } = parseArguments(
    argumentsSchema,
    request.data,
  );

  await getFirestore().runTransaction(async (transaction) => {
    // A tombstone has no `position`, so the query omits it.
    const snapshot = await transaction.get(
      getFirestore().collection(collectionName).orderBy("position"),
    );
    sortByIdOrder(snapshot.docs.map(convertSnapshot), orderedIds).forEach(
      (document, position) =>
        updateChangedFields(transaction, collectionName, document, {
          position,
        }),
    );
  });
});
