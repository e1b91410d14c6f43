import { ROOM_CONVERSATION_ID } from "../../functions/domain/conversationId";

const REPORT_ACTION = {
  value: "report",
  label: "Report message",
  detail: "Our staff will take a look",
  icon: "flag-outline",
};
export const BLOCK_ACTION = {
  value: "block",
  label: "Block this person",
  detail: "Hide their messages and stop them contacting you",
  icon: "ban-outline",
  isDestructive: true,
};
const REMOVE_ACTION = {
  value: "remove",
  label: "Remove message",
  detail: "For everyone in the room",
  icon: "trash-outline",
  isDestructive: true,
};
const SUSPEND_ACTION = {
  value: "suspend",
  label: "Suspend this person",
  detail: "For a day, a week or the season",
  icon: "pause-circle-outline",
  isDestructive: true,
};

/** Returns the actions that `userId` can take on `message`, as options of the option sheet. */
export function listMessageActions(message, { userId, isEditor }) {
  if (message.outboxStatus) {
    return [];
  }
  const isFromOtherUser = message.senderId !== userId;
  const canTargetSender = isFromOtherUser && message.senderDisplayName !== null;
  const canModerate =
    isEditor && message.conversationId === ROOM_CONVERSATION_ID;
  return [
    isFromOtherUser && !message.hidden && REPORT_ACTION,
    canTargetSender && BLOCK_ACTION,
    canModerate && !message.hidden && REMOVE_ACTION,
    canModerate &&
      canTargetSender &&
      message.senderRole !== "editor" &&
      SUSPEND_ACTION,
  ].filter(Boolean);
}
