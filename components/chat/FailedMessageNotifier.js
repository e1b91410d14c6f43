import { usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { useOutboxItems } from "../../lib/hooks/useOutbox";

/** Shows a toast when a queued message is refused after the user has left its conversation. */
export default function FailedMessageNotifier() {
  const items = useOutboxItems("messages");
  const pathname = usePathname();
  const showToast = useToastMessage();
  const queuedIdsRef = useRef([]);

  const handleFailure = useEffectEvent(({ conversationId }) => {
    if (pathname !== `/conversations/${conversationId}`) {
      showToast({
        kind: "error",
        title: "A message wasn't sent",
        message: "Open Chat to see why.",
      });
    }
  });

  useEffect(() => {
    for (const item of items) {
      if (item.status === "failed" && queuedIdsRef.current.includes(item.id)) {
        handleFailure(item.payload);
      }
    }
    queuedIdsRef.current = items
      .filter((item) => item.status === "queued")
      .map((item) => item.id);
  }, [items]);

  return null;
}
