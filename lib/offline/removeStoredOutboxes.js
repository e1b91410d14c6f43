import { releaseQueuedUpload } from "./queuedUploads";
import { buildOutboxKey } from "./storageKeys";
import { readStoredValue, removeStoredValues } from "./storedValues";

/** Removes the outboxes of `userId` and their files, which a session keeps when it loses its Auth user. */
export async function removeStoredOutboxes(services, storage, userId) {
  const uploadItems =
    (await readStoredValue(storage, buildOutboxKey(userId, "uploads"))) ?? [];
  await Promise.all(
    uploadItems.map((item) => releaseQueuedUpload(services, item)),
  );
  const keyPrefix = buildOutboxKey(userId, "");
  await removeStoredValues(storage, (key) => key.startsWith(keyPrefix));
}
