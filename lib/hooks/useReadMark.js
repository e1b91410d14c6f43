import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";
import { useForegroundEffect } from "./useForegroundEffect";
import { useOutbox } from "./useOutbox";

/**
 * Queues markConversationRead whenever the user can see a conversation that has unread messages.
 * `lastReadMessageAt` is 0 until the history has loaded.
 */
export function useReadMark({
  conversationId,
  unreadCount,
  lastReadMessageAt,
}) {
  const outbox = useOutbox("mutations");
  const isFocused = useIsFocused();

  function enqueueReadMark() {
    if (
      unreadCount > 0 &&
      lastReadMessageAt > 0 &&
      isFocused &&
      AppState.currentState !== "background"
    ) {
      outbox.enqueue({
        id: `read_${conversationId}_${lastReadMessageAt}`,
        type: "markConversationRead",
        targetKey: `readMarks/${conversationId}`,
        payload: { conversationId, lastReadMessageAt },
      });
    }
  }

  const handleChange = useEffectEvent(enqueueReadMark);
  useEffect(() => {
    handleChange();
  }, [unreadCount, lastReadMessageAt, isFocused]);
  useForegroundEffect(enqueueReadMark);
}
