import { getFirestore } from "firebase-admin/firestore";
import { convertSnapshot } from "../common/documents.js";
import { MINUTE_MS } from "../domain/durations.js";
import {
  ANDROID_CHANNEL_ID,
  NOTIFICATION_TYPE,
} from "../domain/notifications.js";
import { deliverPushesOnce } from "./pushDelivery.js";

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

function buildDeliveryKey(editor) {
  return `reports_${editor.id}`;
}

export async function listEditors() {
  const snapshot = await getFirestore()
    .collection("users")
    .where("role", "==", "editor")
    .get();
  return snapshot.docs.map(convertSnapshot);
}

/** Sends the push unless `editor` received one in the last MIN_PUSH_INTERVAL_MS. */
export function notifyEditor(editor) {
  return deliverPushesOnce(
    buildDeliveryKey(editor),
    [{ ...NEW_REPORT_PUSH, recipient: editor }],
    { windowMs: MIN_PUSH_INTERVAL_MS },
  );
}

/** Returns the epoch milliseconds of the last report push to `editor`, or 0 if it has no lock document. */
export async function getLastReportPushMs(editor) {
  const lock = convertSnapshot(
    await getFirestore()
      .doc(`pushDeliveries/${buildDeliveryKey(editor)}`)
      .get(),
  );
  return lock ? lock.expiresAt - MIN_PUSH_INTERVAL_MS : 0;
}
