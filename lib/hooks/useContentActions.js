import { deleteContent, saveContent } from "../api/content";
import { useConfirmDialog, useToastMessage } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { getDeletionErrorMessage } from "../editor/deletionMessages";
import { useServerAction } from "./useServerAction";

/** Saves and deletes the documents of one collection. Each action shows its outcome and resolves with its success. */
export function useContentActions(collectionName) {
  const { firebase } = useServices();
  const { runAction } = useServerAction();
  const showToast = useToastMessage();
  const requestConfirmation = useConfirmDialog();

  function saveDocument(id, fields) {
    return runAction(
      () => saveContent(firebase, { collectionName, id, fields }),
      {
        successTitle: "Saved",
        failureTitle: "Not saved",
      },
    );
  }

  async function confirmAndDelete(
    id,
    { name, message = "This can't be undone.", includesFollowing },
  ) {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: `Delete ${name}?`,
      message,
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await deleteContent(firebase, { collectionName, id, includesFollowing });
    } catch (error) {
      // The message can list several events, which a toast would hide before they are read.
      await requestConfirmation({
        icon: "alert-circle",
        title: "Not deleted",
        message: getDeletionErrorMessage(error),
        confirmLabel: "OK",
        cancelLabel: null,
      });
      return false;
    }
    showToast({ kind: "success", title: "Deleted" });
    return true;
  }

  return { saveDocument, confirmAndDelete };
}
