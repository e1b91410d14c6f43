import { getFirestore } from "firebase-admin/firestore";
import { getObjectStore } from "../clients/objectStore.js";
import { retryOnConflict } from "../common/conflicts.js";
import { getMediaUrl } from "./mediaObjects.js";

/**
 * Deletes the current avatar object of `userId`, then points the profile at `avatarKey`, which may be null.
 * Does nothing for a deleted account, whose objects deleteUserMedia removes.
 */
export function replaceAvatar(userId, avatarKey) {
  return retryOnConflict(async () => {
    const snapshot = await getFirestore().collection("users").doc(userId).get();
    if (!snapshot.exists) return;

    const previousKey = snapshot.get("avatarKey");
    if (previousKey && previousKey !== avatarKey) {
      await getObjectStore().deleteObject(previousKey);
    }
    const avatarUrl = avatarKey && getMediaUrl(avatarKey);
    await snapshot.ref.update(
      { avatarKey, avatarUrl },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
