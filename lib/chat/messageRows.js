// Every list here is ordered newest first, as an inverted list shows it.
import { getResortDate } from "../../functions/domain/resortTime";

/** Converts the outbox items of `conversationId` to messages with an `outboxStatus` and `outboxReason`. */
export function buildPendingMessages(
  outboxItems,
  { conversationId, userId, profile },
) {
  return outboxItems
    .filter((item) => item.payload.conversationId === conversationId)
    .map((item) => ({
      id: item.id,
      conversationId,
      senderId: userId,
      senderDisplayName: profile.displayName,
      senderRole: profile.role,
      body: item.payload.body,
      createdAt: item.createdAt,
      hidden: false,
      outboxStatus: item.status,
      outboxReason: item.reason,
    }))
    .reverse();
}

/** Pending messages go after stored ones whatever their `createdAt`, which comes from the phone's clock. */
export function mergeMessages({
  storedMessages,
  pendingMessages,
  blockedUserIds,
}) {
  const storedIds = new Set(storedMessages.map((message) => message.id));
  return [
    ...pendingMessages.filter((message) => !storedIds.has(message.id)),
    ...storedMessages.filter(
      (message) => !blockedUserIds.has(message.senderId),
    ),
  ];
}

function hasSameSenderLabel(message, previousMessage) {
  return (
    message.senderId === previousMessage.senderId &&
    message.senderDisplayName === previousMessage.senderDisplayName &&
    message.senderRole === previousMessage.senderRole
  );
}

/**
 * Returns `{ message, separatorDate, isFirstOfGroup }` for each message. `separatorDate` is set on
 * the first message of a resort date. A group is one sender's consecutive messages on one date.
 */
export function buildMessageRows(messages) {
  const rows = [];
  let latestDate = "";
  for (const message of [...messages].reverse()) {
    const calendarDate = getResortDate(message.createdAt);
    // A pending message can be older than the stored one above it; the separators still only advance.
    const isNewDate = calendarDate > latestDate;
    rows.push({
      message,
      separatorDate: isNewDate ? calendarDate : null,
      isFirstOfGroup:
        isNewDate || !hasSameSenderLabel(message, rows.at(-1).message),
    });
    if (isNewDate) {
      latestDate = calendarDate;
    }
  }
  return rows.reverse();
}

/** Returns the server's `createdAt` of the newest stored message, or 0 if there is none. */
export function getNewestStoredTime(messages) {
  return messages.find((message) => !message.outboxStatus)?.createdAt ?? 0;
}
