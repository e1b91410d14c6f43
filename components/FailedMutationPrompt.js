import { useEffect, useEffectEvent } from "react";
import { useConfirmDialog } from "../lib/contexts/OverlayContext";
import { getReasonMessage } from "../lib/errorMessages";
import { useOutbox } from "../lib/hooks/useOutbox";
import { useStoreState } from "../lib/hooks/useStoreState";

const TITLES_BY_MUTATION_TYPE = {
  setAttendance: "Couldn't update your plan",
  updateProfile: "Couldn't save your profile",
  createBlock: "Couldn't block this person",
  deleteBlock: "Couldn't unblock this person",
  reportMessage: "Couldn't send your report",
  reportPhoto: "Couldn't send your report",
  reportUser: "Couldn't send your report",
  markConversationRead: "Couldn't mark a chat as read",
  deletePhoto: "Couldn't delete your photo",
};

/** Asks the user to retry or discard each failed mutation. Messages and uploads show failures on their own rows. */
export default function FailedMutationPrompt() {
  const outbox = useOutbox("mutations");
  const failedItem = useStoreState(outbox?.store, (items) =>
    items.find((item) => item.status === "failed"),
  );
  const requestConfirmation = useConfirmDialog();

  const resolveFailure = useEffectEvent(async ({ id, type, reason }) => {
    const shouldRetry = await requestConfirmation({
      icon: "alert-circle",
      title: TITLES_BY_MUTATION_TYPE[type] ?? "Couldn't save your change",
      message: getReasonMessage(reason),
      confirmLabel: "Try again",
      cancelLabel: "Discard",
    });
    // A stray tap on the backdrop resolves to null, and must not lose the change.
    await (shouldRetry === false ? outbox.discard(id) : outbox.retry(id));
  });

  useEffect(() => {
    if (failedItem) {
      resolveFailure(failedItem);
    }
  }, [failedItem]);

  return null;
}
