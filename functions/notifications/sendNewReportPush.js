import { getFirestore } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { convertSnapshot } from "../common/documents.js";
import { MINUTE_MS } from "../domain/durations.js";
import {
  ANDROID_CHANNEL_ID,
  NOTIFICATION_TYPE,
} from "../domain/notifications.js";
import { deliverPushesOnce, isTriggerExpired } from "./pushDelivery.js";

const MIN_PUSH_INTERVAL_MS = 15 * MINUTE_MS;

const NEW_REPORT_PUSH = {
  alert: {
    title: "New report",
    body: "Something was reported and is waiting for review.",
    channelId: ANDROID_CHANNEL_ID.messages,
    collapseId: "reports",
  },
  data: { type: NOTIFICATION_TYPE.newReport },
};

function notifyEditor(editor) {
  return deliverPushesOnce(
    `reports_${editor.id}`,
    [{ ...NEW_REPORT_PUSH, recipient: editor }],
    {
      windowMs: MIN_PUSH_INTERVAL_MS,
    },
  );
}

export const sendNewReportPush = onDocumentWritten(
  { document: "reports/{reportId}", retry: true },
  async (triggerEvent) => {
    const { before, after } = triggerEvent.data;
    const wasOpened =
      after.get("status") === "open" && before.get("status") !== "open";
    if (!wasOpened || isTriggerExpired(triggerEvent)) {
      return;
    }
    const editors = await getFirestore()
      .collection("users")
      .where("role", "==", "editor")
      .get();
    await Promise.all(editors.docs.map(convertSnapshot).map(notifyEditor));
  },
);
