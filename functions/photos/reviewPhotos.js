import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { objectKeySchema } from "../domain/mediaKeys.js";
import { MAX_REVIEW_PHOTO_COUNT } from "../domain/photoLimits.js";
import { getPhotosCollection } from "./photoDocuments.js";

// `objectKey` names the image that the editor saw: an owner could delete a photo and submit another under its id.
const argumentsSchema = v.object({
  photos: v.pipe(
    v.array(v.object({ photoId: idSchema, objectKey: objectKeySchema })),
    v.minLength(1),
    v.maxLength(MAX_REVIEW_PHOTO_COUNT),
  ),
  status: v.picklist(["approved", "rejected"]),
});

/**
 * Gives `status` to those of `photos` that are still pending. `reviewedCount` counts the photos that now have it, and
 * so leaves out any that were deleted, replaced or decided otherwise by another editor.
 */
export const reviewPhotos = onCall(async (request) => {
  await requireEditor(request);
  const { photos, status } = parseArguments(argumentsSchema, request.data);
  const firestore = getFirestore();
  const objectKeysById = new Map(
    photos.map(({ photoId, objectKey }) => [photoId, objectKey]),
  );
  const references = [...objectKeysById.keys()].map((photoId) =>
    getPhotosCollection().doc(photoId),
  );

  return retryOnConflict(async () => {
    const snapshots = await firestore.getAll(...references);
    const reviewedSnapshots = snapshots.filter(
      (snapshot) =>
        snapshot.get("objectKey") === objectKeysById.get(snapshot.id) &&
        ["pending", status].includes(snapshot.get("status")),
    );
    const batch = firestore.batch();
    for (const snapshot of reviewedSnapshots) {
      batch.update(
        snapshot.ref,
        { status },
        { lastUpdateTime: snapshot.updateTime },
      );
    }
    await batch.commit();
    return { reviewedCount: reviewedSnapshots.length };
  });
});
