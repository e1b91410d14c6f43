import { deleteContent, saveContent } from "../api/content";
import { useConfirmDialog } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { useServerAction } from "./useServerAction";

/** Saves and deletes the documents of one collection. Each action shows its outcome and resolves with its success. */
export function useContentActions(collectionName) {
  const { firebase } = useServices();
  const { runAction } = useServerAction();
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
    return runAction(
      () => deleteContent(firebase, { collectionName, id, includesFollowing }),
      {
        successTitle: "Deleted",
        failureTitle: "Not deleted",
      },
    );
  }

  return { saveDocument, confirmAndDelete };
}
