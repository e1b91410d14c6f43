import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { HttpsError, onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getObjectStore } from "../clients/objectStore.js";
import { assertNotSuspended, requireSignedInUser } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import {
  addRateLimitUsage,
  getRateLimitReference,
} from "../common/rateLimits.js";
import { HOUR_MS } from "../domain/durations.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { buildPhotoPrefix } from "../domain/mediaKeys.js";
import { captionSchema } from "../domain/photoCaption.js";
import { MAX_DAILY_PHOTO_COUNT } from "../domain/photoLimits.js";
import { getResortDate } from "../domain/resortTime.js";
import { assertNoBlockedTerm } from "../moderation/blockedTerms.js";
import {
  encodeImageVariants,
  IMAGE_FUNCTION_OPTIONS,
  IMAGE_VARIANTS,
} from "./imageEncoding.js";
import { putMediaObject } from "./mediaObjects.js";
import { getPhotosCollection } from "./photoDocuments.js";
import { consumeUpload } from "./uploads.js";

// Each resort date has its own counter. The window covers the longest date, on which the clocks go back.
const DAILY_LIMIT = {
  maxCount: MAX_DAILY_PHOTO_COUNT,
  windowMs: 25 * HOUR_MS,
  reason: "daily-photo-limit",
};

// The caption is parsed separately, inside consumeUpload, so that its refusal also deletes the upload.
const uploadArgumentsSchema = v.object({ clientId: idSchema });
const captionArgumentsSchema = v.object({
  caption: v.nullish(captionSchema, ""),
});

function isAlreadySubmitted(photoSnapshot, ownerId) {
  if (photoSnapshot.exists && photoSnapshot.get("ownerId") !== ownerId) {
    throw createPermissionError(
      "not-owner",
      `clientId ${photoSnapshot.id} is not available to userId ${ownerId}`,
    );
  }
  return photoSnapshot.exists;
}

/** Creates the document and counts it in one commit. Returns false if a concurrent call created it first. */
async function commitPhoto(fields) {
  const firestore = getFirestore();
  const [photoSnapshot, limitSnapshot] = await firestore.getAll(
    getPhotosCollection().doc(fields.clientId),
    getRateLimitReference(
      `photos_${fields.ownerId}_${getResortDate(Date.now())}`,
    ),
  );
  if (isAlreadySubmitted(photoSnapshot, fields.ownerId)) {
    return photoSnapshot.get("objectKey") === fields.objectKey;
  }

  const batch = firestore.batch();
  addRateLimitUsage(batch, limitSnapshot, DAILY_LIMIT);
  batch.create(photoSnapshot.ref, {
    ...fields,
    status: "pending",
    revokedKeys: null,
    createdAt: FieldValue.serverTimestamp(),
  });
  await batch.commit();
  return true;
}

async function createPhoto({ ownerId, clientId, caption }, uploadBytes) {
  const images = await encodeImageVariants(uploadBytes, [
    IMAGE_VARIANTS.photo,
    IMAGE_VARIANTS.thumbnail,
  ]);
  const keys = await Promise.all(
    images.map((image) =>
      putMediaObject(buildPhotoPrefix(ownerId, clientId), image),
    ),
  );
  const [{ width, height }] = images;
  const [objectKey, thumbnailKey] = keys;

  try {
    const isCreated = await retryOnConflict(() =>
      commitPhoto({
        clientId,
        ownerId,
        caption,
        objectKey,
        thumbnailKey,
        width,
        height,
      }),
    );
    if (!isCreated) await getObjectStore().deleteObjects(keys);
  } catch (error) {
    // After a Firestore error the commit may have succeeded, so its objects must stay.
    if (error instanceof HttpsError) await getObjectStore().deleteObjects(keys);
    throw error;
  }
}

export const submitPhoto = onCall(IMAGE_FUNCTION_OPTIONS, async (request) => {
  const user = await requireSignedInUser(request);
  const { clientId } = parseArguments(uploadArgumentsSchema, request.data);

  await consumeUpload(user.id, clientId, {
    async findResult() {
      return isAlreadySubmitted(
        await getPhotosCollection().doc(clientId).get(),
        user.id,
      );
    },
    async createResult(uploadBytes) {
      const { caption } = parseArguments(captionArgumentsSchema, request.data);
      assertNotSuspended(user);
      await assertNoBlockedTerm(caption);
      await createPhoto({ ownerId: user.id, clientId, caption }, uploadBytes);
    },
  });
  return { photoId: clientId };
});
