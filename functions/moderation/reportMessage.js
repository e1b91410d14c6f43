import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { assertNotSuspended, requireSignedInUser } from "../common/callers.js";
import { convertSnapshot } from "../common/documents.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import {
  conversationIdSchema,
  getMemberIds,
  ROOM_CONVERSATION_ID,
} from "../domain/conversationId.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { REPORT_REASONS } from "../domain/reports.js";
import {
  getMessageReference,
  hideMessageAtReportThreshold,
} from "./messageVisibility.js";
import { buildMessageTargetKey, createReport } from "./reports.js";

const argumentsSchema = v.object({
  conversationId: conversationIdSchema,
  messageId: idSchema,
  reason: v.picklist(REPORT_REASONS.message),
});

/** A message that `userId` cannot read is refused as an absent one is, so its existence stays private. */
async function requireReadableMessage(target, userId) {
  const canRead =
    target.conversationId === ROOM_CONVERSATION_ID ||
    getMemberIds(target.conversationId).includes(userId);
  const message =
    canRead && convertSnapshot(await getMessageReference(target).get());
  if (!message) {
    throw createPermissionError(
      "content-unavailable",
      `messageId ${target.messageId} is not readable`,
    );
  }
  return message;
}

export const reportMessage = onCall(async (request) => {
  const { reason, ...target } = parseArguments(argumentsSchema, request.data);
  const reporter = await requireSignedInUser(request);
  // Reports can hide a room message. A suspended user still receives direct messages, and may report those.
  if (target.conversationId === ROOM_CONVERSATION_ID) {
    assertNotSuspended(reporter);
  }
  const message = await requireReadableMessage(target, reporter.id);
  if (message.hidden) {
    return;
  }
  await createReport({
    targetType: "message",
    targetKey: buildMessageTargetKey(target),
    ...target,
    messageBody: message.body,
    senderId: message.senderId,
    reporterId: reporter.id,
    reason,
  });
  // Counting after the commit guarantees that the last of several parallel reports sees them all.
  await hideMessageAtReportThreshold(target);
});
