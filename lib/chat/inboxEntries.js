import { getOtherMemberId } from "../../functions/domain/conversationId";

function hasPendingReadMark(conversation, mutationItems) {
  return mutationItems.some(
    ({ type, status, payload }) =>
      type === "markConversationRead" &&
      status !== "failed" &&
      payload.conversationId === conversation.id &&
      payload.lastReadMessageAt >= conversation.lastMessageAt,
  );
}

/**
 * Returns `{ conversation, unreadCount }` for each of `conversations` whose other member is not
 * blocked, with the read marks in `mutationItems` applied.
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
