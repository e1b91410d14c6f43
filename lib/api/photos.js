import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { splitIntoChunks } from "../../functions/domain/chunks";
import { MAX_REVIEW_PHOTO_COUNT } from "../../functions/domain/photoLimits";
import { callFunction } from "./callFunction";
import { createRefusalError } from "./errors";
import { subscribeToQuery } from "./subscriptions";

function subscribeToPhotos(firebase, constraints, observer) {
  return subscribeToQuery(
    query(collection(firebase.firestore, "photos"), ...constraints),
    observer,
  );
}

export function subscribeToApprovedPhotos(firebase, { limitCount }, observer) {
  return subscribeToPhotos(
    firebase,
    [
      where("status", "==", "approved"),
      orderBy("createdAt", "desc"),
      limit(limitCount),
    ],
    observer,
  );
}

/** Passes a list of at most one photo. The rules would refuse a document listener once the photo is removed. */
export function subscribeToApprovedPhoto(firebase, { photoId }, observer) {
  return subscribeToPhotos(
    firebase,
    [where("status", "==", "approved"), where("clientId", "==", photoId)],
    observer,
  );
}

export function subscribeToOwnPhotos(
  firebase,
  { userId, limitCount },
  observer,
) {
  return subscribeToPhotos(
    firebase,
    [
      where("ownerId", "==", userId),
      orderBy("createdAt", "desc"),
      limit(limitCount),
    ],
    observer,
  );
}

export function subscribeToPendingPhotos(firebase, observer) {
  return subscribeToPhotos(
    firebase,
    [where("status", "==", "pending"), orderBy("createdAt", "asc")],
    observer,
  );
}

/** Gives `status` to any number of pending `photos`. Rejects afterwards if the server skipped any of them. */
export async function reviewPhotos(firebase, { photos, status }) {
  const reviews = photos.map(({ id, objectKey }) => ({
    photoId: id,
    objectKey,
  }));
  let totalReviewedCount = 0;
  for (const reviewChunk of splitIntoChunks(reviews, MAX_REVIEW_PHOTO_COUNT)) {
    const { reviewedCount } = await callFunction(firebase, "reviewPhotos", {
      photos: reviewChunk,
      status,
    });
    totalReviewedCount += reviewedCount;
  }
  if (totalReviewedCount < photos.length) {
    throw createRefusalError(
      "already-reviewed",
      `${totalReviewedCount} of ${photos.length} photos were still pending`,
    );
  }
}

export function deletePhoto(firebase, { photoId }) {
  return callFunction(firebase, "deletePhoto", { photoId });
}

export function unpublishPhoto(firebase, { photoId }) {
  return callFunction(firebase, "unpublishPhoto", { photoId });
}
