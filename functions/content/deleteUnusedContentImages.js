import { getFirestore } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { getObjectStore } from "../clients/objectStore.js";
import { CONTENT_COLLECTION_NAMES } from "../domain/contentSchemas.js";
import { DAY_MS } from "../domain/durations.js";
import { CONTENT_IMAGE_ROOT_PREFIX } from "../domain/mediaKeys.js";

// An image is uploaded before its form is saved, and a phone can keep a form open for days.
const MIN_IMAGE_AGE_MS = 7 * DAY_MS;

async function serializeCollection(collectionName) {
  const snapshot = await getFirestore().collection(collectionName).get();
  return JSON.stringify(snapshot.docs.map((document) => document.data()));
}

/**
 * Deletes the uploaded images whose key occurs in no field of any content document. deleteContent cannot
 * do this, because duplicates and series share images and a discarded form makes no call.
 */
export const deleteUnusedContentImages = onSchedule(
  "every 24 hours",
  async () => {
    const objectStore = getObjectStore();
    const images = await objectStore.listObjects(CONTENT_IMAGE_ROOT_PREFIX);
    const serializedCollections = await Promise.all(
      CONTENT_COLLECTION_NAMES.map(serializeCollection),
    );
    const unusedKeys = images
      .filter(({ modifiedAt }) => modifiedAt < Date.now() - MIN_IMAGE_AGE_MS)
      .map(({ key }) => key)
      .filter(
        (key) => !serializedCollections.some((json) => json.includes(key)),
      );
    await objectStore.deleteObjects(unusedKeys);
  },
);
