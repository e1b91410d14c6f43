import { useIsFocused } from "expo-router";
import { useState } from "react";
import { buildMessagePreview } from "../../functions/domain/chat";
import { ROOM_CONVERSATION_ID } from "../../functions/domain/conversationId";
import {
  formatDisplayName,
  ROOM_DESCRIPTION,
  ROOM_NAME,
} from "../../lib/chat/displayNames";
import { useMessageHistory } from "../../lib/hooks/useMessageHistory";
import IconTile from "../IconTile";
import ConversationCard from "./ConversationCard";

function formatPreview({ senderId, senderDisplayName, body }, userId) {
  const senderLabel =
    senderId === userId ? "You" : formatDisplayName(senderDisplayName);
  return `${senderLabel}: ${buildMessagePreview(body)}`;
}

/** A tab stays mounted, so this listens to the room only while focused, and otherwise keeps its last preview. */
export default function RoomCard({ userId }) {
  const isFocused = useIsFocused();
  const { messages, isLoading } = useMessageHistory(
    isFocused ? ROOM_CONVERSATION_ID : null,
  );
  const [previewMessage, setPreviewMessage] = useState(undefined);

  const newestMessage = messages.find(
    (message) => !message.hidden && !message.outboxStatus,
  );
  if (isFocused && !isLoading && newestMessage !== previewMessage) {
    setPreviewMessage(newestMessage);
  }

  return (
    <ConversationCard
      conversationId={ROOM_CONVERSATION_ID}
      title={ROOM_NAME}
      preview={
        previewMessage
          ? formatPreview(previewMessage, userId)
          : ROOM_DESCRIPTION
      }
      lastMessageAt={previewMessage?.createdAt}
      leading={<IconTile isRound icon="people" size={44} />}
    />
  );
}
