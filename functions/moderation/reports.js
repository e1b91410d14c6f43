// All reports of one message, photo or user share a `targetKey`. A report's id is `<targetKey>_<reporterId>`.
import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { retryOnConflict } from "../common/conflicts.js";
import { createPermissionError } from "../common/errors.js";
import {
  addRateLimitUsage,
  getRateLimitReference,
} from "../common/rateLimits.js";
import { HOUR_MS } from "../domain/durations.js";

const REPORT_RATE_LIMIT = {
  maxCount: 30,
  windowMs: HOUR_MS,
  reason: "report-limit-reached",
};

export function buildMessageTargetKey({ conversationId, messageId }) {
  return `${conversationId}_${messageId}`;
}

/** Returns the document snapshots of the open reports of `targetKey`. */
export async function listOpenReports(targetKey) {
  const snapshot = await getFirestore()
    .collection("reports")
    .where("targetKey", "==", targetKey)
    .where("status", "==", "open")
    .get();
  return snapshot.docs;
}

/** Adds an update of each of `reports` to `batch`, conditional on the snapshots being current. */
export function addReportUpdates(batch, reports, fields) {
  for (const report of reports) {
    batch.update(report.ref, fields, { lastUpdateTime: report.updateTime });
  }
}

export function addReportResolutions(batch, reports, { status, editorId }) {
  addReportUpdates(batch, reports, {
    status,
    resolvedBy: editorId,
    resolvedAt: FieldValue.serverTimestamp(),
  });
}

/**
 * Stores an open report, unless the reporter already has one for the target. With `canReopen`, a
 * resolved report is replaced.
 */
export async function createReport(fields, { canReopen = false } = {}) {
  if (fields.senderId === fields.reporterId) {
    throw createPermissionError(
      "own-content",
      `reporterId ${fields.reporterId} equals senderId`,
    );
  }
  const firestore = getFirestore();
  const reportReference = firestore
    .collection("reports")
    .doc(`${fields.targetKey}_${fields.reporterId}`);
  const rateLimitReference = getRateLimitReference(
    `report_${fields.reporterId}`,
  );

  await retryOnConflict(async () => {
    const [report, rateLimit] = await firestore.getAll(
      reportReference,
      rateLimitReference,
    );
    const isDuplicate = canReopen
      ? report.get("status") === "open"
      : report.exists;
    if (isDuplicate) {
      return;
    }
    // The rate limit's precondition serializes the reporter's writes, so `set` overwrites no concurrent report.
    const batch = firestore.batch();
    addRateLimitUsage(batch, rateLimit, REPORT_RATE_LIMIT);
    batch.set(reportReference, {
      ...fields,
      status: "open",
      createdAt: FieldValue.serverTimestamp(),
    });
    await batch.commit();
  });
}
