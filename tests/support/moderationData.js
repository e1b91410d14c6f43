import { randomUUID } from "node:crypto";
import { reportMessage } from "../../functions/moderation/reportMessage";
import { callHandler } from "./callHandler";
import { writeDocument } from "./database";
import { createTestUser } from "./testData";

/** Stores a message of `sender` and returns the arguments that identify it to the moderation callables. */
export async function createReportableMessage(
  sender,
  { conversationId = "resort", body = "You idiot" } = {},
) {
  const messageId = randomUUID();
  const path = `conversations/${conversationId}/messages/${messageId}`;
  await writeDocument(path, {
    conversationId,
    clientId: messageId,
    senderId: sender.id,
    senderDisplayName: sender.displayName,
    senderRole: sender.role,
    body,
    hidden: false,
    createdAt: Date.now(),
  });
  return {
    conversationId,
    messageId,
    path,
    targetKey: `${conversationId}_${messageId}`,
  };
}

export function reportMessageAs(
  reporter,
  { conversationId, messageId },
  reason = "harassment",
) {
  return callHandler(reportMessage, reporter, {
    conversationId,
    messageId,
    reason,
  });
}

/** Reports `message` in parallel from one new user for each of `reasons`, and returns those users. */
export async function reportMessageByNewUsers(message, reasons) {
  const reporters = await Promise.all(reasons.map(() => createTestUser()));
  await Promise.all(
    reporters.map((reporter, index) =>
      reportMessageAs(reporter, message, reasons[index]),
    ),
  );
  return reporters;
}
