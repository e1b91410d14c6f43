import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getUserDocument, requireEditor } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";

const argumentsSchema = v.object({ suspensionId: idSchema });

async function deleteSuspension(suspensionId) {
  const firestore = getFirestore();
  const suspension = await firestore
    .collection("suspensions")
    .doc(suspensionId)
    .get();
  if (!suspension.exists) {
    return;
  }
  const batch = firestore
    .batch()
    .delete(suspension.ref, { lastUpdateTime: suspension.updateTime });
  const userId = suspension.get("userId");
  if (userId && (await getUserDocument(userId))) {
    batch.update(firestore.collection("users").doc(userId), {
      suspendedUntil: null,
    });
  }
  await batch.commit();
}

export const liftSuspension = onCall(async (request) => {
  await requireEditor(request);
  const { suspensionId } = parseArguments(argumentsSchema, request.data);
  await retryOnConflict(() => deleteSuspension(suspensionId));
});
