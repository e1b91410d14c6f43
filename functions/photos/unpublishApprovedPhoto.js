import { getObjectStore } from "../clients/objectStore.js";
import { GRPC_CODE, retryOnConflict } from "../common/conflicts.js";
import { buildPhotoPrefix } from "../domain/mediaKeys.js";
import { copyMediaObject } from "./mediaObjects.js";
import { deleteRevokedObjects, getPhotosCollection } from "./photoDocuments.js";

const STALE_SNAPSHOT_CODES = [
  GRPC_CODE.NOT_FOUND,
  GRPC_CODE.FAILED_PRECONDITION,
];

/** Rejects the photo and moves it to new keys. Returns the old keys, which stay recorded until they are deleted. */
async function rejectWithNewKeys(snapshot) {
  const revokedKeys = [snapshot.get("objectKey"), snapshot.get("thumbnailKey")];
  const prefix = buildPhotoPrefix(snapshot.get("ownerId"), snapshot.id);
  const newKeys = await Promise.all(
    revokedKeys.map((key) => copyMediaObject(key, prefix)),
  );
  const [objectKey, thumbnailKey] = newKeys;
  try {
    await snapshot.ref.update(
      { status: "rejected", objectKey, thumbnailKey, revokedKeys },
      { lastUpdateTime: snapshot.updateTime },
    );
  } catch (error) {
    if (STALE_SNAPSHOT_CODES.includes(error.code))
      await getObjectStore().deleteObjects(newKeys);
    throw error;
  }
  return revokedKeys;
}

/**
 * Rejects an approved photo and changes its keys, so that addresses which were public stop working. Does nothing for
 * any other photo, except to finish an interrupted call.
 */
export function unpublishApprovedPhoto(photoId) {
  return retryOnConflict(async () => {
    const snapshot = await getPhotosCollection().doc(photoId).get();
    const revokedKeys =
      snapshot.get("status") === "approved"
        ? await rejectWithNewKeys(snapshot)
        : snapshot.get("revokedKeys");
    if (revokedKeys) await deleteRevokedObjects(snapshot.ref, revokedKeys);
  });
}
