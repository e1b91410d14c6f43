import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import {
  assertNotSuspended,
  assertProfileExists,
  requireAuthUserId,
} from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import {
  createArgumentError,
  createPermissionError,
} from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { addRateLimitUsage } from "../common/rateLimits.js";
import { MESSAGE_RATE_LIMIT, messageBodySchema } from "../domain/chat.js";
import {
  conversationIdSchema,
  isDirectConversationId,
} from "../domain/conversationId.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { assertNoBlockedTermFromSnapshot } from "../moderation/blockedTerms.js";
import { assertDirectConversationMember } from "./chatDocuments.js";
import {
  addConversationUpdate,
  assertDirectMessageAllowed,
} from "./directMessages.js";
import { readSendContext } from "./sendContext.js";

const argumentsSchema = v.object({
  conversationId: conversationIdSchema,
  clientId: idSchema,
  body: v.string(),
});

/** Gives each fault its own reason, because the outbox stores only the reason of a refusal. */
function parseMessageBody(body) {
  const result = v.safeParse(messageBodySchema, body);
  if (result.success) {
    return result.output;
  }
  const [issue] = result.issues;
  const reason =
    issue.type === "max_length" ? "message-too-long" : "message-blank";
  throw createArgumentError(reason, `body: ${issue.message}`);
}

function assertSameSender(messageSnapshot, senderId) {
  if (messageSnapshot.get("senderId") !== senderId) {
    throw createPermissionError(
      "client-id-in-use",
      `clientId ${messageSnapshot.id} belongs to another user's message`,
    );
  }
}

async function storeMessage(message) {
  const context = await readSendContext(message);
  const { sender, messageSnapshot } = context;
  assertProfileExists(sender);
  // A repeated request succeeds even if a new one would now be refused.
  if (messageSnapshot.exists) {
    assertSameSender(messageSnapshot, sender.id);
    return;
  }
  assertNotSuspended(sender);
  assertNoBlockedTermFromSnapshot(message.body, context.blockedTermsSnapshot);

  const batch = getFirestore().batch();
  // The room has no document to update, so room senders never contend with each other.
  if (context.isDirect) {
    assertDirectMessageAllowed(context);
    addConversationUpdate(batch, message, context);
  }
  // This precondition serializes one user's sends, which also makes the unanswered-message limit exact.
  addRateLimitUsage(batch, context.rateLimitSnapshot, MESSAGE_RATE_LIMIT);
  batch.create(messageSnapshot.ref, {
    ...message,
    senderDisplayName: sender.displayName,
    senderRole: sender.role,
    createdAt: FieldValue.serverTimestamp(),
    hidden: false,
  });
  await batch.commit();
}

/**
 * Stores a message under its `clientId`, with one read request and one commit.
 * One instance stays warm, because a cold start alone can exceed the 3-second delivery limit.
 */
export const createChatMessage = onCall(
  { minInstances: 1 },
  async (request) => {
    const senderId = requireAuthUserId(request);
    const { conversationId, clientId, body } = parseArguments(
      argumentsSchema,
      request.data,
    );
    if (isDirectConversationId(conversationId)) {
      assertDirectConversationMember(conversationId, senderId);
    }
    const message = {
      conversationId,
      clientId,
      senderId,
      body: parseMessageBody(body),
    };
    await retryOnConflict(() => storeMessage(message));
  },
);
