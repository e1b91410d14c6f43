import { useServices } from "../contexts/ServicesContext";
import { getReasonMessage } from "../errorMessages";
import { getQueuedFileName } from "../offline/queuedUploads";
import { reportError } from "../reportError";
import { useOutbox } from "./useOutbox";

/**
 * Returns `enqueueUpload(uri, { id, type, payload })`, which copies the file out of the cache directory and queues it.
 * It resolves with whether it succeeded, and calls `onError(message)` if it did not.
 */
export function useUploadQueue({ onError }) {
  const { fileStore } = useServices();
  const outbox = useOutbox("uploads");

  return async function enqueueUpload(uri, item) {
    try {
      await fileStore.saveFile(uri, getQueuedFileName(item.id));
    } catch (error) {
      reportError(error);
      onError(getReasonMessage("storage-full"));
      return false;
    }
    await outbox.enqueue(item);
    return true;
  };
}
