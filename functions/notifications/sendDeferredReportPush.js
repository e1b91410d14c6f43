import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { HOUR_MS } from "../domain/durations.js";
import {
  getLastReportPushMs,
  listEditors,
  notifyEditor,
} from "./reportPushes.js";

// The TTL policy deletes the time of the last push. Without this bound, every open report would then be new.
const MAX_REPORT_AGE_MS = HOUR_MS;

async function notifyEditorOfMissedReports(editor) {
  const minCreatedAtMs = Math.max(
    await getLastReportPushMs(editor),
    Date.now() - MAX_REPORT_AGE_MS,
  );
  const missedReports = await getFirestore()
    .collection("reports")
    .where("status", "==", "open")
    .where("createdAt", ">", Timestamp.fromMillis(minCreatedAtMs))
    .limit(1)
    .get();
  if (!missedReports.empty) {
    await notifyEditor(editor);
  }
}

/** Sends the push that sendNewReportPush throttled, once the interval has ended, if the report is still open. */
export const sendDeferredReportPush = onSchedule(
  "every 5 minutes",
  async () => {
    const editors = await listEditors();
    await Promise.all(editors.map(notifyEditorOfMissedReports));
  },
);
