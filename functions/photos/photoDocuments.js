import { getFirestore } from "firebase-admin/firestore";
import { getObjectStore } from "../clients/objectStore.js";
import { buildPhotoPrefix } from "../domain/mediaKeys.js";

export function getPhotosCollection() {
  return getFirestore().collection("photos");
}

/**
 * Deletes a photo's objects and then its document, so that a failure never leaves an object without its record.
 * It conflicts with a concurrent change of the keys, so call it inside retryOnConflict.
 */
export async function deletePhotoWithObjects(snapshot) {
  const objectStore = getObjectStore();
  const { ownerId, objectKey, thumbnailKey, revokedKeys } = snapshot.data();
  const listedKeys = await objectStore.listKeys(
    buildPhotoPrefix(ownerId, snapshot.id),
  );
  await objectStore.deleteObjects([
    ...new Set([
      objectKey,
      thumbnailKey,
      ...(revokedKeys ?? []),
      ...listedKeys,
    ]),
  ]);
  await snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime });
}

/** Deletes the objects that a photo had while it was public, and then the record of them. */
export async function deleteRevokedObjects(photoReference, revokedKeys) {
  await getObjectStore().deleteObjects(revokedKeys);
  await photoReference.update({ revokedKeys: null });
}
