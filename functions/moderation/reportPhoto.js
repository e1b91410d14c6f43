import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { REPORT_REASONS } from "../domain/reports.js";
import { createReport } from "./reports.js";

const argumentsSchema = v.object({
  photoId: idSchema,
  reason: v.picklist(REPORT_REASONS.photo),
});

export const reportPhoto = onCall(async (request) => {
  const { photoId, reason } = parseArguments(argumentsSchema, request.data);
  const reporter = await requireSignedInUser(request);
  const photo = await getFirestore().collection("photos").doc(photoId).get();
  if (photo.get("status") !== "approved") {
    throw createPermissionError(
      "content-unavailable",
      `photoId ${photoId} is not an approved photo`,
    );
  }
  await createReport({
    targetType: "photo",
    targetKey: `photo_${photoId}`,
    photoId,
    senderId: photo.get("ownerId"),
    reporterId: reporter.id,
    reason,
  });
});
