import { buildMessagePreview } from "../../functions/domain/chat";
import {
  getOtherMemberId,
  isDirectConversationId,
} from "../../functions/domain/conversationId";

function hasPendingReadMark(conversation, mutationItems) {
  return mutationItems.some(
    ({ type, status, payload }) =>
      type === "markConversationRead" &&
      status !== "failed" &&
      payload.conversationId === conversation.id &&
      payload.lastReadMessageAt >= conversation.lastMessageAt,
  );
}

/** Prepends a local conversation for each direct one in `messageItems` that the server does not hold yet. */
export function addPendingConversations(
  conversations,
  { userId, messageItems },
) {
  const storedIds = new Set(
    conversations.map((conversation) => conversation.id),
  );
  const conversationsById = new Map();
  for (const { payload, createdAt } of messageItems) {
    const { conversationId: id, body, recipientProfile } = payload;
    if (isDirectConversationId(id) && !storedIds.has(id)) {
      conversationsById.set(id, {
        id,
        memberProfiles: { [getOtherMemberId(id, userId)]: recipientProfile },
        lastMessageAt: createdAt,
        lastMessageSenderId: userId,
        lastMessagePreview: buildMessagePreview(body),
        unreadCountByUserId: {},
      });
    }
  }
  return [...conversationsById.values()].reverse().concat(conversations);
}

/**
 * Returns `{ conversation, unreadCount }` for each of `conversations` whose other member
 * is not blocked, with the read marks in `mutationItems` applied.
 */
export function buildInboxEntries(
  conversations,
  { userId, blockedUserIds, mutationItems },
) {
  return conversations
    .filter(
      (conversation) =>
        !blockedUserIds.has(getOtherMemberId(conversation.id, userId)),
    )
    .map((conversation) => ({
      conversation,
      unreadCount: hasPendingReadMark(conversation, mutationItems)
        ? 0
        : (conversation.unreadCountByUserId[userId] ?? 0),
    }));
}
