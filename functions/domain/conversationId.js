import * as v from "valibot";
import { idSchema } from "./fieldSchemas.js";

export const ROOM_CONVERSATION_ID = "resort";

export function buildDirectConversationId(firstUserId, secondUserId) {
  return [firstUserId, secondUserId].sort().join("_");
}

/** Returns the two user ids of a direct conversation. */
export function getMemberIds(conversationId) {
  return conversationId.split("_");
}

/** Returns the member of a direct conversation who is not `userId`. */
export function getOtherMemberId(conversationId, userId) {
  return getMemberIds(conversationId).find((memberId) => memberId !== userId);
}

export function isDirectConversationId(conversationId) {
  const memberIds = getMemberIds(conversationId);
  return (
    memberIds.length === 2 &&
    memberIds.every((memberId) => v.is(idSchema, memberId)) &&
    memberIds[0] < memberIds[1]
  );
}

export const conversationIdSchema = v.pipe(
  v.string(),
  v.check(
    (conversationId) =>
      conversationId === ROOM_CONVERSATION_ID ||
      isDirectConversationId(conversationId),
    `Expected "${ROOM_CONVERSATION_ID}", or two sorted user ids joined by "_".`,
  ),
);
