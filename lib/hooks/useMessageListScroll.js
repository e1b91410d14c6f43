import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { getNewestStoredTime } from "../chat/messageRows";

/** Within this offset of the newest message, the list scrolls to each new one. */
const AUTO_SCROLL_THRESHOLD = 80;
const POSITION_ANCHOR = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: AUTO_SCROLL_THRESHOLD,
};

/** Tracks the inverted list of `messages`: `unseenCount` is how many have arrived since the user scrolled up. */
export function useMessageListScroll({ messages, userId, lastSentClientId }) {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  // null while the newest message is in view.
  const [lastSeenAt, setLastSeenAt] = useState(null);

  function handleScroll(event) {
    const isScrolledUp =
      event.nativeEvent.contentOffset.y > AUTO_SCROLL_THRESHOLD;
    setLastSeenAt(
      isScrolledUp ? (lastSeenAt ?? getNewestStoredTime(messages)) : null,
    );
  }

  function scrollToNewest() {
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced });
  }

  const handleSend = useEffectEvent(scrollToNewest);
  useEffect(() => {
    handleSend();
  }, [lastSentClientId]);

  const unseenMessages =
    lastSeenAt === null
      ? []
      : messages.filter(
          (message) =>
            message.createdAt > lastSeenAt && message.senderId !== userId,
        );

  // The anchor's automatic scroll is always animated. With no anchor, a new message appears without motion.
  const positionAnchor =
    isMotionReduced && lastSeenAt === null ? undefined : POSITION_ANCHOR;

  return {
    listRef,
    positionAnchor,
    unseenCount: unseenMessages.length,
    handleScroll,
    scrollToNewest,
  };
}
