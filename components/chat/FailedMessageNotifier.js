import { usePathname } from "expo-router";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { useOutboxFailureEffect } from "../../lib/hooks/useOutboxFailureEffect";

/** Shows a toast when a queued message is refused after the user has left its conversation. */
export default function FailedMessageNotifier() {
  const pathname = usePathname();
  const showToast = useToastMessage();

  useOutboxFailureEffect("messages", ({ payload }) => {
    if (pathname !== `/conversations/${payload.conversationId}`) {
      showToast({
        kind: "error",
        title: "A message wasn't sent",
        message: "Open Chat to see why.",
      });
    }
  });

  return null;
}
