// Merges photo documents with the outboxes. A queued upload takes the shape of a photo, with `isLocal` set and the
// further statuses "queued" and "failed".
import { buildPublicCacheKey } from "../offline/storageKeys";

export const APPROVED_PHOTOS_CACHE_KEY = buildPublicCacheKey("approvedPhotos");
export const PHOTO_PAGE_SIZE = 24;
export const LATEST_PHOTO_COUNT = 6;

function convertUploadItem(
  { id, payload, createdAt, status, reason, progress },
  ownerId,
) {
  return {
    ...payload,
    id,
    ownerId,
    createdAt,
    reason,
    progress,
    isLocal: true,
    status: status === "sent" ? "pending" : status,
  };
}

/** Returns the queued photos of `userId` that have no document in `ownPhotos` yet, newest first. */
export function listLocalPhotos(uploadItems, ownPhotos, userId) {
  const storedIds = new Set(ownPhotos.map(({ id }) => id));
  return uploadItems
    .filter((item) => item.type === "submitPhoto" && !storedIds.has(item.id))
    .map((item) => convertUploadItem(item, userId))
    .reverse();
}

/** Leaves out photos by blocked users, and photos whose deletion is queued. */
export function filterVisiblePhotos(photos, { blockedUserIds, outboxItems }) {
  const deletedIds = outboxItems
    .filter((item) => item.type === "deletePhoto" && item.status !== "failed")
    .map((item) => item.payload.photoId);
  return photos.filter(
    (photo) =>
      !blockedUserIds.has(photo.ownerId) && !deletedIds.includes(photo.id),
  );
}

/**
 * Adds the user's unpublished photos to the approved ones, newest first. Local photos lead, because the phone's clock
 * may be wrong. With `hasMore`, an own photo older than the loaded page waits for its page.
 */
export function mergeGalleryPhotos({ approvedPhotos, ownPhotos, hasMore }) {
  const approvedIds = new Set(approvedPhotos.map(({ id }) => id));
  const oldestCreatedAt = (hasMore && approvedPhotos.at(-1)?.createdAt) || 0;
  const additionalPhotos = ownPhotos.filter(
    (photo) => !approvedIds.has(photo.id),
  );
  const storedPhotos = additionalPhotos.filter(
    (photo) => !photo.isLocal && photo.createdAt >= oldestCreatedAt,
  );

  return [
    ...additionalPhotos.filter((photo) => photo.isLocal),
    ...[...approvedPhotos, ...storedPhotos].sort(
      (first, second) => second.createdAt - first.createdAt,
    ),
  ];
}
