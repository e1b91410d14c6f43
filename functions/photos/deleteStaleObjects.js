import { onSchedule } from "firebase-functions/scheduler";
import { getObjectStore } from "../clients/objectStore.js";
import { retryOnConflict } from "../common/conflicts.js";
import { HOUR_MS } from "../domain/durations.js";
import { UPLOAD_ROOT_PREFIX } from "../domain/mediaKeys.js";
import { deleteRevokedObjects, getPhotosCollection } from "./photoDocuments.js";

// Long enough for an upload that finished while the app was suspended overnight.
const MAX_UPLOAD_AGE_MS = 24 * HOUR_MS;

async function deleteAbandonedUploads() {
  const objectStore = getObjectStore();
  const uploads = await objectStore.listObjects(UPLOAD_ROOT_PREFIX);
  const abandonedUploads = uploads.filter(
    ({ modifiedAt }) => modifiedAt < Date.now() - MAX_UPLOAD_AGE_MS,
  );
  await objectStore.deleteObjects(abandonedUploads.map(({ key }) => key));
}

async function deleteAllRevokedObjects() {
  const { docs: snapshots } = await getPhotosCollection()
    .where("revokedKeys", "!=", null)
    .get();
  for (const snapshot of snapshots) {
    await deleteRevokedObjects(snapshot.ref, snapshot.get("revokedKeys"));
  }
}

/** Deletes uploads that were never submitted, and the old objects of any interrupted unpublishPhoto. */
export const deleteStaleObjects = onSchedule("every 60 minutes", async () => {
  await retryOnConflict(deleteAllRevokedObjects);
  await deleteAbandonedUploads();
});
