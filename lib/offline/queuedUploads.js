// Items of the uploads outbox. An item's id is its clientId, and its type is the name of the callable that ends it.
import { buildUploadKey } from "../../functions/domain/mediaKeys";
import { deleteAvatar, saveAvatar, submitPhoto } from "../api/uploads";
import { createRefusalError, getErrorReason } from "../api/errors";
import { deletePhoto } from "../api/photos";

// A retry of one of these items repeats only the callable, because the transfer is the slow part on a weak link.
const transferredItemIds = new Set();

export function getQueuedFileName(clientId) {
  return `${clientId}.jpg`;
}

function submitUpload(firebase, { id, type, payload }) {
  return type === "saveAvatar"
    ? saveAvatar(firebase, { clientId: id })
    : submitPhoto(firebase, { clientId: id, caption: payload.caption });
}

export async function sendQueuedUpload(
  { firebase, fileStore, mediaStore },
  item,
  { userId, onProgress, signal },
) {
  // A deletion has no file, but shares this queue so that it cannot overtake the upload that it deletes.
  if (item.type === "deletePhoto") {
    return deletePhoto(firebase, item.payload);
  }
  if (item.type === "deleteAvatar") {
    return deleteAvatar(firebase);
  }

  if (transferredItemIds.has(item.id)) {
    try {
      return await submitUpload(firebase, item);
    } catch (error) {
      // The server deletes an upload after a refusal, or after 24 hours.
      if (getErrorReason(error) !== "upload-missing") throw error;
    }
  }

  const fileName = getQueuedFileName(item.id);
  if (!fileStore.hasFile(fileName)) {
    throw createRefusalError(
      "photo-file-missing",
      `The queued file ${fileName} does not exist`,
    );
  }
  const key = buildUploadKey(userId, item.id);
  await mediaStore.upload(fileStore.getFileUri(fileName), key, {
    onProgress,
    signal,
  });

  // The item was discarded, but its transfer completed regardless.
  if (signal.aborted) {
    return mediaStore.remove(key);
  }
  transferredItemIds.add(item.id);
  return submitUpload(firebase, item);
}

export async function releaseQueuedUpload({ fileStore }, item) {
  transferredItemIds.delete(item.id);
  fileStore.deleteFile(getQueuedFileName(item.id));
}
