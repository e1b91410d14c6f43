// Items of the uploads outbox. An item's id is its clientId, and its type is the name of the callable that ends it.
import { buildUploadKey } from "../../functions/domain/mediaKeys";
import { deleteAvatar, saveAvatar, submitPhoto } from "../api/uploads";
import { createRefusalError } from "../api/errors";
import { deletePhoto } from "../api/photos";

export function getQueuedFileName(clientId) {
  return `${clientId}.jpg`;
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
  return item.type === "saveAvatar"
    ? saveAvatar(firebase, { clientId: item.id })
    : submitPhoto(firebase, {
        clientId: item.id,
        caption: item.payload.caption,
      });
}

export async function releaseQueuedUpload({ fileStore }, item) {
  fileStore.deleteFile(getQueuedFileName(item.id));
}
