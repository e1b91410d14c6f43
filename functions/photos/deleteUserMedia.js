import { getObjectStore } from "../clients/objectStore.js";
import { retryOnConflict } from "../common/conflicts.js";
import {
  buildUploadPrefix,
  buildUserMediaPrefix,
} from "../domain/mediaKeys.js";
import {
  deletePhotoWithObjects,
  getPhotosCollection,
} from "./photoDocuments.js";

async function deleteOwnedPhotos(userId) {
  const { docs: snapshots } = await getPhotosCollection()
    .where("ownerId", "==", userId)
    .get();
  for (const snapshot of snapshots) {
    await deletePhotoWithObjects(snapshot);
  }
  return snapshots.length;
}

/**
 * Deletes the photos, avatar and uploads of `userId`, and returns how many it found. It needs no profile, and a
 * repeated call finishes an interrupted one.
 */
export async function deleteUserMedia(userId) {
  const objectStore = getObjectStore();
  const photoCount = await retryOnConflict(() => deleteOwnedPhotos(userId));
  const remainingKeys = [
    ...(await objectStore.listKeys(buildUserMediaPrefix(userId))),
    ...(await objectStore.listKeys(buildUploadPrefix(userId))),
  ];
  await objectStore.deleteObjects(remainingKeys);
  return photoCount + remainingKeys.length;
}
