import { onDocumentWritten } from "firebase-functions/firestore";
import { isTriggerExpired } from "./pushDelivery.js";
import { listEditors, notifyEditor } from "./reportPushes.js";

export const sendNewReportPush = onDocumentWritten(
  { document: "reports/{reportId}", retry: true },
  async (triggerEvent) => {
    const { before, after } = triggerEvent.data;
    const wasOpened =
      after.get("status") === "open" && before.get("status") !== "open";
    if (!wasOpened || isTriggerExpired(triggerEvent)) {
      return;
    }
    const editors = await listEditors();
    await Promise.all(editors.map(notifyEditor));
  },
);
