import { subscribeToPendingPhotos } from "../api/photos";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { buildAccountCacheKey } from "../offline/storageKeys";
import { useCachedSubscription } from "./useCachedSubscription";

/** The editors' queue, oldest first. It is not stored on the phone, so a demoted editor keeps none of it. */
export function usePendingPhotos() {
  const { firebase } = useServices();
  const { userId, isEditor } = useSession();
  return useCachedSubscription(
    isEditor ? buildAccountCacheKey(userId, "pendingPhotos") : null,
    (observer) => subscribeToPendingPhotos(firebase, observer),
    { isPersisted: false },
  );
}
