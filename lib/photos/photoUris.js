import { getQueuedFileName } from "../offline/queuedUploads";

/** Returns `{ uri, thumbnailUri }` for a stored or a local photo. */
export function getPhotoUris({ fileStore, mediaStore }, photo) {
  if (photo.isLocal) {
    const uri = fileStore.getFileUri(getQueuedFileName(photo.id));
    return { uri, thumbnailUri: uri };
  }
  return {
    uri: mediaStore.urlFor(photo.objectKey),
    thumbnailUri: mediaStore.urlFor(photo.thumbnailKey),
  };
}
