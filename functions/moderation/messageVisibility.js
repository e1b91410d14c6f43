// A hidden message keeps no text, because readers can read every field. Its reports hold the only copy.
import { getFirestore } from "firebase-admin/firestore";
import {
  getConversationReference,
  getMessageCollection,
} from "../chat/chatDocuments.js";
import { retryOnConflict } from "../common/conflicts.js";
import { AUTO_HIDE_REPORT_COUNT } from "../domain/reports.js";
import {
  addReportResolutions,
  addReportUpdates,
  buildMessageTargetKey,
  listOpenReports,
} from "./reports.js";

const HIDDEN_MESSAGE_FIELDS = { hidden: true, body: "" };

export function getMessageReference({ conversationId, messageId }) {
  return getMessageCollection(conversationId).doc(messageId);
}

function getMessageWithOpenReports(target) {
  return Promise.all([
    getMessageReference(target).get(),
    listOpenReports(buildMessageTargetKey(target)),
  ]);
}

/** Hides the message if it has enough open reports. Only the room has that many possible reporters. */
export function hideMessageAtReportThreshold(target) {
  return retryOnConflict(async () => {
    const [message, reports] = await getMessageWithOpenReports(target);
    if (
      !message.exists ||
      message.get("hidden") ||
      reports.length < AUTO_HIDE_REPORT_COUNT
    ) {
      return;
    }
    const batch = getFirestore().batch();
    batch.update(message.ref, HIDDEN_MESSAGE_FIELDS, {
      lastUpdateTime: message.updateTime,
    });
    addReportUpdates(batch, reports, { hasHiddenMessage: true });
    await batch.commit();
  });
}

/** Hides the message permanently and marks its open reports as actioned. */
export function removeMessage(target, editorId) {
  return retryOnConflict(async () => {
    const [message, reports] = await getMessageWithOpenReports(target);
    const conversation = await getConversationReference(
      target.conversationId,
    ).get();
    const batch = getFirestore().batch();
    if (message.exists) {
      batch.update(message.ref, HIDDEN_MESSAGE_FIELDS, {
        lastUpdateTime: message.updateTime,
      });
    }
    if (conversation.get("lastMessageId") === target.messageId) {
      batch.update(
        conversation.ref,
        { lastMessagePreview: "" },
        { lastUpdateTime: conversation.updateTime },
      );
    }
    addReportResolutions(batch, reports, { status: "actioned", editorId });
    await batch.commit();
  });
}

/** Dismisses the open reports, and restores the message if they hid it. An editor's removal is not undone. */
export function dismissMessageReports(target, editorId) {
  return retryOnConflict(async () => {
    const [message, reports] = await getMessageWithOpenReports(target);
    const hidingReport = reports.find((report) =>
      report.get("hasHiddenMessage"),
    );
    const batch = getFirestore().batch();
    if (message.exists && hidingReport) {
      batch.update(message.ref, {
        hidden: false,
        body: hidingReport.get("messageBody"),
      });
    }
    addReportResolutions(batch, reports, { status: "dismissed", editorId });
    await batch.commit();
  });
}
