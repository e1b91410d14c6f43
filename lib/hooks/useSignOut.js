import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useConfirmDialog } from "../contexts/OverlayContext";
import { useSessionActions } from "../contexts/SessionContext";
import { formatCount } from "../countLabels";
import { reportError } from "../reportError";
import { useOutboxItems } from "./useOutbox";

/** Returns a label such as "2 messages", or null if every one of `items` is sent. */
function formatUnsentCount(items, noun) {
  const unsentCount = items.filter((item) => item.status !== "sent").length;
  return unsentCount > 0 ? formatCount(unsentCount, noun) : null;
}

/** Returns `confirmAndSignOut()`. Its dialog names the unsent items that signing out discards. */
export function useSignOut() {
  const requestConfirmation = useConfirmDialog();
  const { endSession } = useSessionActions();
  const [, saveDeletingUserId] = useLocalSetting("deletingUserId");
  // The app queues a read mark by itself, so the user would not recognize it as a change.
  const changeItems = useOutboxItems("mutations").filter(
    (item) => item.type !== "markConversationRead",
  );
  const unsentLabels = [
    formatUnsentCount(useOutboxItems("messages"), "message"),
    formatUnsentCount(useOutboxItems("uploads"), "photo"),
    formatUnsentCount(changeItems, "change"),
  ].filter(Boolean);

  return async function confirmAndSignOut() {
    const isConfirmed = await requestConfirmation({
      icon: "log-out",
      title: "Sign out?",
      message:
        unsentLabels.length > 0
          ? `You'll lose what hasn't been sent yet: ${unsentLabels.join(", ")}.`
          : "You'll need a new code by email to sign in again.",
      confirmLabel: "Sign out",
      isDestructive: true,
    });
    if (isConfirmed) {
      // After a failed deletion request, DeletedAccountCleanup would treat this sign-out as the deletion.
      saveDeletingUserId(null);
      await endSession().catch(reportError);
    }
  };
}
