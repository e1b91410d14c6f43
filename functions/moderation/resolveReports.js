import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { parseArguments } from "../common/parseArguments.js";
import { unpublishApprovedPhoto } from "../photos/unpublishApprovedPhoto.js";
import { dismissMessageReports, removeMessage } from "./messageVisibility.js";
import { addReportResolutions, listOpenReports } from "./reports.js";

const argumentsSchema = v.object({
  targetKey: v.pipe(
    v.string(),
    v.regex(/^[\w-]{1,200}$/, "Expected ids joined by underscores."),
  ),
  status: v.picklist(["actioned", "dismissed"]),
});

function closeOpenReports(targetKey, resolution) {
  return retryOnConflict(async () => {
    const batch = getFirestore().batch();
    addReportResolutions(batch, await listOpenReports(targetKey), resolution);
    await batch.commit();
  });
}

/** Gives every open report of `targetKey` the `status`. "actioned" also removes a message or unpublishes a photo. */
export const resolveReports = onCall(async (request) => {
  const editor = await requireEditor(request);
  const { targetKey, status } = parseArguments(argumentsSchema, request.data);
  const [report] = await listOpenReports(targetKey);
  if (!report) {
    return;
  }

  const { targetType, conversationId, messageId, photoId } = report.data();
  if (targetType === "message") {
    const resolveMessageReports =
      status === "actioned" ? removeMessage : dismissMessageReports;
    await resolveMessageReports({ conversationId, messageId }, editor.id);
    return;
  }
  if (targetType === "photo" && status === "actioned") {
    // The reports close last, so that they stay in the queue if the object store fails.
    await unpublishApprovedPhoto(photoId);
  }
  await closeOpenReports(targetKey, { status, editorId: editor.id });
});
