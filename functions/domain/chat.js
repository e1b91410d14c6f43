import { getMemberIds, isDirectConversationId } from "./conversationId.js";
import { SECOND_MS } from "./durations.js";
import { createTextSchema } from "./fieldSchemas.js";

export const MAX_MESSAGE_LENGTH = 1000;
export const MAX_UNANSWERED_MESSAGE_COUNT = 10;
export const MESSAGE_RATE_LIMIT = { maxCount: 5, windowMs: 10 * SECOND_MS };

const MAX_PREVIEW_CODE_POINT_COUNT = 100;

export const messageBodySchema = createTextSchema({
  maxLength: MAX_MESSAGE_LENGTH,
  isMultiline: true,
  minLengthMessage: "Type a message first.",
  maxLengthMessage: "Messages can be up to 1,000 characters.",
});

/** Returns the start of `body` on one line. It cuts between code points, so an emoji stays valid. */
export function buildMessagePreview(body) {
  return Array.from(body.replace(/\s+/g, " "))
    .slice(0, MAX_PREVIEW_CODE_POINT_COUNT)
    .join("");
}

export function isDirectConversationMember(conversationId, userId) {
  return (
    isDirectConversationId(conversationId) &&
    getMemberIds(conversationId).includes(userId)
  );
}

/** Returns whether `senderId` has reached the limit of messages to a `recipientId` who has never replied. */
export function isAwaitingReply(conversation, { senderId, recipientId }) {
  const sentCounts = conversation?.sentCountByUserId ?? {};
  return (
    !sentCounts[recipientId] &&
    (sentCounts[senderId] ?? 0) >= MAX_UNANSWERED_MESSAGE_COUNT
  );
}
